import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SPACING } from '@/lib/theme';

import { DottedWorld } from './DottedWorld';
import { LocatorOutline } from './LocatorOutline';
import { useLayoutSize } from './useLayoutSize';

interface LocatorMapProps {
  location: { latitude: number; longitude: number; isApproximate: boolean } | null;
  sourceCount: number;
  /** The heights at the top and bottom edges that other views cover. */
  topInset?: number;
  bottomInset?: number;
}

/** Fills its parent with a story's surroundings, or with the whole world if it has no location. */
export function LocatorMap({
  location,
  sourceCount,
  topInset = 0,
  bottomInset = 0,
}: LocatorMapProps): ReactNode {
  const styles = useStyles();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View aria-hidden onLayout={handleLayout} style={styles.map}>
      {!location && (
        <View style={[styles.world, { marginBottom: bottomInset }]}>
          <DottedWorld />
        </View>
      )}
      {location && size && (
        <LocatorOutline
          latitude={location.latitude}
          longitude={location.longitude}
          isApproximate={location.isApproximate}
          sourceCount={sourceCount}
          topInset={topInset}
          bottomInset={bottomInset}
          {...size}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  map: { flex: 1, overflow: 'hidden', backgroundColor: colors.water },
  world: { flex: 1, padding: SPACING.sm },
}));
