import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/settings/RowGroup';
import { QueryContent } from '@/components/states/QueryContent';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { StaleBanner } from '@/components/states/StaleBanner';
import { useLayers } from '@/hooks/map/useLayers';
import { SPACING } from '@/lib/theme';

import { CreditRow } from './CreditRow';
import { listLayerCredits } from './credits';

const SKELETON_ROW_COUNT = 5;

export function LayerCredits(): ReactNode {
  const { t } = useTranslation('map');
  const query = useLayers();
  return (
    <>
      <StaleBanner query={query} style={styles.banner} />
      <RowGroup>
        <QueryContent query={query} skeleton={<CreditsSkeleton />}>
          {(layers) =>
            listLayerCredits(layers).map(({ layerIds, ...credit }) => (
              <CreditRow
                key={credit.name}
                {...credit}
                description={layerIds.map((id) => t(`layers.${id}.name`)).join(', ')}
              />
            ))
          }
        </QueryContent>
      </RowGroup>
    </>
  );
}

function CreditsSkeleton(): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <SkeletonBlock width="40%" height={14} />
          <SkeletonBlock width="70%" height={10} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: SPACING.sm },
  skeletonRow: { gap: SPACING.sm, padding: 14 },
});
