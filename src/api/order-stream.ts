import EventSource from 'react-native-sse';

import { SECOND_MS } from '@/src/lib/duration';

import { getRequestHeaders } from './client';
import type { Order, ResourceChange } from './schema';

/** Three missed pings. The library reports nothing when the server closes the connection. */
export const SILENCE_TIMEOUT_MS = 45 * SECOND_MS;
const INITIAL_BACKOFF_MS = SECOND_MS;
export const MAX_BACKOFF_MS = 15 * SECOND_MS;

type StreamEvent = 'ready' | 'ping' | 'reconnect' | 'order.created' | 'order.updated' | 'resource.changed';

export interface OrderStreamHandlers {
  /** The subscription is active. Anything older than this moment has to be fetched. */
  onReady: () => void;
  onOrder: (order: Order) => void;
  onResourceChange: (change: ResourceChange) => void;
  onDisconnect: () => void;
}

/** Between half and all of an exponential delay, so that devices do not return together after an outage. */
function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

/** Keeps a stream open until the returned function is called. */
export function openOrderStream(apiUrl: string, handlers: OrderStreamHandlers): () => void {
  let source: EventSource<StreamEvent> | undefined;
  // Holds the silence timeout while connected and the backoff delay while disconnected.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function closeSource(): void {
    clearTimeout(timer);
    source?.removeAllEventListeners();
    source?.close();
  }

  function handleFailure(): void {
    closeSource();
    setTimer(connect, getBackoffMs(failureCount++));
    handlers.onDisconnect();
  }

  function addListener(event: StreamEvent, listener?: (data: string) => void): void {
    source?.addEventListener(event, ({ data }) => {
      setTimer(handleFailure, SILENCE_TIMEOUT_MS);
      listener?.(data ?? '{}');
    });
  }

  function connect(): void {
    closeSource();
    // The library's own reconnection reuses old headers and gives up after a refused connection.
    source = new EventSource<StreamEvent>(`${apiUrl}/orders/stream`, {
      headers: getRequestHeaders(),
      pollingInterval: 0,
      timeoutBeforeConnection: 0,
      lineEndingCharacter: '\n',
    });
    setTimer(handleFailure, SILENCE_TIMEOUT_MS);
    source.addEventListener('error', handleFailure);
    addListener('ping');
    addListener('reconnect', connect);
    addListener('ready', () => {
      failureCount = 0;
      handlers.onReady();
    });
    addListener('order.created', (data) => handlers.onOrder(JSON.parse(data) as Order));
    addListener('order.updated', (data) => handlers.onOrder(JSON.parse(data) as Order));
    addListener('resource.changed', (data) => handlers.onResourceChange(JSON.parse(data) as ResourceChange));
  }

  connect();
  return closeSource;
}
