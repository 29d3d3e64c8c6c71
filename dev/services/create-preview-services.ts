import type { Services } from '@/src/services/types';

import { createAlarmSound } from './alarm-sound';
import { crashReporter } from './crash-reporter';
import { dateTimePicker } from './date-time-picker';
import { documentPicker } from './document-picker';
import { fileSharer } from './file-sharer';
import { imagePicker } from './image-picker';
import { layoutDirection } from './layout-direction';
import { locationService } from './location-service';
import { mapPicker } from './map-picker';
import { createNetworkMonitor } from './network-monitor';
import { printer } from './printer';
import { createPushService } from './push-service';
import { qrScanner } from './qr-scanner';
import { STORAGE_KEYS } from './storage-keys';
import { systemUi } from './system-ui';
import { tokenStore } from './token-store';
import { wakeLock } from './wake-lock';

export function createPreviewServices(): Services {
  // Browser tests supply the address at run time, because an export caches inlined environment variables.
  const apiUrl = localStorage.getItem(STORAGE_KEYS.apiUrl) ?? process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set; start the preview with npm run dev');
  return {
    apiUrl,
    tokenStore,
    crashReporter,
    networkMonitor: createNetworkMonitor(apiUrl),
    layoutDirection,
    qrScanner,
    imagePicker,
    dateTimePicker,
    mapPicker,
    location: locationService,
    systemUi,
    alarmSound: createAlarmSound(),
    wakeLock,
    printer,
    documentPicker,
    fileSharer,
    push: createPushService(),
  };
}
