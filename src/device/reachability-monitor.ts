import type { NetworkMonitor, Unsubscribe } from '@/src/services/types';

const PROBE_TIMEOUT_MS = 15_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5_000;

type SubscribeToConnection = (listener: (isConnected: boolean) => void) => Unsubscribe;

async function probeHealth(apiUrl: string): Promise<boolean> {
  const controller = new AbortController();
  const timeout = setTimeout(() => controller.abort(), PROBE_TIMEOUT_MS);
  try {
    const response = await fetch(`${apiUrl}/health`, { method: 'HEAD', signal: controller.signal });
    // A captive portal answers 200 and a proxy without its upstream 502.
    return response.status === 204;
  } catch {
    return false;
  } finally {
    clearTimeout(timeout);
  }
}

/** Probes `/health` periodically and after each connection change, for as long as it has a listener. */
export function createReachabilityMonitor(
  apiUrl: string,
  subscribeToConnection: SubscribeToConnection,
): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | undefined;
  let latestProbeId = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;
  let unsubscribeFromConnection: Unsubscribe | undefined;

  function cancelProbe() {
    clearTimeout(probeTimer);
    latestProbeId += 1;
  }

  function publishResult(result: boolean) {
    cancelProbe();
    probeTimer = setTimeout(startProbe, result ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS);
    if (result === isOnline) return;
    isOnline = result;
    listeners.forEach((listener) => listener(result));
  }

  function startProbe() {
    if (listeners.size === 0) return;
    const probeId = latestProbeId;
    // Of overlapping probes the first to finish decides, so frequent checks cannot postpone a result.
    void probeHealth(apiUrl).then((result) => {
      if (probeId === latestProbeId) publishResult(result);
    });
  }

  function handleConnectionChange(isConnected: boolean) {
    cancelProbe();
    if (isConnected) startProbe();
    else publishResult(false);
  }

  return {
    checkReachability: startProbe,
    subscribe(listener) {
      listeners.add(listener);
      if (isOnline !== undefined) listener(isOnline);
      if (listeners.size === 1) {
        startProbe();
        unsubscribeFromConnection = subscribeToConnection(handleConnectionChange);
      }
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        cancelProbe();
        unsubscribeFromConnection?.();
        isOnline = undefined;
      };
    },
  };
}
