import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { useIsTallWindow } from '@/hooks/useIsTallWindow';
import { SPACING } from '@/lib/theme';

const BENEFITS = [
  { key: 'layers', icon: 'layers-triple' },
  { key: 'stories', icon: 'newspaper-variant' },
  { key: 'briefs', icon: 'bell-ring' },
  { key: 'radio', icon: 'radio-handheld' },
] as const;

/** A short phone omits the details, so that both plans are visible without scrolling. */
export function BenefitList(): ReactNode {
  const { t } = useTranslation('paywall');
  const isTallWindow = useIsTallWindow();
  return (
    <View style={{ gap: isTallWindow ? SPACING.md : 6 }}>
      {BENEFITS.map(({ key, icon }) => (
        <View key={key} accessible style={styles.row}>
          <IconBadge icon={icon} size={isTallWindow ? 40 : 28} />
          <View style={styles.text}>
            <AppText variant="bodyStrong">{t(`benefits.${key}.title`)}</AppText>
            {isTallWindow && (
              <AppText variant="detail" color="textSecondary">
                {t(`benefits.${key}.detail`)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: 2 },
});
