import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { SPACING } from '@/lib/theme';

interface PaywallHeaderProps {
  /** What the reader tapped. */
  featureName?: string;
  isPremium: boolean;
}

export function PaywallHeader({ featureName, isPremium }: PaywallHeaderProps): ReactNode {
  const { t } = useTranslation('paywall');
  const isTallWindow = useIsTallWindow();
  const offer = featureName ? t('subtitle.feature', { featureName }) : t('subtitle.general');
  return (
    <View style={styles.header}>
      <BrandMark size={isTallWindow ? 52 : 36} />
      <AppText role="heading" variant="pageTitle" align="center" style={styles.title}>
        {t('title')}
      </AppText>
      <AppText color="textSecondary" align="center">
        {isPremium ? t('subtitle.premium') : offer}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingTop: SPACING.md,
  },
  title: { marginTop: SPACING.xs },
});
