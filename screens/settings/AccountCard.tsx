import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { useAccountEmail } from '@/hooks/account/useAccountEmail';
import { SPACING } from '@/lib/theme';

export function AccountCard(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const email = useAccountEmail();
  const isSignedIn = email !== null;

  const card = (
    <Card style={styles.card}>
      <IconBadge icon={isSignedIn ? 'account' : 'account-outline'} size={46} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
          {email ?? t('account.signIn')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {isSignedIn ? t('account.signedInHint') : t('account.signedOutHint')}
        </AppText>
      </View>
      {!isSignedIn && <Icon name="chevron-right" color="textSecondary" />}
    </Card>
  );
  if (isSignedIn) return card;
  return <Touchable onPress={() => navigation.navigate('SignIn')}>{card}</Touchable>;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: 14 },
  text: { flex: 1, gap: 2 },
});
