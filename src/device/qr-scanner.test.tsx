import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, type PermissionResponse } from 'expo-camera';

import type { QrScannerViewProps } from '@/src/services/types';

import { qrScanner } from './qr-scanner';

jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
  CameraView: 'CameraView',
}));

function renderCamera(props: Partial<QrScannerViewProps>) {
  render(<qrScanner.View isTorchOn={false} onScan={jest.fn()} onError={jest.fn()} {...props} />);
  return screen.root;
}

test.each([
  { granted: true, canAskAgain: true, expected: 'granted' },
  { granted: false, canAskAgain: true, expected: 'undetermined' },
  { granted: false, canAskAgain: false, expected: 'denied' },
])('reports $expected for granted $granted and canAskAgain $canAskAgain', async ({ expected, ...response }) => {
  jest.mocked(Camera.getCameraPermissionsAsync).mockResolvedValue(response as PermissionResponse);

  expect(await qrScanner.getPermission()).toBe(expected);
});

test('returns the answer to the system prompt', async () => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted: true } as PermissionResponse);

  expect(await qrScanner.requestPermission()).toBe('granted');
});

test('scans QR codes only', () => {
  expect(renderCamera({})).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
});

test('passes the text of a scanned code to onScan', () => {
  const onScan = jest.fn();

  fireEvent(renderCamera({ onScan }), 'barcodeScanned', { type: 'qr', data: '{"orderId":"1"}' });

  expect(onScan).toHaveBeenCalledWith('{"orderId":"1"}');
});

test('calls onError when the camera cannot start', () => {
  const onError = jest.fn();

  fireEvent(renderCamera({ onError }), 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('turns the torch on', () => {
  expect(renderCamera({ isTorchOn: true })).toHaveProp('enableTorch', true);
});
