import { Pressable, StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress(): void;
  isMultiSelect?: boolean;
  icon?: IconName;
  disabled?: boolean;
}

export function Chip({ label, isSelected, onPress, isMultiSelect, icon, disabled }: ChipProps) {
  const contentColor = isSelected ? colors.onBrand : colors.secondary;
  const leadingIcon = isMultiSelect && isSelected ? 'checkmark' : icon;
  return (
    <Pressable
      role={isMultiSelect ? 'checkbox' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        pressed && interactionStyles.pressed,
        disabled && interactionStyles.disabled,
      ]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={15} color={contentColor} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, maxWidth: '100%', paddingVertical: 3.5 },
  chip: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.ticket,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.page,
  },
  selected: { borderColor: colors.heading, backgroundColor: colors.heading },
  label: { flexShrink: 1 },
});
