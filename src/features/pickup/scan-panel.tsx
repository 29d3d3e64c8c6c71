import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { IconTile } from '@/src/components/icon-tile';
import { showToast } from '@/src/components/show-toast';
import { Text } from '@/src/components/text';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { useCameraPermission } from './use-camera-permission';
import { Viewfinder } from './viewfinder';

interface ScanPanelProps {
  isBusy: boolean;
  onScan: (payload: string) => void;
}

/** The Scan QR button, the camera that it opens, or the way to the settings when the camera is denied. */
export function ScanPanel({ isBusy, onScan }: ScanPanelProps) {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const isOnline = useIsOnline();
  const { status, requestPermission } = useCameraPermission();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  async function openCamera(): Promise<void> {
    Keyboard.dismiss();
    setIsCameraOpen((await requestPermission()) === 'granted');
  }

  function handleCameraError(): void {
    setIsCameraOpen(false);
    showToast({ tone: 'error', title: t('pickup.cameraFailed') });
  }

  if (status === 'denied') {
    return (
      <Banner
        tone="info"
        icon="camera-outline"
        title={t('pickup.cameraDenied.title')}
        detail={t('pickup.cameraDenied.detail')}
        action={{ label: t('common.openSettings'), onPress: () => void systemUi.openSettings() }}
      />
    );
  }

  if (isCameraOpen && isOnline) {
    return (
      <View style={styles.camera}>
        <Viewfinder
          isBusy={isBusy}
          onScan={onScan}
          onError={handleCameraError}
          onClose={() => setIsCameraOpen(false)}
        />
        <Text variant="caption" align="center">
          {t('pickup.scanHint')}
        </Text>
      </View>
    );
  }

  return (
    <View style={styles.prompt}>
      <View style={styles.promptText}>
        <IconTile icon="qr-code-outline" size="large" />
        <Text variant="rowTitle" style={styles.promptLabel}>
          {t('pickup.scanPrompt')}
        </Text>
      </View>
      <Button icon="scan-outline" label={t('pickup.scan')} disabled={!isOnline} onPress={() => void openCamera()} />
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { gap: spacing.sm },
  prompt: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.ticket,
    borderWidth: 1,
    borderColor: colors.cardBorder,
  },
  promptText: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  promptLabel: { flex: 1 },
});
