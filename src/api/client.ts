import createClient, { type Client } from 'openapi-fetch';

import { i18n } from '@/src/i18n/i18n';
import { SECOND_MS } from '@/src/lib/duration';
import { ApiError, TransportError } from '@/src/lib/request-errors';
import { synchronizeServerClock } from '@/src/lib/server-clock';
import { useSessionStore } from '@/src/stores/session-store';

import type { ErrorBody, paths } from './schema';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

export type ApiClient = Client<paths>;

interface ApiClientOptions {
  apiUrl: string;
  /** Called when the server refuses the token that is current. */
  onSessionExpired: () => void;
  onUnreachable: () => void;
}

export function getRequestHeaders(): Record<string, string> {
  const { token } = useSessionStore.getState();
  return { 'Accept-Language': i18n.language, ...(token && { Authorization: `Bearer ${token}` }) };
}

/** Awaits a network `operation` that `controller` can abort. Rejects with `TransportError`. */
export async function awaitWithTimeout<Result>(
  operation: Promise<Result>,
  controller: AbortController,
): Promise<Result> {
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await operation;
  } catch (cause) {
    // Expo's fetch rejects an aborted request with a plain Error.
    throw new TransportError(controller.signal.aborted ? 'timeout' : 'network', { cause });
  } finally {
    clearTimeout(timer);
  }
}

/** Buffering the body puts a connection that stalls after the headers under the timeout too. */
async function fetchBuffered(request: Request, signal: AbortSignal): Promise<Response> {
  const response = await fetch(request, { signal });
  const body = await response.text();
  return new Response(body || null, { status: response.status, headers: response.headers });
}

function fetchWithTimeout(request: Request): Promise<Response> {
  const controller = new AbortController();
  return awaitWithTimeout(fetchBuffered(request, controller.signal), controller);
}

async function createResponseError(response: Response): Promise<Error> {
  const isApiRefusal = response.status < 500 && response.headers.get('Content-Type')?.includes('application/json');
  return isApiRefusal
    ? new ApiError(response.status, (await response.json()) as ErrorBody)
    : new TransportError('server');
}

/** A client for JSON responses. Every request rejects with `ApiError` or `TransportError` unless its status is 2xx. */
export function createApiClient({ apiUrl, onSessionExpired, onUnreachable }: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl: apiUrl, fetch: fetchWithTimeout });
  client.use({
    onRequest({ request }) {
      for (const [name, value] of Object.entries(getRequestHeaders())) request.headers.set(name, value);
    },
    async onResponse({ request, response }) {
      const dateHeader = response.headers.get('Date');
      if (dateHeader) synchronizeServerClock(dateHeader);
      // A late 401 for an earlier session must not end the current one.
      const hasCurrentToken = request.headers.get('Authorization') === getRequestHeaders().Authorization;
      if (response.status === 401 && hasCurrentToken) onSessionExpired();
      if (!response.ok) throw await createResponseError(response);
    },
    onError: onUnreachable,
  });
  return client;
}

/** Resolves to the body of a request whose successful response has one. */
export async function getBody<Body>(request: Promise<{ data?: Body; response: Response }>): Promise<Body> {
  const { data, response } = await request;
  if (data === undefined) throw new Error(`Expected a body in the response with status ${response.status}`);
  return data;
}
