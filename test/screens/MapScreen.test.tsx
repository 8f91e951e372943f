import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Coordinate } from '@/domain/map/mapView';
import { FEATURE_SOURCES } from '@/lib/map/sources';
import { PALETTES } from '@/lib/theme';
import { useClock } from '@/state/clock';
import { saveCamera, setLayerActive } from '@/state/mapSettings';
import {
  buildAircraft,
  buildFeature,
  buildLayers,
  buildPremiumAircraft,
  buildStoryFeature,
  COORDINATE_IN_VIEW,
  formatMinutesAgo,
} from '@/test/builders/map';
import { DEVICE_COORDINATE } from '@/test/fakes/location';
import { api } from '@/test/support/apiServer';
import { getMapProps, listDrawnFeatures, serveMap, waitForDrawnFeatures } from '@/test/support/map';
import { lapsePremium } from '@/test/support/premium';
import { pressButton } from '@/test/support/pressButton';
import { renderApp, setForeground, setOnline } from '@/test/support/renderApp';

const STORM = buildFeature({ id: 'storms:1', layerId: 'storms' });

describe('content', () => {
  test('a news pin carries its source count', async () => {
    serveMap({ features: [buildStoryFeature('1', { sourceCount: 7 })] });
    await renderApp();

    await waitForDrawnFeatures('news', 1);

    expect(listDrawnFeatures('news')[0]?.properties).toMatchObject({ sourceCount: 7 });
  });

  test('every feature source reaches the map', async () => {
    serveMap();

    await renderApp();

    expect(getMapProps().sources.map(({ id }) => id)).toEqual(
      expect.arrayContaining(Object.values(FEATURE_SOURCES).map(({ id }) => id)),
    );
  });

  test('the panel says when the server last confirmed the data', async () => {
    serveMap();

    await renderApp();

    expect(await screen.findByText('Updated 3 min ago')).toBeOnTheScreen();
  });

  test('the list counts only what is in view', async () => {
    const distantQuake = buildFeature({ id: 'earthquakes:2' }, [142, 38]);
    serveMap({
      features: [buildStoryFeature('1'), buildFeature(), distantQuake],
      aircraft: [buildAircraft()],
    });

    await renderApp();

    expect(await screen.findByText('1 story · 1 event · 1 aircraft')).toBeOnTheScreen();
  });

  test('an empty view says what to try', async () => {
    serveMap();

    await renderApp();

    expect(await screen.findByText('Nothing reported here')).toBeOnTheScreen();
  });

  test('a shorter time range hides an older earthquake', async () => {
    serveMap({ features: [buildFeature({ startedAt: formatMinutesAgo(120) })] });
    await renderApp();
    await waitForDrawnFeatures('markers', 1);

    await pressButton(/Time range/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Last hour' }));

    await waitForDrawnFeatures('markers', 0);
  });

  test('the style button switches the map to light', async () => {
    serveMap();
    await renderApp();

    await pressButton('Switch to the light style');

    expect(getMapProps().mapStyle).toBe('light');
  });
});

describe('layers', () => {
  test('turning a layer off removes its features', async () => {
    serveMap({ features: [buildFeature()] });
    await renderApp();
    await waitForDrawnFeatures('markers', 1);

    await pressButton('Layers');
    fireEvent.press(await screen.findByRole('switch', { name: /Earthquakes/ }));

    await waitForDrawnFeatures('markers', 0);
  });

  test('a free reader does not request a locked layer that was left on', async () => {
    setLayerActive('storms', true);
    serveMap({ features: [STORM] });
    await renderApp();

    await screen.findByText('Nothing reported here');

    const layerIds = api.getRequests('GET /features').map(({ query }) => query.get('layers'));
    expect(layerIds).not.toContain('storms');
  });

  test('a lapse removes the Premium layers', async () => {
    setLayerActive('storms', true);
    serveMap({ features: [STORM] });
    const services = await renderApp({ isPremium: true });
    await waitForDrawnFeatures('markers', 1);

    await lapsePremium(services);

    await waitForDrawnFeatures('markers', 0);
  });

  test('the picker says that a layer is delayed', async () => {
    const military_aircraft = { isDelayed: true, updatedAt: formatMinutesAgo(6) };
    serveMap({ layers: buildLayers({ military_aircraft }) });
    await renderApp();

    await pressButton('Layers');

    expect(await screen.findByText('Source delayed · data from 6 min ago')).toBeOnTheScreen();
  });
});

describe('aircraft', () => {
  test.each([
    [{ altitudeFt: 35_000 }, 'red', '35,000 ft'],
    [{ altitudeFt: null, isOnGround: true }, 'textSecondary', 'On ground'],
    [{ altitudeFt: null }, 'textSecondary', 'Altitude unknown'],
  ] as const)('%j is drawn in %s and labelled "%s"', async (overrides, color, altitudeLabel) => {
    serveMap({ aircraft: [buildAircraft(overrides)] });
    await renderApp();

    await waitForDrawnFeatures('aircraft', 1);

    expect(listDrawnFeatures('aircraft')[0]?.properties).toMatchObject({
      color: PALETTES.dark[color],
      altitudeLabel,
    });
  });

  test('Premium sees the recent track in the aircraft’s colour', async () => {
    const track: Coordinate[] = [[29.9, 46.1], COORDINATE_IN_VIEW];
    serveMap({ aircraft: [buildPremiumAircraft({ track })] });
    await renderApp({ isPremium: true });

    await waitForDrawnFeatures('tracks', 1);

    expect(listDrawnFeatures('tracks')[0]).toMatchObject({
      geometry: { type: 'LineString', coordinates: track },
      properties: { color: PALETTES.dark.red },
    });
  });

  test('offline, an aircraft is dropped after five minutes', async () => {
    serveMap({ aircraft: [buildAircraft()] });
    await renderApp();
    await waitForDrawnFeatures('aircraft', 1);

    setOnline(false);
    act(() => useClock.setState({ now: Date.now() + 5 * 60_000 }));

    expect(listDrawnFeatures('aircraft')).toEqual([]);
  });

  test('an aircraft refresh changes the props of no other source', async () => {
    serveMap({ features: [buildStoryFeature('1'), buildFeature()] });
    const { liveUpdates } = await renderApp();
    await screen.findByText('1 story · 1 event');
    const previousProps = getMapProps();

    api.setResponse('GET /aircraft', { items: [buildAircraft()] });
    liveUpdates.emitTopics('aircraft');
    await waitForDrawnFeatures('aircraft', 1);

    const { sources, onFeaturePress } = getMapProps();
    const changedSources = sources.filter((source) => !previousProps.sources.includes(source));
    expect(changedSources.map(({ id }) => id)).toEqual(['tracks', 'aircraft']);
    expect(onFeaturePress).toBe(previousProps.onFeaturePress);
  });

  test('panning requests the aircraft of the new area', async () => {
    serveMap();
    await renderApp();

    getMapProps().onCameraChange!({ center: [125, 35], zoom: 8 });

    await waitFor(() =>
      expect(api.getRequests('GET /aircraft').at(-1)?.query.get('bbox')).toBe('120,30,130,40'),
    );
  });
});

describe('aircraft refresh', () => {
  beforeEach(async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    serveMap({ aircraft: [buildAircraft()] });
    await renderApp();
    await waitForDrawnFeatures('aircraft', 1);
  });

  afterEach(() => jest.useRealTimers());

  /** A request starts synchronously, whereas the server records it only later. */
  function countPendingRequests() {
    const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
    return queryClient.isFetching({ queryKey: ['aircraft'] });
  }

  test('runs every 30 seconds', () => {
    act(() => jest.advanceTimersByTime(30_000));

    expect(countPendingRequests()).toBe(1);
  });

  test.each([
    ['in the background', () => setForeground(false)],
    ['on another tab', () => pressButton('Feed')],
  ])('pauses %s', async (_name, leaveMap) => {
    await leaveMap();

    act(() => jest.advanceTimersByTime(30_000));

    expect(countPendingRequests()).toBe(0);
  });
});

