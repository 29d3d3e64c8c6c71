import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Extrapolation, interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { colors } from '@/src/theme/colors';
import { shadows } from '@/src/theme/shadows';
import { sizes, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE, typography } from '@/src/theme/typography';

import { BackButton } from './back-button';
import { Text } from './text';

const COLLAPSE_RANGE = [0, 24];
const COLLAPSED_TITLE_SCALE = typography.itemTitle.fontSize / typography.screenTitle.fontSize;

export interface ScreenHeaderContent {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  action?: ReactNode;
}

interface ScreenHeaderProps extends ScreenHeaderContent {
  maxWidth: number;
  scrollOffset: SharedValue<number>;
}

/** Collapses by scale and opacity only: a change in height would move the content that is being scrolled. */
export function ScreenHeader({ title, subtitle, hasBackButton, action, maxWidth, scrollOffset }: ScreenHeaderProps) {
  const shadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), COLLAPSE_RANGE, [0, 1], Extrapolation.CLAMP),
  }));
  const titleStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(scrollOffset.get(), COLLAPSE_RANGE, [1, COLLAPSED_TITLE_SCALE], Extrapolation.CLAMP) },
    ],
  }));

  return (
    <View style={styles.header}>
      <Animated.View style={[styles.shade, shadeStyle]} />
      <View style={[styles.row, { maxWidth }]}>
        <View style={styles.side}>{hasBackButton && <BackButton />}</View>
        <View style={styles.titles}>
          <Animated.View style={titleStyle}>
            <Text
              variant="screenTitle"
              role="heading"
              align="center"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {title}
            </Text>
          </Animated.View>
          {!!subtitle && (
            <Text variant="detail" align="center" numberOfLines={2} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.side}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { zIndex: 1 },
  shade: { ...StyleSheet.absoluteFill, backgroundColor: colors.page, boxShadow: shadows.header },
  row: {
    alignSelf: 'center',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  side: { minWidth: sizes.roundButton, minHeight: sizes.roundButton, justifyContent: 'center' },
  titles: { flex: 1 },
});
