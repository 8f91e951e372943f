import * as Notifications from 'expo-notifications';

import { createDevicePush } from '@/adapters/push/devicePush';
import { resetPersistedStores } from '@/state/persistedStore';

jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const notifications = jest.mocked(Notifications);

function buildResponse(data: object): any {
  return { notification: { request: { identifier: 'delivery-1', content: { data } } } };
}

function emitResponse(data: object) {
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall!;
  listener(buildResponse(data));
}

beforeEach(() => resetPersistedStores());

test('the tap that started the app is reported once, although it arrives twice', () => {
  const handler = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ briefId: 'b1' }));

  createDevicePush().onOpen(handler);
  emitResponse({ briefId: 'b1' });

  expect(handler.mock.calls).toEqual([[{ briefId: 'b1' }]]);
});

test('a tap that Android replays at a later start is not reported again', () => {
  const handler = jest.fn();
  const response = buildResponse({ briefId: 'b1' });
  notifications.getLastNotificationResponse
    .mockReturnValueOnce(response)
    .mockReturnValueOnce(response);
  createDevicePush().onOpen(jest.fn());

  createDevicePush().onOpen(handler);

  expect(handler).not.toHaveBeenCalled();
});

test('a tap without a brief id has an empty target', () => {
  const handler = jest.fn();
  createDevicePush().onOpen(handler);

  emitResponse({});

  expect(handler).toHaveBeenCalledWith({});
});

test('the token is the native one', async () => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'a1b2' });

  expect(await createDevicePush().getToken()).toEqual({ platform: 'ios', value: 'a1b2' });
});

test.each([
  [{ granted: true }, 'granted'],
  [{ granted: false, status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ granted: false, status: 'denied', canAskAgain: false }, 'denied'],
])('the system response %j is the permission %s', async (response: any, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await createDevicePush().getPermission()).toBe(expected);
});