describe('locate', () => {
  test('one tap centres the map on the device', async () => {
    serveMap();
    await renderApp();

    await pressButton('Show my location');

    await waitFor(() => expect(getMapProps().camera.center[0]).toBeCloseTo(DEVICE_COORDINATE[0]));
  });

  test('when permission is denied, the explanation leads to the system settings', async () => {
    serveMap();
    const { location, system } = await renderApp();
    location.requestPermission.mockResolvedValue(false);

    await pressButton('Show my location');
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(system.openSettings).toHaveBeenCalled();
  });

  test('a device without a position says so', async () => {
    serveMap();
    const { location } = await renderApp();
    location.getCoordinate.mockRejectedValue(new Error('Location services are disabled'));

    await pressButton('Show my location');

    expect(await screen.findByText(/Couldn’t find your location/)).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('offline, cached features stay under a banner', async () => {
    serveMap({ features: [buildFeature()] });
    await renderApp();
    await waitForDrawnFeatures('markers', 1);

    setOnline(false);

    expect(screen.getByText(/Showing the map from/)).toBeOnTheScreen();
    expect(listDrawnFeatures('markers')).toHaveLength(1);
  });

  test('with nothing cached, Retry loads the map', async () => {
    await renderApp();
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    serveMap({ features: [buildFeature()] });

    fireEvent.press(retryButton);

    await waitForDrawnFeatures('markers', 1);
  });

  test('failed tiles show a banner', async () => {
    serveMap();
    await renderApp();

    act(() => getMapProps().onFailure!('tiles'));

    expect(screen.getByText('The base map didn’t load')).toBeOnTheScreen();
  });

  test('without a map, the list holds the whole world', async () => {
    serveMap({ features: [buildFeature({ title: 'M 5.5 · Honshu' }, [142, 38])] });
    await renderApp();

    act(() => getMapProps().onFailure!('unavailable'));

    expect(screen.getByText('The map isn’t available')).toBeOnTheScreen();
    expect(await screen.findByText('M 5.5 · Honshu')).toBeOnTheScreen();
  });

  test('over a US area with no dispatch feed, the map names the covered areas', async () => {
    saveCamera({ center: [-87.63, 41.88], zoom: 9 });
    serveMap({
      layers: buildLayers({
        us_incidents: { coverageAreas: [{ name: 'Seattle', bbox: [-122.5, 47.4, -122.2, 47.8] }] },
      }),
    });

    await renderApp();

    expect(await screen.findByText(/won’t appear. Covered now: Seattle/)).toBeOnTheScreen();
  });
});
