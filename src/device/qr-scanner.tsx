import { Camera, CameraView, type BarcodeSettings, type PermissionResponse } from 'expo-camera';

import type { PermissionStatus, QrScanner, QrScannerViewProps } from '@/src/services/types';

const BARCODE_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

/** Android prompts again after a first refusal, so only `canAskAgain` tells whether the settings are needed. */
function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function QrScannerView({ isTorchOn, onScan, onError, style }: QrScannerViewProps) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={style}
    />
  );
}

export const qrScanner: QrScanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  View: QrScannerView,
};
