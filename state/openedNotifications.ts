import { createPersistedStore } from './persistedStore';

const MAX_IDENTIFIER_COUNT = 100;

const openedNotifications = createPersistedStore<{ identifiers: string[] }>('openedNotifications', {
  identifiers: [],
});

export function hasOpenedNotification(identifier: string): boolean {
  return openedNotifications.getState().identifiers.includes(identifier);
}

export function markNotificationOpened(identifier: string): void {
  openedNotifications.setState(({ identifiers }) => ({
    identifiers: [identifier, ...identifiers].slice(0, MAX_IDENTIFIER_COUNT),
  }));
}
