import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RoundButton } from '@/src/components/round-button';
import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

/** A code counts as a new scan once it has been out of view for this long. */
const RESCAN_DELAY_MS = 2000;
const FRAME_SIZE = 176;
const CORNER_ROTATIONS = ['0deg', '90deg', '180deg', '270deg'];

interface ViewfinderProps {
  isBusy?: boolean;
  /** A code that was just handled. It counts as already in view when the camera starts. */
  previousPayload?: string;
  /** Called once each time a code is presented, however many camera frames contain it. */
  onScan: (payload: string) => void;
  onError: () => void;
  onClose?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Viewfinder({ isBusy, previousPayload, onScan, onError, onClose, style }: ViewfinderProps) {
  const { t } = useTranslation();
  const CameraView = useServices().qrScanner.View;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const lastSeenTimes = useRef(new Map<string, number>());

  useEffect(() => {
    if (previousPayload) lastSeenTimes.current.set(previousPayload, Date.now());
  }, [previousPayload]);

  function handleScan(payload: string): void {
    const isRepeat = Date.now() - (lastSeenTimes.current.get(payload) ?? 0) < RESCAN_DELAY_MS;
    if (isBusy && !isRepeat) return;
    lastSeenTimes.current.set(payload, Date.now());
    if (!isRepeat) onScan(payload);
  }

  return (
    <View style={[styles.viewfinder, style]}>
      <CameraView isTorchOn={isTorchOn} onScan={handleScan} onError={onError} style={StyleSheet.absoluteFill} />
      <View style={styles.frame}>
        {CORNER_ROTATIONS.map((rotate) => (
          <View key={rotate} style={[StyleSheet.absoluteFill, { transform: [{ rotate }] }]}>
            <View style={styles.corner} />
          </View>
        ))}
        {isBusy && <ActivityIndicator size="large" color={colors.onBrand} />}
      </View>
      <View style={styles.controls}>
        <RoundButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          variant={isTorchOn ? 'brand' : 'plain'}
          label={t(isTorchOn ? 'pickup.torchOff' : 'pickup.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        {onClose && <RoundButton icon="close" label={t('pickup.closeScanner')} onPress={onClose} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    height: 280,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.ticket,
    backgroundColor: colors.camera,
  },
  frame: { width: FRAME_SIZE, height: FRAME_SIZE, justifyContent: 'center', pointerEvents: 'none' },
  corner: {
    width: 36,
    height: 36,
    borderTopWidth: 4,
    borderStartWidth: 4,
    borderTopStartRadius: radii.card,
    borderColor: colors.onBrand,
  },
  controls: {
    position: 'absolute',
    top: 0,
    width: '100%',
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
