import { useSessionStore } from '@/src/stores/session-store';
import { buildErrorResponse, installFakeApi } from '@/src/testing/fake-api';
import { createFakeFileSharer } from '@/src/testing/fake-file-sharer';
import { FAKE_API_URL } from '@/src/testing/fake-services';

import { createApiClient, REQUEST_TIMEOUT_MS } from './client';
import { shareDownload } from './use-share-download';

const ROUTE = 'GET /export';

function startDownload(response: Response) {
  const { setRoute, getRequests } = installFakeApi();
  setRoute(ROUTE, () => response);
  const onSessionExpired = jest.fn();
  const api = createApiClient({ apiUrl: FAKE_API_URL, onSessionExpired, onUnreachable: jest.fn() });
  const fileSharer = createFakeFileSharer();
  const request = {
    path: '/export',
    query: { from: '2027-01-01', branchId: undefined },
    fileName: 'orders.csv',
    mimeType: 'text/csv',
  };
  return { download: shareDownload(api, fileSharer, request), ...fileSharer, getRequests, onSessionExpired };
}

/** A response that delivers one of `chunks` every `intervalMs`. An `Error` among them ends the body with a failure. */
function buildStreamedResponse(chunks: (string | Error)[], intervalMs = 0): Response {
  const reader = {
    async read() {
      await new Promise((resolve) => setTimeout(resolve, intervalMs));
      const chunk = chunks.shift();
      if (chunk instanceof Error) throw chunk;
      return chunk === undefined ? { done: true } : { done: false, value: new TextEncoder().encode(chunk) };
    },
  };
  return Object.defineProperty(new Response(), 'body', { value: { getReader: () => reader } });
}

beforeEach(() => useSessionStore.setState({ token: 'token' }));
afterEach(() => jest.useRealTimers());

test('shares the chunks in order, with a byte-order mark intact', async () => {
  const { download, sharedFiles } = startDownload(buildStreamedResponse(['\uFEFFname\n', 'نورة']));

  await download;

  expect(sharedFiles).toEqual([{ fileName: 'orders.csv', mimeType: 'text/csv', text: '\uFEFFname\nنورة' }]);
});

test('sends the token and the defined query parameters', async () => {
  const { download, getRequests } = startDownload(new Response('name'));

  await download;

  const requests = getRequests(ROUTE).map(({ headers, query }) => [headers.get('Authorization'), String(query)]);
  expect(requests).toEqual([['Bearer token', 'from=2027-01-01']]);
});

test('a refusal rejects with its code', async () => {
  const { download } = startDownload(buildErrorResponse(403, { code: 'forbidden' }));

  await expect(download).rejects.toMatchObject({ status: 403, body: { code: 'forbidden' } });
});

test('a 401 ends the session', async () => {
  const { download, onSessionExpired } = startDownload(buildErrorResponse(401, { code: 'not_authenticated' }));

  await expect(download).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a truncated download is not shared', async () => {
  const { download, sharedFiles } = startDownload(buildStreamedResponse(['name', new Error('Connection reset')]));

  await expect(download).rejects.toMatchObject({ failure: 'network' });

  expect(sharedFiles).toEqual([]);
});

test('the timeout does not abort a download that keeps receiving data', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const { download } = startDownload(
    buildStreamedResponse(['a', 'b', new Error('Connection reset')], REQUEST_TIMEOUT_MS - 1),
  );
  const failure = download.catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(3 * REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ failure: 'network' });
});

test('a body that stalls fails as a timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const { download } = startDownload(buildStreamedResponse([new Error('Aborted')], REQUEST_TIMEOUT_MS + 1));
  const failure = download.catch((error: unknown) => error);

  await jest.advanceTimersByTimeAsync(2 * REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ failure: 'timeout' });
});
