import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { radii } from '@/src/theme/spacing';

import { Icon } from './icon';
import { RowBase, type RowContentProps } from './row-base';

interface ChoiceRowProps extends RowContentProps {
  isSelected: boolean;
  onPress(): void;
  trailing?: ReactNode;
  isMultiSelect?: boolean;
}

export function ChoiceRow({ isSelected, trailing, isMultiSelect, ...props }: ChoiceRowProps) {
  return (
    <RowBase {...props} role={isMultiSelect ? 'checkbox' : 'radio'} isChecked={isSelected}>
      {trailing}
      <View style={[styles.indicator, isMultiSelect && styles.square, isSelected && styles.selected]}>
        {isSelected && <Icon name="checkmark" size={16} color={colors.onBrand} />}
      </View>
    </RowBase>
  );
}

const styles = StyleSheet.create({
  indicator: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1.5,
    borderColor: colors.inputBorder,
  },
  square: { borderRadius: 7 },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
});
