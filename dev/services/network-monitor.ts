import { createReachabilityMonitor } from '@/src/device/reachability-monitor';
import type { NetworkMonitor } from '@/src/services/types';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  return createReachabilityMonitor(apiUrl, (listener) => {
    const reportConnection = () => listener(navigator.onLine);
    window.addEventListener('online', reportConnection);
    window.addEventListener('offline', reportConnection);
    return () => {
      window.removeEventListener('online', reportConnection);
      window.removeEventListener('offline', reportConnection);
    };
  });
}
