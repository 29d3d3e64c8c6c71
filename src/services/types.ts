import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Coordinates } from '@/src/lib/coordinates';

import type { DateTimePicker } from './date-time-picker';
import type { DocumentPicker, FileSharer } from './files';

export type Unsubscribe = () => void;

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Reports identify a user by id only, never by e-mail address or order data. */
export interface CrashReporter {
  setUserId(userId: string | null): void;
  recordError(error: Error): void;
}

export interface NetworkMonitor {
  /** `isOnline` is false without a network and when the API is unreachable. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
  /** Probes the API now, and notifies the listeners of a changed result. */
  checkReachability(): void;
}

export interface LayoutDirection {
  /** Constant until the app reloads. */
  isRtl: boolean;
  /** The `textAlign` values that mean start and end in the current direction. */
  textAlign: { start: 'left' | 'right'; end: 'left' | 'right' };
  /** Persists the direction and reloads the app, at most once, when it differs from `isRtl`. */
  applyDirection(isRtl: boolean): Promise<void>;
}

/** `undetermined` can be requested; `denied` can only be changed in the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface QrScannerViewProps {
  isTorchOn: boolean;
  /** Called for every camera frame that contains a QR code. */
  onScan(payload: string): void;
  /** Called when the camera cannot start. */
  onError(): void;
  style?: StyleProp<ViewStyle>;
}

export interface QrScanner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  View: ComponentType<QrScannerViewProps>;
}

export type ImagePickResult = { status: 'picked'; file: Blob } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
  /** Opens the photo library. `file` is a JPEG within the upload limits. Rejects when the photo cannot be read. */
  pickImage(): Promise<ImagePickResult>;
}

export interface MapPickerHandle {
  centerOn(coordinates: Coordinates): void;
}

export interface MapPickerViewProps {
  /** The map starts on the pin, or on Doha when it is null. */
  pin: Coordinates | null;
  /** Called for a tap on the map and for a drag of the pin. Without it the map is read-only. */
  onPinChange?(pin: Coordinates): void;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<MapPickerHandle>;
}

export interface MapPicker {
  View: ComponentType<MapPickerViewProps>;
}

export type LocationResult = { status: 'located'; coordinates: Coordinates } | { status: 'denied' };

export interface LocationService {
  /** Asks for the foreground permission and reads one position. Rejects when the device cannot determine it. */
  requestPosition(): Promise<LocationResult>;
}

export interface SystemUi {
  openSettings(): Promise<void>;
  /** Locks phones to portrait and tablets to landscape. */
  lockOrientation(): Promise<void>;
}

export interface AlarmSound {
  /** Plays the sound once from its start, also in silent mode. */
  play(): void;
  stop(): void;
}

/** Keeps the screen on while the app is in the foreground. */
export interface WakeLock {
  acquire(): Promise<void>;
  release(): Promise<void>;
}

export interface PrintDocument {
  /** The file name of a shared PDF, without its extension. */
  name: string;
  html: string;
  widthMm: number;
  heightMm: number;
}

/** Each function opens a system dialog, and also resolves when the user cancels it. */
export interface Printer {
  print(document: PrintDocument): Promise<void>;
  sharePdf(document: PrintDocument): Promise<void>;
}

export interface PushMessage {
  type: 'order.created' | 'order.updated';
  orderId: string;
}

export interface PushService {
  /** Resolves to the device token. */
  register(): Promise<string>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  unregister(): Promise<void>;
}

/** Everything that an entry point supplies to the app. */
export interface Services {
  /** Origin of the API, without a trailing slash. */
  apiUrl: string;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  networkMonitor: NetworkMonitor;
  layoutDirection: LayoutDirection;
  qrScanner: QrScanner;
  imagePicker: ImagePicker;
  dateTimePicker: DateTimePicker;
  mapPicker: MapPicker;
  location: LocationService;
  systemUi: SystemUi;
  alarmSound: AlarmSound;
  wakeLock: WakeLock;
  printer: Printer;
  documentPicker: DocumentPicker;
  fileSharer: FileSharer;
  /** Null while no push provider is configured. */
  push: PushService | null;
}
