import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { timings } from '@/src/theme/motion';
import { radii } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';

const ICON_SIZE_RATIO = 0.42;

interface RemoteImageProps {
  uri: string | null;
  size: number;
  /** Makes the image a rectangle whose height is `size`. */
  width?: number;
  radius?: number;
  /** Shown when `uri` is null or fails to load. */
  fallbackIcon?: IconName;
  /** Replaces `fallbackIcon`. */
  fallback?: ReactNode;
  backgroundColor?: string;
}

/** Decorative: the text next to the image names its subject. */
export function RemoteImage({
  uri,
  size,
  width = size,
  radius = radii.control,
  fallbackIcon = 'image-outline',
  fallback = <Icon name={fallbackIcon} size={Math.round(size * ICON_SIZE_RATIO)} color={colors.brandText} />,
  backgroundColor = colors.cream,
}: RemoteImageProps) {
  // A boolean would outlive its `uri` in a recycled list row.
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden style={[styles.frame, { width, height: size, borderRadius: radius, backgroundColor }]}>
      {uri && uri !== failedUri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          transition={timings.crossfade.duration}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        fallback
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
});
