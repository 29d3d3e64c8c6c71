import type { PushMessage, Unsubscribe } from '@/src/services/types';

/** The `CustomEvent`s on `window` that drive the stand-ins from a test or the browser console, with their `detail`. */
export interface StandInEvents {
  'dev:scan': string;
  'dev:push': PushMessage;
}

export function subscribeToWindowEvent<Name extends keyof StandInEvents>(
  name: Name,
  listener: (detail: StandInEvents[Name]) => void,
): Unsubscribe {
  const handleEvent = (event: Event) => listener((event as CustomEvent<StandInEvents[Name]>).detail);
  window.addEventListener(name, handleEvent);
  return () => window.removeEventListener(name, handleEvent);
}
