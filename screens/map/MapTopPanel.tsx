import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SettingsButton } from '@/components/layout/SettingsButton';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { findLatestUpdate } from '@/domain/map/layers';
import type { MapData } from '@/hooks/map/useMapData';
import { useAge } from '@/hooks/useAge';
import { useIsOnline } from '@/hooks/useConnectivity';
import { RADII, SPACING } from '@/lib/theme';

import { DotLabel } from './DotLabel';
import { useFloatingStyles } from './layout';
import { TimeRangeControl } from './TimeRangeControl';

/** On a narrower screen, or with larger text, the badge has room only for the age. */
const FULL_BADGE_MIN_WIDTH = 360;

export function MapTopPanel({ data: { visibleLayers, status } }: { data: MapData }): ReactNode {
  const { t } = useTranslation('map');
  const { surface } = useFloatingStyles();
  const isOnline = useIsOnline();
  const updatedAt = findLatestUpdate(visibleLayers);
  const isCurrent = isOnline && !status.isError && !visibleLayers.some((layer) => layer.isDelayed);
  return (
    <View style={[surface, styles.panel]}>
      <BrandMark size={22} />
      <View style={styles.titles}>
        <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.3}>
          {t('title')}
        </AppText>
        {updatedAt !== undefined && <UpdateBadge updatedAt={updatedAt} isCurrent={isCurrent} />}
      </View>
      <TimeRangeControl />
      <SettingsButton />
    </View>
  );
}

function UpdateBadge({
  updatedAt,
  isCurrent,
}: {
  updatedAt: number;
  isCurrent: boolean;
}): ReactNode {
  const { t } = useTranslation('map');
  const age = useAge(updatedAt);
  const { width, fontScale } = useWindowDimensions();
  const label = width / fontScale < FULL_BADGE_MIN_WIDTH ? age : t('updated', { age });
  return <DotLabel color={isCurrent ? 'green' : 'amber'} label={label} />;
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 5,
    paddingLeft: 14,
    borderRadius: RADII.sheet + SPACING.xs,
  },
  titles: { flex: 1, marginLeft: 2 },
});
