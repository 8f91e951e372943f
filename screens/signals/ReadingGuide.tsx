import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/lib/theme';

export function ReadingGuide(): ReactNode {
  const { t } = useTranslation('signals');
  const navigation = useNavigation();
  return (
    <View>
      <SectionHeader title={t('guide.title')} />
      <View style={styles.content}>
        <AppText color="textSecondary">{t('guide.caution')}</AppText>
        <AppText color="textSecondary">{t('guide.method')}</AppText>
        <Button
          variant="secondary"
          icon="newspaper-variant-outline"
          title={t('guide.action')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Feed' })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.md } });
