import '@/src/testing/native-network';

import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer, json } from 'node:stream/consumers';

import { useSessionStore } from '@/src/stores/session-store';
import { buildOrder } from '@/src/testing/factories';

import { createApiClient, getBody, REQUEST_TIMEOUT_MS } from './client';
import { uploadImage } from './media';
import { openOrderStream, type OrderStreamHandlers } from './order-stream';

jest.unmock('react-native-sse');

let server: Server;

async function startServer(handleRequest: (request: IncomingMessage, response: ServerResponse) => void) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const apiUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  return { apiUrl, api: createApiClient({ apiUrl, onSessionExpired: jest.fn(), onUnreachable: jest.fn() }) };
}

function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Opens a stream, and resolves with the argument of the first call to the handler `handlerName`. */
function waitForStreamHandler(apiUrl: string, handlerName: keyof OrderStreamHandlers): Promise<unknown> {
  const handlers = { onReady: jest.fn(), onOrder: jest.fn(), onResourceChange: jest.fn(), onDisconnect: jest.fn() };
  const closeStream = openOrderStream(apiUrl, handlers);
  return new Promise((resolve) => handlers[handlerName].mockImplementation(resolve)).finally(closeStream);
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('a write carries its token and an Arabic body in both directions', async () => {
  useSessionStore.setState({ token: 'token' });
  const { api } = await startServer((request, response) => {
    void json(request).then((body) => sendJson(response, 200, { body, authorization: request.headers.authorization }));
  });

  const echo = await getBody(api.PATCH('/me', { body: { displayName: 'نورة' } }));

  expect(echo).toEqual({ body: { displayName: 'نورة' }, authorization: 'Bearer token' });
});

test('an upload sends the bytes of a file as the multipart field "file"', async () => {
  const jpegBytes = Uint8Array.of(0xff, 0xd8, 0x00, 0xff, 0xd9);
  // The members of expo-file-system's File that Expo's fetch reads. That class does not extend Blob either.
  const file = { name: 'photo.jpg', type: 'image/jpeg', bytes: () => Promise.resolve(jpegBytes) } as unknown as Blob;
  let received = { boundary: '', body: '' };
  const { api } = await startServer((request, response) => {
    void buffer(request).then((body) => {
      const boundary = request.headers['content-type']?.replace('multipart/form-data; boundary=', '') ?? '';
      received = { boundary, body: body.toString('latin1') };
      sendJson(response, 201, { url: 'https://api.example.com/media/photo.jpg' });
    });
  });

  await uploadImage(api, file);

  expect(received.body.split('\r\n')).toEqual([
    `--${received.boundary}`,
    'content-disposition: form-data; name="file"; filename="photo.jpg"',
    'content-type: image/jpeg',
    '',
    Buffer.from(jpegBytes).toString('latin1'),
    `--${received.boundary}--`,
    '',
  ]);
});

test('a response without a body succeeds', async () => {
  const { api } = await startServer((_request, response) => response.writeHead(204).end());

  const { response } = await api.POST('/auth/logout');

  expect(response.status).toBe(204);
});

test('a refusal rejects with its status and code', async () => {
  const { api } = await startServer((_request, response) => sendJson(response, 423, { code: 'pin_locked' }));

  await expect(api.GET('/me')).rejects.toMatchObject({ status: 423, body: { code: 'pin_locked' } });
});

test('a response that stalls after its headers rejects as a timeout', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const { api } = await startServer((_request, response) => response.writeHead(200).write('{'));
  const request = api.GET('/me');
  await once(server, 'request');
  await new Promise(setImmediate);

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ failure: 'timeout' });
});

test('the stream delivers an order that is split across two chunks', async () => {
  const order = buildOrder();
  const frame = `event: order.created\ndata: ${JSON.stringify(order)}\n\n`;
  const { apiUrl } = await startServer((_request, response) => {
    response.writeHead(200, { 'Content-Type': 'text/event-stream' });
    response.write(frame.slice(0, 60), () => response.write(frame.slice(60)));
  });

  expect(await waitForStreamHandler(apiUrl, 'onOrder')).toEqual(order);
});

test('the stream reconnects after its connection is dropped', async () => {
  let connectionCount = 0;
  const { apiUrl } = await startServer((request, response) => {
    connectionCount += 1;
    if (connectionCount === 1) request.socket.destroy();
    else response.writeHead(200).write('event: ready\ndata: {}\n\n');
  });

  await waitForStreamHandler(apiUrl, 'onReady');

  expect(connectionCount).toBe(2);
});
