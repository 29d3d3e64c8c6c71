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

interface TabBarItemProps {
  label: string;
  icons: TabIcons;
  badgeCount: number;
  isSelected: boolean;
  onPress(): void;
}

export function TabBarItem({ label, icons, badgeCount, isSelected, onPress }: TabBarItemProps) {
  const { t } = useTranslation();
  const color = isSelected ? colors.brandDark : colors.tertiary;
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? t('components.labelWithCount', { label, total: badgeCount }) : label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.item, pressed && interactionStyles.pressed]}
    >
      <View style={[styles.indicator, isSelected && styles.selected]}>
        <Icon name={isSelected ? icons.filled : icons.outline} size={22} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badgeRing}>
            <CountBadge count={badgeCount} />
          </View>
        )}
      </View>
      <Text
        variant="pill"
        color={color}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  indicator: { width: 58, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
  selected: { backgroundColor: colors.deepCream },
  badgeRing: {
    position: 'absolute',
    top: -6,
    start: 34,
    padding: 2,
    borderRadius: radii.full,
    backgroundColor: colors.page,
  },
});
