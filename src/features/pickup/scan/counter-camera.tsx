import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { EmptyState } from '@/src/components/empty-state';
import { Text } from '@/src/components/text';
import { useIsOnline } from '@/src/lib/use-is-online';
import { useServices } from '@/src/services/services-context';
import { spacing } from '@/src/theme/spacing';

import type { CameraPermission } from '../use-camera-permission';
import { Viewfinder } from '../viewfinder';

/** Leaves the previous result and the PIN button visible on a small phone. */
const VIEWFINDER_HEIGHT_RATIO = 0.45;

interface CounterCameraProps {
  permission: CameraPermission;
  previousPayload?: string;
  onScan: (payload: string) => void;
}

/** The camera, or the reason why it cannot scan. */
export function CounterCamera({ permission, previousPayload, onScan }: CounterCameraProps) {
  const { t } = useTranslation();
  const { systemUi } = useServices();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const size = { height: useWindowDimensions().height * VIEWFINDER_HEIGHT_RATIO };
  const [hasFailed, setHasFailed] = useState(false);

  if (!isOnline) {
    return <EmptyState illustration="offline" title={t('pickup.scanFirst.offline')} detail={t('pickup.offline')} />;
  }
  // Only one camera view can run at a time, and the PIN screen above this one has its own.
  if (!permission.status || !isFocused) return <View style={size} />;
  if (permission.status === 'undetermined') {
    return (
      <EmptyState
        icon="camera-outline"
        title={t('pickup.scanFirst.cameraNeeded')}
        action={{ label: t('pickup.scanFirst.allowCamera'), onPress: () => void permission.requestPermission() }}
      />
    );
  }
  if (permission.status === 'denied') {
    return (
      <EmptyState
        illustration="locked"
        title={t('pickup.cameraDenied.title')}
        detail={t('pickup.scanFirst.cameraDeniedDetail')}
        action={{ label: t('common.openSettings'), onPress: () => void systemUi.openSettings() }}
      />
    );
  }
  if (hasFailed) {
    return (
      <EmptyState
        illustration="error"
        title={t('pickup.scanFirst.cameraFailed.title')}
        detail={t('pickup.scanFirst.cameraFailed.detail')}
        action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  return (
    <View style={styles.camera}>
      <Viewfinder previousPayload={previousPayload} onScan={onScan} onError={() => setHasFailed(true)} style={size} />
      <Text variant="caption" align="center">
        {t('pickup.scanHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ camera: { gap: spacing.sm } });
