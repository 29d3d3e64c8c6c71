import Constants from 'expo-constants';

import type { Services } from '@/src/services/types';

import { createAlarmSound } from './alarm-sound';
import { createCrashReporter } from './crash-reporter';
import { dateTimePicker } from './date-time-picker';
import { documentPicker } from './document-picker';
import { fileSharer } from './file-sharer';
import { imagePicker } from './image-picker';
import { layoutDirection } from './layout-direction';
import { locationService } from './location-service';
import { mapPicker } from './map-picker';
import { createNetworkMonitor } from './network-monitor';
import { printer } from './printer';
import { qrScanner } from './qr-scanner';
import { systemUi } from './system-ui';
import { tokenStore } from './token-store';
import { wakeLock } from './wake-lock';

export function createDeviceServices(): Services {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
  if (typeof apiUrl !== 'string') throw new Error('extra.apiUrl is missing from the app config; set API_URL');
  const crashReporter = createCrashReporter();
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
    alarmSound: createAlarmSound(crashReporter.recordError),
    wakeLock,
    printer,
    documentPicker,
    fileSharer,
    push: null,
  };
}
