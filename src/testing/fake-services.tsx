import { View } from 'react-native';

import type { PickedDocument } from '@/src/services/files';
import type {
  ImagePickResult,
  LocationResult,
  PermissionStatus,
  PrintDocument,
  PushMessage,
  QrScannerViewProps,
  Services,
} from '@/src/services/types';

import { createFakeDateTimePicker } from './fake-date-time-picker';
import { createFakeFileSharer } from './fake-file-sharer';
import { createFakeMapPicker } from './fake-map-picker';

export const FAKE_API_URL = 'http://127.0.0.1';

export interface FakeDeviceOptions {
  token?: string | null;
  isRtl?: boolean;
  isOnline?: boolean;
  cameraPermission?: PermissionStatus;
  /** `undetermined` is a first refusal on Android, which prompts again. */
  cameraPromptAnswer?: PermissionStatus;
}

function createEmitter<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** Tests send camera events with `fireEvent(screen.getByTestId('camera'), 'scan', payload)`. */
function FakeCameraView(props: QrScannerViewProps) {
  return <View testID="camera" {...props} />;
}

/** In-memory services, with the device state behind them for a test to read and change. */
export function createFakeDevice(options: FakeDeviceOptions = {}) {
  const { token = null, isRtl = false, isOnline = true, cameraPermission = 'undetermined' } = options;
  const state = {
    token,
    cameraPermission,
    cameraPromptAnswer: options.cameraPromptAnswer ?? 'granted',
    isAlarmPlaying: false,
    isWakeLockHeld: false,
  };
  const network = createEmitter<boolean>();
  const pushMessages = createEmitter<PushMessage>();

  const services = {
    apiUrl: FAKE_API_URL,
    tokenStore: {
      getToken: () => Promise.resolve(state.token),
      setToken: (newToken) => Promise.resolve(void (state.token = newToken)),
      deleteToken: () => Promise.resolve(void (state.token = null)),
    },
    crashReporter: { setUserId: jest.fn(), recordError: jest.fn() },
    networkMonitor: {
      subscribe: (listener) => {
        listener(isOnline);
        return network.subscribe(listener);
      },
      checkReachability: jest.fn(),
    },
    layoutDirection: {
      isRtl,
      textAlign: { start: 'left', end: 'right' },
      applyDirection: jest.fn(() => Promise.resolve()),
    },
    qrScanner: {
      getPermission: () => Promise.resolve(state.cameraPermission),
      requestPermission: () => {
        if (state.cameraPermission === 'undetermined') state.cameraPermission = state.cameraPromptAnswer;
        return Promise.resolve(state.cameraPermission);
      },
      View: FakeCameraView,
    },
    imagePicker: {
      pickImage: jest.fn((): Promise<ImagePickResult> =>
        Promise.resolve({ status: 'picked', file: new Blob(['jpeg'], { type: 'image/jpeg' }) }),
      ),
    },
    dateTimePicker: createFakeDateTimePicker(),
    mapPicker: createFakeMapPicker(),
    location: {
      requestPosition: jest.fn((): Promise<LocationResult> =>
        Promise.resolve({ status: 'located', coordinates: { lat: 25.3225, lng: 51.5268 } }),
      ),
    },
    systemUi: { openSettings: jest.fn(() => Promise.resolve()), lockOrientation: () => Promise.resolve() },
    alarmSound: {
      play: jest.fn(() => void (state.isAlarmPlaying = true)),
      stop: () => void (state.isAlarmPlaying = false),
    },
    wakeLock: {
      acquire: () => Promise.resolve(void (state.isWakeLockHeld = true)),
      release: () => Promise.resolve(void (state.isWakeLockHeld = false)),
    },
    printer: {
      print: jest.fn((_document: PrintDocument) => Promise.resolve()),
      sharePdf: jest.fn((_document: PrintDocument) => Promise.resolve()),
    },
    documentPicker: {
      pickDocument: jest.fn((): Promise<PickedDocument | null> =>
        Promise.resolve({ name: 'menu.csv', file: new Blob(['name_en,price'], { type: 'text/csv' }) }),
      ),
    },
    fileSharer: createFakeFileSharer(),
    push: {
      register: jest.fn(() => Promise.resolve('push-token')),
      onMessage: pushMessages.subscribe,
      unregister: jest.fn(() => Promise.resolve()),
    },
  } satisfies Services;

  return { services, state, setOnline: network.emit, sendPushMessage: pushMessages.emit };
}
