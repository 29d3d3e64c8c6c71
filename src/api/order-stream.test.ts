import { useSessionStore } from '@/src/stores/session-store';
import { emitStreamEvent, FakeEventSource, getOpenStreams } from '@/src/testing/fake-event-source';

import { MAX_BACKOFF_MS, openOrderStream, SILENCE_TIMEOUT_MS } from './order-stream';

const handlers = { onReady: jest.fn(), onOrder: jest.fn(), onResourceChange: jest.fn(), onDisconnect: jest.fn() };
let closeStream: () => void;

beforeEach(() => {
  jest.useFakeTimers();
  closeStream = openOrderStream('http://127.0.0.1', handlers);
});

afterEach(() => closeStream());

test('45 seconds of silence count as a disconnection', () => {
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS);

  expect(handlers.onDisconnect).toHaveBeenCalledTimes(1);
});

test('a ping restarts the silence timeout', () => {
  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);
  emitStreamEvent('ping');

  jest.advanceTimersByTime(SILENCE_TIMEOUT_MS - 1);

  expect(handlers.onDisconnect).not.toHaveBeenCalled();
});

test('a reconnect event opens a new stream at once, with the current token', () => {
  useSessionStore.setState({ token: 'renewed' });

  emitStreamEvent('reconnect');

  expect(getOpenStreams().map((stream) => stream.options.headers?.Authorization)).toEqual(['Bearer renewed']);
});

test('the delay grows with each failure, up to its maximum', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);

  const delaysMs = Array.from({ length: 6 }, () => {
    const failedAtMs = Date.now();
    emitStreamEvent('error');
    jest.advanceTimersToNextTimer();
    return Date.now() - failedAtMs;
  });

  expect(delaysMs).toEqual([1000, 2000, 4000, 8000, MAX_BACKOFF_MS, MAX_BACKOFF_MS]);
});

test('closing cancels a pending reconnection', () => {
  emitStreamEvent('error');

  closeStream();
  jest.advanceTimersByTime(MAX_BACKOFF_MS);

  expect(FakeEventSource.instances).toHaveLength(1);
});
