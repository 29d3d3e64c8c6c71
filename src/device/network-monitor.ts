import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/src/services/types';

import { createReachabilityMonitor } from './reachability-monitor';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // NetInfo's own probe is off. On Android every state event replaces its result with the system's
  // internet check, even with useNativeReachability false, which would report an unreachable API as online.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return createReachabilityMonitor(apiUrl, (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  );
}
