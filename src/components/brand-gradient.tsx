import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useServices } from '@/src/services/services-context';
import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/spacing';

interface BrandGradientProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** A photo that shows faintly through the gradient. */
  bannerUrl?: string | null;
  /** Adds a highlight in the top end corner. */
  isActive?: boolean;
}

function CornerHighlight() {
  const { isRtl } = useServices().layoutDirection;
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <RadialGradient id={gradientId} cx={isRtl ? '0%' : '100%'} cy="0%" r="70%">
          <Stop offset={0} stopColor={colors.brandHighlight} stopOpacity={0.35} />
          <Stop offset={1} stopColor={colors.brandHighlight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function BrandGradient({ children, style, bannerUrl, isActive }: BrandGradientProps) {
  return (
    <View style={[styles.container, style]}>
      <View aria-hidden style={styles.background}>
        <LinearGradient
          colors={[colors.brandDark, colors.brand]}
          locations={[0, 0.75]}
          style={StyleSheet.absoluteFill}
        />
        {!!bannerUrl && <Image source={{ uri: bannerUrl }} style={styles.banner} />}
        {isActive && <CornerHighlight />}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    overflow: 'hidden',
    borderBottomStartRadius: radii.sheet,
    borderBottomEndRadius: radii.sheet,
    borderCurve: 'continuous',
    backgroundColor: colors.brand,
  },
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  banner: { ...StyleSheet.absoluteFill, opacity: 0.1 },
});
