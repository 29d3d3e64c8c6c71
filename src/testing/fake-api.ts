import type { ErrorBody } from '@/src/api/schema';

export interface FakeRequest {
  /** The method and path, such as `GET /me`. */
  route: string;
  query: URLSearchParams;
  headers: Headers;
  body: unknown;
}

/** Returns a `Response`, a value to send as JSON with status 200, or undefined for status 204. */
type Responder = (request: FakeRequest) => unknown;

export function buildErrorResponse(status: number, body: Pick<ErrorBody, 'code'> & Partial<ErrorBody>): Response {
  return Response.json({ message: `Message for ${body.code}`, ...body }, { status });
}

/** A responder that never answers, for loading states and timeouts. */
export function neverRespond(): Promise<never> {
  return new Promise(() => undefined);
}

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_, reject) => signal?.addEventListener('abort', () => reject(new Error('Request aborted'))));
}

/** Replaces `fetch` with routes that a test defines, and records every request. */
export function installFakeApi() {
  const responders = new Map<string, Responder>();
  const requests: FakeRequest[] = [];

  async function respond(input: Request): Promise<Response> {
    const url = new URL(input.url);
    const bodyText = await input.text();
    const isJson = input.headers.get('Content-Type') === 'application/json';
    const request = {
      route: `${input.method} ${url.pathname}`,
      query: url.searchParams,
      headers: input.headers,
      body: isJson ? (JSON.parse(bodyText) as unknown) : bodyText,
    };
    requests.push(request);
    const responder = responders.get(request.route) ?? (() => buildErrorResponse(404, { code: 'not_found' }));
    const result = await responder(request);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }

  globalThis.fetch = (input, init) => Promise.race([respond(input as Request), rejectOnAbort(init?.signal)]);

  return {
    setRoute: (route: string, responder: Responder) => void responders.set(route, responder),
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}

export type FakeApi = ReturnType<typeof installFakeApi>;
