import type { EventSourceOptions } from 'react-native-sse';

type Listener = (event: { data: string }) => void;

/** Replaces react-native-sse in every test. */
export class FakeEventSource {
  static instances: FakeEventSource[] = [];

  isClosed = false;
  private listeners = new Map<string, Listener>();

  constructor(
    readonly url: string,
    readonly options: EventSourceOptions,
  ) {
    FakeEventSource.instances.push(this);
  }

  addEventListener(event: string, listener: Listener): void {
    this.listeners.set(event, listener);
  }

  removeAllEventListeners(): void {
    this.listeners.clear();
  }

  close(): void {
    this.isClosed = true;
  }

  emit(event: string, data: unknown): void {
    this.listeners.get(event)?.({ data: JSON.stringify(data) });
  }
}

export function getOpenStreams(): FakeEventSource[] {
  return FakeEventSource.instances.filter((stream) => !stream.isClosed);
}

export function emitStreamEvent(event: string, data: unknown = {}): void {
  const [stream] = getOpenStreams();
  if (!stream) throw new Error(`Cannot emit event ${event}: no stream is open`);
  stream.emit(event, data);
}
