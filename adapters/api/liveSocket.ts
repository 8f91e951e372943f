import { z } from 'zod';

import type { LiveUpdates } from '@/domain/services';

/** The topic that means anything may have changed. */
export const ALL_TOPICS = 'all';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const messageSchema = z.object({ topics: z.array(z.string()) });

export function createLiveSocket(apiUrl: string): LiveUpdates {
  return {
    subscribe(onTopics) {
      let socket: WebSocket;
      let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
      let failureCount = 0;

      function openSocket(): void {
        socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/live`);
        socket.onopen = () => {
          if (failureCount > 0) onTopics([ALL_TOPICS]);
          failureCount = 0;
        };
        socket.onmessage = (event) => {
          // An exception here would end the app, and a newer server may send other messages.
          const message = messageSchema.safeParse(JSON.parse(event.data));
          if (message.success) onTopics(message.data.topics);
        };
        socket.onclose = () => {
          reconnectTimer = setTimeout(openSocket, getReconnectDelayMs(failureCount));
          failureCount += 1;
        };
      }

      openSocket();
      return () => {
        clearTimeout(reconnectTimer);
        socket.onclose = null;
        socket.close();
      };
    },
  };
}

function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}
