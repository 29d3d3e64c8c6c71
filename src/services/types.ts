import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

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

export interface SystemUi {
  openSettings(): Promise<void>;
  /** Locks phones to portrait and tablets to landscape. */
  lockOrientation(): Promise<void>;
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
  systemUi: SystemUi;
  /** Null while no push provider is configured. */
  push: PushService | null;
}
