import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, spacing } from '@/src/theme/spacing';
import { MAX_COMPACT_FONT_SCALE } from '@/src/theme/typography';

import { CountBadge } from './count-badge';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export interface TabIcons {
  outline: IconName;
  filled: IconName;
}

export type TabVariant = 'bar' | 'rail' | 'expandedRail';

interface TabBarItemProps {
  variant: TabVariant;
  label: string;
  icons: TabIcons;
  badgeCount: number;
  isSelected: boolean;
  onPress(): void;
}

const BAR_COLORS = { selected: colors.brandDark, unselected: colors.tertiary };
const RAIL_COLORS = { selected: colors.brandDarkest, unselected: colors.peach };

export function TabBarItem({ variant, label, icons, badgeCount, isSelected, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const isInBar = variant === 'bar';
  const isExpanded = variant === 'expandedRail';
  const color = (isInBar ? BAR_COLORS : RAIL_COLORS)[isSelected ? 'selected' : 'unselected'];
  const badge = badgeCount > 0 && (
    <View style={[styles.badgeRing, !isExpanded && styles.cornerBadge]}>
      <CountBadge count={badgeCount} />
    </View>
  );

  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('components.labelWithCount', { label, total: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles[variant],
        isSelected && !isInBar && styles.selected,
        pressed && interactionStyles.pressed,
      ]}
    >
      <View style={[!isExpanded && styles.indicator, isSelected && isInBar && styles.selected]}>
        <Icon name={isSelected ? icons.filled : icons.outline} size={22} color={color} />
        {!isExpanded && badge}
      </View>
      <Text
        variant={isExpanded ? 'link' : 'pill'}
        color={color}
        align={isExpanded ? 'start' : 'center'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={isExpanded && styles.expandedLabel}
      >
        {label}
      </Text>
      {isExpanded && badge}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  rail: { alignItems: 'center', paddingVertical: spacing.sm, borderRadius: radii.control },
  expandedRail: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  expandedLabel: { flex: 1 },
  indicator: { width: 58, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  selected: { backgroundColor: colors.deepCream },
  badgeRing: { padding: 2, borderRadius: radii.full, backgroundColor: colors.page },
  cornerBadge: { position: 'absolute', top: -6, start: 34 },
});
