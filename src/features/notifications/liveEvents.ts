import { z } from 'zod';

import { readEventStream, type StreamEvent } from '@/api/eventStream';
import { zNotification, zOrderChange } from '@/api/generated/zod.gen';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const schemas = { ready: z.object({}), order: zOrderChange, notification: zNotification };

export type LiveEvent = StreamEvent<typeof schemas>;

/** Exponential backoff with jitter, so that a server restart does not bring every app back at once. */
function getReconnectDelayMs(attemptCount: number): number {
  const ceilingMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** attemptCount, MAX_RECONNECT_DELAY_MS);
  return ceilingMs * (0.5 + Math.random() / 2);
}

/** Keeps GET /events open until the returned function is called. Each connection starts with `ready`. */
export function subscribeToLiveEvents(listener: (event: LiveEvent) => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  let attemptCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  function handleEvent(event: LiveEvent) {
    attemptCount = 0;
    listener(event);
  }

  function scheduleReconnect() {
    if (signal.aborted) return;
    reconnectTimer = setTimeout(connect, getReconnectDelayMs(attemptCount));
    attemptCount += 1;
  }

  function connect() {
    readEventStream({ path: '/events', schemas, signal, onEvent: handleEvent }).then(
      scheduleReconnect,
      scheduleReconnect,
    );
  }

  connect();
  return () => {
    controller.abort();
    clearTimeout(reconnectTimer);
  };
}
