import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/IconBadge';
import { buildCollection, buildPoint } from '@/domain/map/geometry';
import type { Camera, MapFailure, MapSource } from '@/domain/map/mapView';
import { useColors } from '@/hooks/useColors';
import { getGlyphImageId, type GlyphName } from '@/lib/map/glyphs';
import { buildHaloLayers, buildRingLayers } from '@/lib/map/markerLayers';
import type { ColorName } from '@/lib/theme';

import { MapCanvas } from './MapCanvas';

const STREET_ZOOM = 14;
const MARKER_RADIUS = 17;

interface MiniMapProps {
  latitude: number;
  longitude: number;
  icon: GlyphName;
  color: ColorName;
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
  const colors = useColors();
  const [failure, setFailure] = useState<MapFailure>();
  const camera = useMemo<Camera>(
    () => ({ center: [longitude, latitude], zoom: STREET_ZOOM, transitionMs: 0 }),
    [latitude, longitude],
  );
  const sources = useMemo<MapSource[]>(
    () => [
      {
        id: 'marker',
        data: buildCollection([
          buildPoint(camera.center, { glyph: getGlyphImageId(icon), color: colors[color] }),
        ]),
        layers: [...buildHaloLayers('marker'), ...buildRingLayers('marker', colors, MARKER_RADIUS)],
      },
    ],
    [camera, icon, color, colors],
  );

  if (failure === 'unavailable') {
    return (
      <View style={styles.placeholder}>
        <IconBadge icon={icon} color={color} size={64} />
      </View>
    );
  }
  return (
    <MapCanvas
      sources={sources}
      camera={camera}
      isInteractive={false}
      bottomInset={bottomInset}
      onFailure={setFailure}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
