import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { applyOpacity, FONTS, RADII } from '@/lib/theme';

import type { Box } from './countryLabels';
import type { Point } from './projectGeometry';

const PIN_SIZE = 32;
const HALO_SIZE = 44;

/** The wider halo says that only the country or sea is known. */
const APPROXIMATE_HALO_SIZE = 68;

export function getPinBox([x, y]: Point, isApproximate = false): Box {
  const size = isApproximate ? APPROXIMATE_HALO_SIZE : HALO_SIZE;
  return { left: x - size / 2, top: y - size / 2, width: size, height: size };
}

/** The map's news pin, drawn over an outline. */
export function SourcePin({ sourceCount, box }: { sourceCount: number; box: Box }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.halo, box]}>
      <View style={styles.pin}>
        <AppText variant="label" color="onFill" allowFontScaling={false} style={styles.count}>
          {sourceCount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  halo: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.accentFill, 0.24),
  },
  pin: {
    width: PIN_SIZE,
    height: PIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1.5,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
  },
  count: { fontFamily: FONTS.bold, fontSize: 13 },
}));
