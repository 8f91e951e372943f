import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { RegionId } from '@/adapters/api/generated';
import { zRegionId } from '@/adapters/api/generated/zod.gen';
import { RegionThumbnail } from '@/components/outline/RegionThumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { playSelectionHaptic } from '@/lib/haptics';
import { applyOpacity, RADII, SPACING } from '@/lib/theme';

export const REGION_IDS: RegionId[] = zRegionId.options;

/** At the default text size, the longest word of any region's name fits this width. */
const MIN_TILE_WIDTH = 110;

interface RegionGridProps {
  selectedIds: RegionId[];
  onToggle: (regionId: RegionId, isSelected: boolean) => void;
}

/** A multiple choice of the 15 regions, for a parent that scrolls and has the edge margin. */
export function RegionGrid({ selectedIds, onToggle }: RegionGridProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const fittingCount = (width - 2 * SPACING.lg) / (MIN_TILE_WIDTH * Math.max(1, fontScale));
  const columnCount = Math.max(1, Math.floor(fittingCount));

  return (
    <View style={styles.grid}>
      {REGION_IDS.map((regionId) => {
        const isSelected = selectedIds.includes(regionId);
        return (
          <View
            key={regionId}
            style={[styles.cell, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
          >
            <Touchable
              role="checkbox"
              aria-checked={isSelected}
              style={[styles.tile, isSelected && styles.selectedTile]}
              onPress={() => {
                playSelectionHaptic();
                onToggle(regionId, !isSelected);
              }}
            >
              <RegionThumbnail regionId={regionId} size={56} />
              <AppText variant="captionStrong" align="center">
                {t(`regions.${regionId}`)}
              </AppText>
              {isSelected && (
                <View style={styles.check}>
                  <Icon name="check-bold" size={13} color="onFill" />
                </View>
              )}
            </Touchable>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  cell: { padding: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.accentText,
    backgroundColor: applyOpacity(colors.accentText),
  },
  check: {
    position: 'absolute',
    top: 6,
    right: 6,
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentFill,
  },
}));
