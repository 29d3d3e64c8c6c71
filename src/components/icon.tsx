import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
  /** Mirrors the icon in a right-to-left layout. */
  isDirectional?: boolean;
}

/** Decorative: the control or text next to an icon carries the accessible name. */
export function Icon({ name, size = 20, color = colors.heading, isDirectional }: IconProps) {
  const { isRtl } = useServices().layoutDirection;
  return (
    <Ionicons aria-hidden name={name} size={size} color={color} style={isDirectional && isRtl && styles.mirrored} />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
