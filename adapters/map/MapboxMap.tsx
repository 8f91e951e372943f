import { Images, type MapState, MapView } from '@rnmapbox/maps';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Coordinate, MapViewProps } from '@/domain/map/mapView';
import { getGlyphImageId, GLYPH_SCALE, GLYPHS } from '@/lib/map/glyphs';
import { type MapStyle, PALETTES, SPACING } from '@/lib/theme';

import { MapboxCamera } from './MapboxCamera';
import { MapboxSource } from './MapboxSource';
import { useMapboxSetup } from './useMapboxSetup';

const STYLE_URLS: Record<MapStyle, string> = {
  dark: 'mapbox://styles/mapbox/dark-v11',
  light: 'mapbox://styles/mapbox/light-v11',
};

/** The interface languages in which Mapbox has labels. Another locale is a native error. */
const LABEL_LANGUAGES = ['en', 'fr', 'es', 'de', 'pt'];

const LOGO_WIDTH = 88;

const IMAGES = Object.fromEntries(
  Object.entries(GLYPHS).map(([name, image]) => [
    getGlyphImageId(name),
    { image, sdf: true, scale: GLYPH_SCALE },
  ]),
);

interface MapboxMapProps extends MapViewProps {
  accessToken?: string;
}

export function MapboxMap({
  accessToken = process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
  ...props
}: MapboxMapProps): ReactNode {
  const isReady = useMapboxSetup(accessToken, props.onFailure);
  // Replacing the style of a native map drops its images and layers, so each style gets a new map.
  return isReady && <StyledMap key={props.mapStyle} {...props} />;
}

function StyledMap({
  mapStyle,
  language,
  sources,
  camera,
  isInteractive,
  bottomInset,
  onCameraChange,
  onFeaturePress,
  onBackgroundPress,
  onFailure,
}: MapViewProps): ReactNode {
  const hasLoadedStyle = useRef(false);
  const [hasStyleFailed, setHasStyleFailed] = useState(false);
  const ornamentBottom = bottomInset + SPACING.sm;

  function handleLoadingError(): void {
    if (!hasLoadedStyle.current) setHasStyleFailed(true);
    onFailure?.('tiles');
  }

  function handleCameraChange({ properties }: MapState): void {
    onCameraChange?.({ center: properties.center as Coordinate, zoom: properties.zoom });
  }

  return (
    <MapView
      key={hasStyleFailed ? 'blank' : 'hosted'}
      style={styles.map}
      {...(hasStyleFailed
        ? { styleJSON: buildBlankStyle(mapStyle) }
        : { styleURL: STYLE_URLS[mapStyle] })}
      localizeLabels={{ locale: LABEL_LANGUAGES.includes(language) ? language : 'en' }}
      projection="mercator"
      // A SurfaceView cannot be clipped or scrolled, which an embedded map needs.
      surfaceView={isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: ornamentBottom, left: SPACING.md }}
      attributionPosition={{ bottom: ornamentBottom, left: SPACING.md + LOGO_WIDTH }}
      onPress={() => onBackgroundPress?.()}
      onCameraChanged={handleCameraChange}
      onDidFinishLoadingStyle={() => (hasLoadedStyle.current = true)}
      onMapLoadingError={handleLoadingError}
    >
      <MapboxCamera camera={camera} />
      <Images images={IMAGES} />
      {sources.map((source) => (
        <MapboxSource key={source.id} source={source} onFeaturePress={onFeaturePress} />
      ))}
    </MapView>
  );
}

/** Mapbox draws no source until some style has loaded, and this one needs no network. */
function buildBlankStyle(mapStyle: MapStyle): string {
  return JSON.stringify({
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {},
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': PALETTES[mapStyle].water } },
    ],
  });
}

const styles = StyleSheet.create({ map: { flex: 1 } });
