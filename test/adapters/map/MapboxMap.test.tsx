import '@rnmapbox/maps/setup-jest';
import {
  CircleLayer,
  Images,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ComponentProps } from 'react';
import { NativeModules, View } from 'react-native';

import { MapboxMap } from '@/adapters/map/MapboxMap';
import { buildCollection, buildPoint } from '@/domain/map/geometry';
import {
  AIRCRAFT_SOURCE,
  buildSource,
  DEVICE_SOURCE,
  FEATURE_SOURCES,
  SELECTED_SHAPE_SOURCE,
  SELECTION_SOURCE,
  SPARSE_AIRCRAFT_SOURCE,
  TRACK_SOURCE,
} from '@/lib/map/sources';
import { PALETTES } from '@/lib/theme';
import { buildAircraft, buildFeature } from '@/test/builders/map';

type Props = ComponentProps<typeof MapboxMap>;

// The library's mock omits two events that both native platforms define.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});

const MARKER_SOURCE = buildSource(FEATURE_SOURCES.markers, [buildFeature()], PALETTES.dark);

const DEFAULT_PROPS: Props = {
  accessToken: 'pk.test',
  mapStyle: 'dark',
  language: 'en',
  sources: [MARKER_SOURCE],
  camera: { center: [30, 43], zoom: 3 },
  isInteractive: true,
  bottomInset: 150,
};

async function renderMap(overrides: Partial<Props> = {}) {
  render(<MapboxMap {...DEFAULT_PROPS} {...overrides} />);
  await layOutMap();
}

async function rerenderMap(overrides: Partial<Props>) {
  screen.rerender(<MapboxMap {...DEFAULT_PROPS} {...overrides} />);
  await layOutMap();
}

/** The library renders a map's children only after its first layout. */
async function layOutMap() {
  await act(async () => {});
  const container = screen.UNSAFE_queryByType(MapView)?.findByType(View);
  if (container) {
    fireEvent(container, 'layout', { nativeEvent: { layout: { width: 390, height: 760 } } });
  }
}

function getMapViewProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

function pressMarker() {
  screen.UNSAFE_getByType(ShapeSource).props.onPress({
    features: MARKER_SOURCE.data.features,
    coordinates: { longitude: 30.7, latitude: 46.5 },
  });
}

beforeEach(() => jest.clearAllMocks());

test('without a token, the map reports that it is unavailable and creates no native view', async () => {
  const onFailure = jest.fn();

  await renderMap({ accessToken: '', onFailure });

  expect(onFailure).toHaveBeenCalledWith('unavailable');
  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
});

