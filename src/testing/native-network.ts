// Importing this module runs the phone's JavaScript network stack in Jest: Expo's fetch, and React Native's
// XMLHttpRequest and FormData. Only the two native modules below them are replaced, with node:http.
import { EventEmitter } from 'node:events';
import { request as createHttpRequest, type ClientRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

type HeaderList = [string, string][];

function createLoopbackRequest(url: string, method: string, headers: Record<string, string>): ClientRequest {
  if (!url.startsWith('http://127.0.0.1:')) throw new Error(`url must have hostname 127.0.0.1, got ${url}`);
  return createHttpRequest(url, { method, headers, agent: false });
}

class NativeResponse extends globalThis.expo.SharedObject {
  message!: IncomingMessage;

  get status() {
    return this.message.statusCode;
  }

  get _rawHeaders() {
    return Object.entries(this.message.headers);
  }

  text(): Promise<string> {
    return text(this.message);
  }
}

class NativeRequest extends globalThis.expo.SharedObject {
  private request?: ClientRequest;

  constructor(private readonly response: NativeResponse) {
    super();
  }

  start(url: string, init: { method: string; headers: HeaderList }, body: Uint8Array | null): Promise<unknown> {
    return new Promise((resolve, reject) => {
      this.request = createLoopbackRequest(url, init.method, Object.fromEntries(init.headers));
      this.request.on('response', (message) => resolve((this.response.message = message)));
      this.request.on('error', reject).end(body ?? undefined);
    });
  }

  cancel(): void {
    this.request?.destroy();
  }
}

function createNetworkingModule() {
  const events = new EventEmitter();
  const requests: ClientRequest[] = [];

  return {
    addListener(eventName: string, listener: (values: unknown[]) => void) {
      events.on(eventName, listener);
      return { remove: () => events.off(eventName, listener) };
    },
    sendRequest(method: string, _name: string, url: string, headers: Record<string, string>, ...options: unknown[]) {
      const request = createLoopbackRequest(url, method, headers);
      const requestId = requests.push(request);
      const emitEvent = (eventName: string, ...values: unknown[]) => events.emit(eventName, [requestId, ...values]);
      const emitCompletion = (error?: Error) => emitEvent('didCompleteNetworkResponse', error?.message, false);
      const reportRequestId = options.find((option) => typeof option === 'function') as (id: number) => void;
      reportRequestId(requestId);
      request.on('response', (message) => {
        emitEvent('didReceiveNetworkResponse', message.statusCode, message.headers, url);
        message.setEncoding('utf8').on('error', emitCompletion).on('end', emitCompletion);
        message.on('data', (chunk) => emitEvent('didReceiveNetworkIncrementalData', chunk, 0, -1));
      });
      request.on('error', emitCompletion).end();
    },
    abortRequest: (requestId: number) => requests[requestId - 1]?.destroy(),
  };
}

Object.assign(globalThis.expo.modules.ExpoFetchModule, { NativeRequest, NativeResponse });
jest.doMock('react-native/Libraries/Network/RCTNetworking', () => ({
  __esModule: true,
  default: createNetworkingModule(),
}));

const { Headers, Request, Response } = jest.requireActual('whatwg-fetch');
Object.assign(globalThis, {
  Headers,
  Request,
  Response,
  FormData: jest.requireActual('react-native/Libraries/Network/FormData').default,
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
});
jest.requireActual('expo/src/winter/FormData').installFormDataPatch(globalThis.FormData);
globalThis.fetch = jest.requireActual('expo/src/winter/fetch/fetch').fetch;
