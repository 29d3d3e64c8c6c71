import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { QrScannerViewProps } from '@/src/services/types';

import { STORAGE_KEYS } from './storage-keys';
import { subscribeToWindowEvent } from './window-events';

const DIM_SCENE_COLORS = ['#4A3C33', '#17110D'] as const;
const LIT_SCENE_COLORS = ['#A08C7A', '#4A3C33'] as const;

/** A viewfinder that scans pasted text and `dev:scan` events. It has no input, because the app's frame covers it. */
export function QrScannerView({ isTorchOn, onScan, onError, style }: QrScannerViewProps) {
  useEffect(() => subscribeToWindowEvent('dev:scan', onScan), [onScan]);

  useEffect(() => {
    function scanPastedText({ target, clipboardData }: ClipboardEvent) {
      if (clipboardData && !(target instanceof HTMLInputElement)) onScan(clipboardData.getData('text'));
    }
    document.addEventListener('paste', scanPastedText);
    return () => document.removeEventListener('paste', scanPastedText);
  }, [onScan]);

  useEffect(() => {
    if (localStorage.getItem(STORAGE_KEYS.cameraState) === 'unavailable') onError();
  }, [onError]);

  return (
    <LinearGradient
      testID="viewfinder"
      colors={isTorchOn ? LIT_SCENE_COLORS : DIM_SCENE_COLORS}
      style={[styles.scene, style]}
    >
      {__DEV__ && <Text style={styles.hint}>Preview camera: paste the QR payload from the simulator</Text>}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  scene: { alignItems: 'center', justifyContent: 'center' },
  hint: { maxWidth: 150, color: '#FFFFFF', fontSize: 13, textAlign: 'center' },
});
