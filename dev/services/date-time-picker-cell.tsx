import { Pressable, StyleSheet, View, type DimensionValue } from 'react-native';

import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes } from '@/src/theme/spacing';

interface PickerCellProps {
  text: string;
  /** The accessible name, which is the same in both languages. */
  label: string;
  width: DimensionValue;
  isSelected: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function PickerCell({ text, label, width, isSelected, disabled, onPress }: PickerCellProps) {
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.target, { width }, disabled && interactionStyles.disabled]}
    >
      <View style={[styles.circle, isSelected && styles.selected]}>
        <Text variant="rowTitle" align="center" color={isSelected ? colors.onBrand : colors.heading}>
          {text}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: { width: 40, height: 40, justifyContent: 'center', borderRadius: radii.full },
  selected: { backgroundColor: colors.heading },
});
