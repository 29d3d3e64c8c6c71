import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Chip } from '@/src/components/chip';
import { ChipGroup } from '@/src/components/chip-group';
import { IconTile } from '@/src/components/icon-tile';
import { Text } from '@/src/components/text';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, spacing } from '@/src/theme/spacing';

import { BRANCH_SECTIONS, openSection, type useBranchSection } from './use-branch-section';

/** A list beside the form in a wide window, and chips above it otherwise. */
export function SectionPicker({ section, invalidSections }: ReturnType<typeof useBranchSection>) {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const options = BRANCH_SECTIONS.map((option) => ({
    label: t(`branches.sections.${option.name}`),
    icon: invalidSections.includes(option) ? 'alert-circle' : option.icon,
    isSelected: option === section,
    onPress: () => openSection(option),
  }));

  if (!isWide) {
    return (
      <ChipGroup isScrollable>
        {options.map((option) => (
          <Chip key={option.label} {...option} />
        ))}
      </ChipGroup>
    );
  }
  return (
    <View role="radiogroup" style={styles.list}>
      {options.map(({ label, icon, isSelected, onPress }) => (
        <Pressable
          key={label}
          role="radio"
          aria-label={label}
          aria-checked={isSelected}
          onPress={onPress}
          style={({ pressed }) => [styles.option, isSelected && styles.selected, pressed && interactionStyles.pressed]}
        >
          <IconTile icon={icon} />
          <Text variant="rowTitle" color={isSelected ? colors.brandDarkest : undefined} style={styles.label}>
            {label}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { width: 240, gap: spacing.xs },
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10, borderRadius: radii.tile },
  selected: { backgroundColor: colors.deepCream },
  label: { flex: 1 },
});
