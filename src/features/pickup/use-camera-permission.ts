import { useCallback, useEffect, useState } from 'react';

import { useIsForeground } from '@/src/lib/use-is-foreground';
import { useServices } from '@/src/services/services-context';
import type { PermissionStatus } from '@/src/services/types';

export type CameraPermission = ReturnType<typeof useCameraPermission>;

/**
 * `status` is undefined until the first read. It is read again on each return to the foreground, because it can change
 * in the system settings.
 */
export function useCameraPermission() {
  const { qrScanner } = useServices();
  const isForeground = useIsForeground();
  const [status, setStatus] = useState<PermissionStatus>();

  useEffect(() => {
    if (isForeground) void qrScanner.getPermission().then(setStatus);
  }, [isForeground, qrScanner]);

  const requestPermission = useCallback(async (): Promise<PermissionStatus> => {
    const answer = await qrScanner.requestPermission();
    setStatus(answer);
    return answer;
  }, [qrScanner]);

  return { status, requestPermission };
}
