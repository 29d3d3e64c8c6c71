import { useEffect, useState } from 'react';

import { useIsForeground } from '@/src/lib/use-is-foreground';
import { useServices } from '@/src/services/services-context';
import type { PermissionStatus } from '@/src/services/types';

/** The permission is read again on each return to the foreground, because it can change in the system settings. */
export function useCameraPermission() {
  const { qrScanner } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>('undetermined');

  useEffect(() => {
    if (isForeground) void qrScanner.getPermission().then(setStatus);
  }, [isForeground, qrScanner]);

  async function requestPermission(): Promise<PermissionStatus> {
    const answer = await qrScanner.requestPermission();
    setStatus(answer);
    return answer;
  }

  return { status, requestPermission };
}
