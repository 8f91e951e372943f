import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAircraft,
  buildFeature,
  buildFeatureDetail,
  buildPremiumAircraft,
  buildStoryFeature,
  formatMinutesAgo,
} from '@/test/builders/map';
import { buildStory } from '@/test/builders/stories';
import { api } from '@/test/support/apiServer';
import { getMapProps, pressSource, serveMap, waitForDrawnFeatures } from '@/test/support/map';
import { renderApp } from '@/test/support/renderApp';

const QUAKE_ROUTE = 'GET /features/earthquakes:1';
const PREMIUM_QUAKE = buildFeatureDetail({
  details: {
    kind: 'earthquake',
    magnitude: 6.1,
    depthKm: 24.3,
    feltReportCount: null,
    alertLevel: null,
    sourceUrl: null,
  },
});

async function selectQuake({ isPremium = false } = {}) {
  serveMap({ features: [buildFeature()] });
  const services = await renderApp({ isPremium });
  await pressSource('markers');
  return services;
}

test('a Premium sheet shows the figures that the source has', async () => {
  api.setResponse(QUAKE_ROUTE, PREMIUM_QUAKE);

  await selectQuake({ isPremium: true });

  expect(await screen.findByLabelText('Depth: 24 km')).toBeOnTheScreen();
  expect(screen.queryByText('Felt reports')).toBeNull();
});

test('a free sheet leads to the Paywall', async () => {
  api.setResponse(QUAKE_ROUTE, buildFeatureDetail());
  await selectQuake();

  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(await screen.findByRole('heading', { name: 'Tripoint Premium' })).toBeOnTheScreen();
});

test('a sheet lists the stories about its feature', async () => {
  const stories = [buildStory({ headline: 'Strong quake shakes coast' })];
  api.setResponse(QUAKE_ROUTE, buildFeatureDetail({ stories }));

  await selectQuake();

  expect(await screen.findByText('Strong quake shakes coast')).toBeOnTheScreen();
});

test('details that failed to load can be retried', async () => {
  await selectQuake({ isPremium: true });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setResponse(QUAKE_ROUTE, PREMIUM_QUAKE);

  fireEvent.press(retryButton);

  expect(await screen.findByLabelText('Magnitude: 6.1')).toBeOnTheScreen();
});

test('a shared feature credits its source', async () => {
  api.setResponse(QUAKE_ROUTE, buildFeatureDetail());
  const { system } = await selectQuake();
  await screen.findByText('Data: USGS');

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(system.shareText).toHaveBeenCalledWith(
    'Earthquake · M 6.1 · Black Sea · Data: USGS (via Tripoint)',
  );
});

test('a selection moves the screen reader’s focus to its sheet', async () => {
  const { system } = await selectQuake();

  expect(system.focusElement).toHaveBeenCalledTimes(1);
});

test('closing a sheet returns to the list', async () => {
  await selectQuake();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.getByRole('heading', { name: 'In view' })).toBeOnTheScreen();
});

test('a sheet that stops at an outdated snap point keeps its selection', async () => {
  await selectQuake();

  fireEvent(screen.getByRole('heading', { name: /Black Sea/ }), 'change', -1, 400);

  expect(screen.getByRole('heading', { name: /Black Sea/ })).toBeOnTheScreen();
});

test('a row of the list selects its feature on the map', async () => {
  serveMap({ features: [buildFeature()] });
  await renderApp();

  fireEvent.press(await screen.findByRole('button', { name: /Black Sea/ }));

  await waitForDrawnFeatures('selection', 1);
});

test('tapping a cluster zooms in', async () => {
  serveMap({ features: [buildFeature(), buildFeature({ id: 'earthquakes:2' }, [31, 46])] });
  await renderApp();
  const previousZoom = getMapProps().camera.zoom;

  await pressSource('markers');

  expect(getMapProps().camera.zoom).toBeGreaterThan(previousZoom);
});

test('stories at one point are all listed', async () => {
  serveMap({
    features: ['1', '2', '3', '4'].map((id) => buildStoryFeature(id, { title: `Headline ${id}` })),
  });
  await renderApp();

  await pressSource('news');

  expect(screen.getByRole('heading', { name: 'At this location' })).toBeOnTheScreen();
  expect(screen.getAllByText(/Headline \d/)).toHaveLength(4);
});

test('an event under a news pin is listed before the stories', async () => {
  serveMap({ features: [buildStoryFeature('1'), buildFeature()] });
  await renderApp();
  await waitForDrawnFeatures('markers', 1);

  await pressSource('news');

  const [firstRow] = screen.getAllByRole('button', { name: /Black Sea|Grain exports/ });
  expect(firstRow).toHaveTextContent(/Black Sea/);
});

test('a country-level pin is marked approximate', async () => {
  serveMap({ features: [buildStoryFeature('1', { isApproximate: true })] });
  await renderApp();

  await pressSource('news');

  expect(screen.getByText(/Approximate location/)).toBeOnTheScreen();
});

test('a pin’s sheet opens its story', async () => {
  serveMap({ features: [buildStoryFeature('1')] });
  await renderApp();
  await pressSource('news');

  fireEvent.press(screen.getByRole('button', { name: 'Open story' }));

  await waitFor(() => expect(api.getRequests('GET /stories/1')).not.toHaveLength(0));
});

test('an incident’s sheet opens its incident', async () => {
  serveMap({
    features: [buildFeature({ layerId: 'us_incidents', incidentType: 'fire', detailRef: '7' })],
  });
  await renderApp();
  await pressSource('markers');

  fireEvent.press(screen.getByRole('button', { name: 'Open incident' }));

  await waitFor(() => expect(api.getRequests('GET /incidents/7')).not.toHaveLength(0));
});

test('a linked story is shown although it is outside the time range', async () => {
  const story = buildStoryFeature('1', { title: 'Old story', startedAt: formatMinutesAgo(3000) });
  serveMap({ features: [story] });
  api.setResponse('GET /features/verified_news:1', buildFeatureDetail(story));

  await renderApp({ path: 'map?storyId=1&latitude=46.5&longitude=30.7' });

  expect(await screen.findByRole('heading', { name: 'Old story' })).toBeOnTheScreen();
  expect(getMapProps().camera.center[0]).toBeCloseTo(30.7);
});

test('a linked story that failed to load can be retried', async () => {
  serveMap();
  await renderApp({ path: 'map?storyId=1&latitude=46.5&longitude=30.7' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.setResponse('GET /features/verified_news:1', buildFeatureDetail(buildStoryFeature('1')));

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: 'Open story' })).toBeOnTheScreen();
});

test('a link with a malformed position does not move the map', async () => {
  serveMap();

  await renderApp({ path: 'map?storyId=1&latitude=north&longitude=30.7' });

  expect(getMapProps().camera.transitionMs).toBeUndefined();
});

test('Premium sees an aircraft’s registration', async () => {
  serveMap({ aircraft: [buildPremiumAircraft({ registration: '07-7180' })] });
  await renderApp({ isPremium: true });

  await pressSource('aircraft');

  expect(screen.getByText('07-7180')).toBeOnTheScreen();
});

test('a selected aircraft that disappears says so', async () => {
  serveMap({ aircraft: [buildAircraft()] });
  const { liveUpdates } = await renderApp();
  await pressSource('aircraft');

  serveMap();
  liveUpdates.emitTopics('aircraft');

  expect(await screen.findByText('No longer on the map')).toBeOnTheScreen();
});
