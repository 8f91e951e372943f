import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ALTITUDE_COLORS } from '@/lib/map/appearance';
import { SEVERITY_COLORS, SPACING } from '@/lib/theme';

import { DotLabel } from '../DotLabel';

const SEVERITIES = ['low', 'medium', 'high', 'critical'] as const;
const ALTITUDE_BANDS = ['low', 'medium', 'high', 'ground'] as const;

export function MapLegend(): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  return (
    <>
      <SectionHeader title={t('legend.title')} />
      <AppText variant="detail" color="textSecondary" style={styles.explanation}>
        {t('legend.explanation')}
      </AppText>
      <View style={styles.keys}>
        {SEVERITIES.map((severity) => (
          <DotLabel
            key={severity}
            color={SEVERITY_COLORS[severity]}
            label={t(`common:severity.${severity}`)}
          />
        ))}
      </View>
    </>
  );
}

export function AltitudeLegend(): ReactNode {
  const { t } = useTranslation('map');
  return (
    <View style={styles.keys}>
      {ALTITUDE_BANDS.map((band) => (
        <DotLabel key={band} color={ALTITUDE_COLORS[band]} label={t(`legend.altitude.${band}`)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  explanation: { marginBottom: SPACING.sm },
  keys: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginTop: 2 },
});
