import type { PermissionStatus, QrScanner } from '@/src/services/types';

import { QrScannerView } from './qr-scanner-view';
import { STORAGE_KEYS } from './storage-keys';

async function getPermission(): Promise<PermissionStatus> {
  const cameraState = localStorage.getItem(STORAGE_KEYS.cameraState);
  if (cameraState === null || cameraState === 'undetermined' || cameraState === 'dismissed') return 'undetermined';
  return cameraState === 'denied' ? 'denied' : 'granted';
}

/** Behaves as a user who allows the camera at the system prompt, which appears only while undetermined. */
async function requestPermission(): Promise<PermissionStatus> {
  if (localStorage.getItem(STORAGE_KEYS.cameraState) === 'dismissed') return 'undetermined';
  if ((await getPermission()) === 'undetermined') localStorage.setItem(STORAGE_KEYS.cameraState, 'granted');
  return getPermission();
}

export const qrScanner: QrScanner = { getPermission, requestPermission, View: QrScannerView };
