import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildBrief } from '@/test/builders/briefs';
import { buildStory } from '@/test/builders/stories';
import { api } from '@/test/support/apiServer';
import { serveBrief } from '@/test/support/briefs';
import { renderApp } from '@/test/support/renderApp';

function renderBrief({ id }: { id: string }, isPremium = true) {
  return renderApp({ path: `briefs/${id}`, isPremium });
}

test('a citation opens its story', async () => {
  const brief = serveBrief();
  await renderBrief(brief);

  fireEvent.press(await screen.findByLabelText('Source 1: Grain exports resume from Odesa'));

  await waitFor(() => expect(api.getRequests(`GET /stories/${brief.storyIds[0]}`)).not.toEqual([]));
});

test.each([
  ['model', 'AI-written from 9 verified stories'],
  ['compiled', 'Compiled from sources · 9 verified stories'],
] as const)('the origin %s is labelled "%s"', async (origin, label) => {
  await renderBrief(serveBrief({ origin }));

  expect(await screen.findByText(label)).toBeOnTheScreen();
});

test('stories verified after the cut-off are listed', async () => {
  await renderBrief(serveBrief({ storiesSince: [buildStory({ headline: 'Talks resume' })] }));

  expect(await screen.findByText('Talks resume')).toBeOnTheScreen();
});

test('a quiet period lists its stories instead of sections', async () => {
  await renderBrief(serveBrief({ status: 'quiet' }));

  expect(await screen.findByText('Grain exports resume from Odesa')).toBeOnTheScreen();
  expect(screen.queryByText('What happened')).toBeNull();
});

test('a brief written during an outage says that stories may be missing', async () => {
  await renderBrief(serveBrief({ hasOutage: true }));

  expect(await screen.findByText(/stories may be missing/)).toBeOnTheScreen();
});

test('a Monday brief links to the weekly digest', async () => {
  const digest = serveBrief({
    kind: 'weekly',
    summary: 'A week of talks',
    watch: 'A summit is due.',
  });
  await renderBrief(serveBrief({ weeklyDigest: digest }));

  fireEvent.press(await screen.findByText('A week of talks'));

  expect(await screen.findByText('A summit is due.')).toBeOnTheScreen();
});

test('Show more loads the next earlier editions', async () => {
  const brief = serveBrief();
  const previous = buildBrief({ summary: 'Port closes' });
  api.setHandler('GET /briefs', ({ query }) => ({
    body:
      query.get('cursor') === brief.id
        ? { items: [previous], nextCursor: previous.id }
        : { items: [buildBrief({ summary: 'Storm nears port' })], nextCursor: null },
  }));
  await renderBrief(brief);

  fireEvent.press(await screen.findByText('Show more'));

  expect(await screen.findByText('Storm nears port')).toBeOnTheScreen();
});

test('Share sends plain text with its cited stories', async () => {
  const { system } = await renderBrief(serveBrief());

  fireEvent.press(await screen.findByLabelText('Share'));

  const [message] = system.shareText.mock.calls[0]!;
  expect(message).toContain('What happened\n- Odesa: Grain ships left port [1].');
  expect(message).toContain('[1] Grain exports resume from Odesa');
});

test('a deleted brief says that it is no longer available', async () => {
  const brief = buildBrief();
  api.setError(`GET /briefs/${brief.id}`, 404);

  await renderBrief(brief);

  expect(await screen.findByText('This brief is no longer available')).toBeOnTheScreen();
});

test('Retry loads a brief that failed', async () => {
  const brief = buildBrief();
  await renderBrief(brief);
  const retryButton = await screen.findByText('Retry');
  serveBrief(brief);

  fireEvent.press(retryButton);

  expect(await screen.findByText('What to watch')).toBeOnTheScreen();
});

test('a free reader sees the lock, and the brief is not requested', async () => {
  const brief = serveBrief();

  await renderBrief(brief, false);

  await screen.findByText('Briefs are part of Premium');
  expect(api.getRequests(`GET /briefs/${brief.id}`)).toEqual([]);
});
