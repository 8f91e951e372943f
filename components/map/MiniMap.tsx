import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { Camera } from '@/domain/map/mapView';
import { useColors } from '@/hooks/useColors';
import type { Appearance } from '@/lib/map/appearance';
import { applyOpacity, RADII } from '@/lib/theme';

import { MapCanvas } from './MapCanvas';

const STREET_ZOOM = 14;

interface MiniMapProps extends Appearance {
  latitude: number;
  longitude: number;
  /** The height of whatever overlaps the bottom of the map. */
  bottomInset: number;
}

/** A still map with one marker at its centre. It fills its parent. */
export function MiniMap({
  latitude,
  longitude,
  icon,
  color,
  bottomInset,
}: MiniMapProps): ReactNode {
  const camera = useMemo<Camera>(
    () => ({ center: [longitude, latitude], zoom: STREET_ZOOM, transitionMs: 0 }),
    [latitude, longitude],
  );
  return (
    <View style={styles.container}>
      <MapCanvas sources={[]} camera={camera} isInteractive={false} bottomInset={bottomInset} />
      <Marker icon={icon} color={color} />
    </View>
  );
}

/** A view rather than a style layer, so that it shows while the map is loading or unavailable. */
function Marker({ icon, color }: Appearance): ReactNode {
  const colors = useColors();
  const haloStyle = [styles.halo, { backgroundColor: applyOpacity(colors[color]) }];
  return (
    <View style={haloStyle}>
      <View style={haloStyle}>
        <View style={[styles.ring, { borderColor: colors[color], backgroundColor: colors.sheet }]}>
          <Icon name={icon} color={color} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  halo: { padding: 10, borderRadius: RADII.pill },
  ring: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADII.pill,
  },
});
