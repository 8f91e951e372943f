import { createLiveSocket } from '@/adapters/api/liveSocket';

let sockets: FakeSocket[];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(readonly url: string) {
    sockets.push(this);
  }

  close() {
    this.onclose?.();
  }
}

function openSubscription() {
  const onTopics = jest.fn();
  return { onTopics, unsubscribe: createLiveSocket('https://api.example.com').subscribe(onTopics) };
}

beforeEach(() => {
  sockets = [];
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
});

afterEach(() => jest.useRealTimers());

test('an https API is followed over wss', () => {
  openSubscription();

  expect(sockets[0]?.url).toBe('wss://api.example.com/live');
});

test('the topics of a message are reported', () => {
  const { onTopics } = openSubscription();

  sockets[0]?.onmessage?.({ data: '{"topics":["stories"]}' });

  expect(onTopics).toHaveBeenCalledWith(['stories']);
});

test('a message of an unknown shape is ignored', () => {
  const { onTopics } = openSubscription();

  sockets[0]?.onmessage?.({ data: '{"type":"heartbeat"}' });

  expect(onTopics).not.toHaveBeenCalled();
});

test('a reconnection reports that anything may have changed', () => {
  const { onTopics } = openSubscription();

  sockets[0]?.close();
  jest.runOnlyPendingTimers();
  sockets[1]?.onopen?.();

  expect(onTopics).toHaveBeenCalledWith(['all']);
});

test('unsubscribing stops reconnection', () => {
  openSubscription().unsubscribe();

  jest.runOnlyPendingTimers();

  expect(sockets).toHaveLength(1);
});
