import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { SPACING } from '@/lib/theme';

const BENEFITS = [
  { key: 'layers', icon: 'layers-triple' },
  { key: 'stories', icon: 'newspaper-variant' },
  { key: 'briefs', icon: 'bell-ring' },
  { key: 'radio', icon: 'radio-handheld' },
] as const;

export function BenefitList(): ReactNode {
  const { t } = useTranslation('paywall');
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <IconBadge icon={icon} size={40} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`benefits.${key}.title`)}</AppText>
            <AppText variant="detail" color="textSecondary">
              {t(`benefits.${key}.detail`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
