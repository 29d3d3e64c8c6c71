import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network-monitor';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

const API_URL = 'https://api.example.com';
const fetchMock = jest.fn<Promise<{ status: number }>, [string, RequestInit]>();
let unsubscribe: () => void;

async function startMonitor() {
  const monitor = createNetworkMonitor(API_URL);
  const results: boolean[] = [];
  unsubscribe = monitor.subscribe((isOnline) => results.push(isOnline));
  await jest.advanceTimersByTimeAsync(0);
  return { monitor, results };
}

async function emitNativeState(state: object) {
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  fetchMock.mockReset().mockResolvedValue({ status: 204 });
  Object.assign(globalThis, { fetch: fetchMock });
});

afterEach(() => unsubscribe());

test('is online when /health answers 204', async () => {
  const { results } = await startMonitor();

  expect(results).toEqual([true]);
});

test('probes the health route of the API', async () => {
  await startMonitor();

  expect(fetchMock).toHaveBeenCalledWith(`${API_URL}/health`, expect.objectContaining({ method: 'HEAD' }));
});

test("turns off NetInfo's probe of a third-party address", async () => {
  await startMonitor();

  expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
});

test('is offline behind a captive portal that answers 200', async () => {
  fetchMock.mockResolvedValue({ status: 200 });

  const { results } = await startMonitor();

  expect(results).toEqual([false]);
});

test('is offline as soon as the connection is lost', async () => {
  const { results } = await startMonitor();

  await emitNativeState({ type: 'none', isConnected: false });

  expect(results).toEqual([true, false]);
});

test('stays offline when the system reports internet access but the API is unreachable', async () => {
  fetchMock.mockRejectedValue(new Error('Connection refused'));
  const { results } = await startMonitor();

  await emitNativeState({ type: 'wifi', isConnected: true, isInternetReachable: true });

  expect(results).toEqual([false]);
});

test('is offline when the probe gets no answer in 15 seconds', async () => {
  fetchMock.mockImplementation(
    (_url, { signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  const { results } = await startMonitor();

  await jest.advanceTimersByTimeAsync(15_000);

  expect(results).toEqual([false]);
});

test('is online again within 5 seconds after the API returns', async () => {
  fetchMock.mockRejectedValue(new Error('Connection refused'));
  const { results } = await startMonitor();
  fetchMock.mockResolvedValue({ status: 204 });

  await jest.advanceTimersByTimeAsync(5_000);

  expect(results).toEqual([false, true]);
});

test('checkReachability detects an outage without waiting for the interval', async () => {
  const { monitor, results } = await startMonitor();
  fetchMock.mockRejectedValue(new Error('Connection refused'));

  monitor.checkReachability();
  await jest.advanceTimersByTimeAsync(0);

  expect(results).toEqual([true, false]);
});

test('ignores a probe that started before the connection was lost', async () => {
  fetchMock.mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 1_000, { status: 204 })));
  const { results } = await startMonitor();

  await emitNativeState({ type: 'none', isConnected: false });
  await jest.advanceTimersByTimeAsync(1_000);

  expect(results).toEqual([false]);
});

test('stops probing after the last listener unsubscribes', async () => {
  await startMonitor();
  fetchMock.mockClear();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(fetchMock).not.toHaveBeenCalled();
});