test('nothing native is created until the token is set', async () => {
  jest.mocked(setAccessToken).mockReturnValueOnce(new Promise(() => {}));

  await renderMap({ accessToken: 'pk.pending' });

  expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('telemetry is switched off once for all maps', async () => {
  await renderMap({ accessToken: 'pk.shared' });
  await renderMap({ accessToken: 'pk.shared' });

  expect(jest.mocked(setTelemetryEnabled).mock.calls).toEqual([[false]]);
});

test('the library accepts every layer of every source', async () => {
  const sources = [
    ...Object.values(FEATURE_SOURCES),
    AIRCRAFT_SOURCE,
    SPARSE_AIRCRAFT_SOURCE,
    TRACK_SOURCE,
    DEVICE_SOURCE,
    SELECTED_SHAPE_SOURCE,
    SELECTION_SOURCE,
  ].map((definition) => buildSource<never>(definition, [], PALETTES.dark));

  await renderMap({ sources });

  const nativeLayers = screen.UNSAFE_root.findAll(
    ({ type, props }) => typeof type === 'string' && 'reactStyle' in props,
  );
  expect(nativeLayers.map(({ props }) => [props.sourceID, props.id])).toEqual(
    sources.flatMap((source) => source.layers.map((layer) => [source.id, layer.id])),
  );
});

test('style-spec properties reach a layer in camel case', async () => {
  await renderMap();

  const ring = screen
    .UNSAFE_getAllByType(CircleLayer)
    .find(({ props }) => props.id === 'marker-ring');

  expect(ring?.props.style).toMatchObject({ circleStrokeWidth: 1.75 });
});

test('glyphs are registered as signed distance fields', async () => {
  await renderMap();

  expect(screen.UNSAFE_getByType(Images).props.images['tripoint-airplane']).toMatchObject({
    sdf: true,
  });
});

test('5,000 features are one clustered source and no marker views', async () => {
  const features = Array.from({ length: 5000 }, (_value, index) =>
    buildFeature({ id: `${index}` }),
  );

  await renderMap({ sources: [buildSource(FEATURE_SOURCES.markers, features, PALETTES.dark)] });

  expect(screen.UNSAFE_getByType(ShapeSource).props.cluster).toBe(true);
  expect(screen.UNSAFE_queryByType(MarkerView)).toBeNull();
});

test('a change of one source renders no other', async () => {
  const aircraft = { ...buildAircraft(), altitudeLabel: '35,000 ft' };
  await renderMap({ sources: [MARKER_SOURCE, buildSource(AIRCRAFT_SOURCE, [], PALETTES.dark)] });
  const renderSource = jest.spyOn(ShapeSource.prototype, 'render');

  await rerenderMap({
    sources: [MARKER_SOURCE, buildSource(AIRCRAFT_SOURCE, [aircraft], PALETTES.dark)],
  });

  expect(renderSource.mock.contexts.map((source) => source.props.id)).toEqual(['aircraft']);
});

test('markers are tappable after the style changes from dark to light to dark', async () => {
  const onFeaturePress = jest.fn();
  await renderMap({ onFeaturePress });
  await rerenderMap({ onFeaturePress, mapStyle: 'light' });
  await rerenderMap({ onFeaturePress, mapStyle: 'dark' });

  pressMarker();

  expect(onFeaturePress).toHaveBeenCalledWith(
    expect.objectContaining({ coordinate: [30.7, 46.5], features: MARKER_SOURCE.data.features }),
  );
});

test('a press gives access to every member of a cluster', async () => {
  const onFeaturePress = jest.fn();
  const cluster = buildPoint([0, 0], { cluster: true, point_count: 25 });
  const getClusterLeaves = jest
    .spyOn(ShapeSource.prototype, 'getClusterLeaves')
    .mockResolvedValue(buildCollection(MARKER_SOURCE.data.features));
  await renderMap({ onFeaturePress });
  pressMarker();

  const leaves = await onFeaturePress.mock.lastCall[0].getClusterLeaves(cluster);

  expect(getClusterLeaves).toHaveBeenCalledWith(cluster, 25, 0);
  expect(leaves).toEqual(MARKER_SOURCE.data.features);
});

test('a native camera change is reported as a centre and a zoom', async () => {
  const onCameraChange = jest.fn();
  await renderMap({ onCameraChange });

  getMapViewProps().onCameraChanged({ properties: { center: [10, 20], zoom: 5, heading: 0 } });

  expect(onCameraChange).toHaveBeenCalledWith({ center: [10, 20], zoom: 5 });
});

test('the logo and attribution stay above the bottom inset', async () => {
  await renderMap({ bottomInset: 300 });

  const { logoPosition, attributionPosition } = getMapViewProps();

  expect(Math.min(logoPosition.bottom, attributionPosition.bottom)).toBeGreaterThan(300);
});

test('a style that fails to load is replaced by one that needs no network', async () => {
  await renderMap();

  act(() => getMapViewProps().onMapLoadingError());

  expect(JSON.parse(getMapViewProps().styleJSON).sources).toEqual({});
});

test('a failed tile is reported and keeps the loaded style', async () => {
  const onFailure = jest.fn();
  await renderMap({ onFailure });
  getMapViewProps().onDidFinishLoadingStyle();

  act(() => getMapViewProps().onMapLoadingError());

  expect(onFailure).toHaveBeenCalledWith('tiles');
  expect(getMapViewProps().styleURL).toBe('mapbox://styles/mapbox/dark-v11');
});
