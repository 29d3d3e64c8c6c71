import { Pressable, StyleSheet, View } from 'react-native';

import type { PickerOptions } from '@/src/services/date-time-picker';
import { colors, tones } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { Icon } from './icon';
import { Text } from './text';
import { useDateTimePicker } from './use-date-time-picker';

export interface PickerFieldProps {
  label: string;
  /** Shown after the label in a lighter style. */
  labelDetail?: string;
  /** Marks the border. The caller shows the message, because one message often concerns a pair of fields. */
  isInvalid?: boolean;
  onChange(value: string): void;
}

interface PickerFieldContent {
  options: PickerOptions;
  text: string;
  isPlaceholder?: boolean;
}

/** The labelled button inside `TimeField` and `DateField`. It fills its share of a row. */
export function PickerField(props: PickerFieldProps & PickerFieldContent) {
  const { label, labelDetail, isInvalid, onChange, options, text, isPlaceholder } = props;
  const { openPicker, pickerSheet } = useDateTimePicker(label, options, onChange);

  return (
    <View style={styles.field}>
      <View aria-hidden style={styles.labels}>
        <Text variant="label">{label}</Text>
        {!!labelDetail && (
          <Text variant="pill" color={colors.brandText}>
            {labelDetail}
          </Text>
        )}
      </View>
      <Pressable
        role="button"
        aria-label={[label, text, labelDetail].filter(Boolean).join(', ')}
        onPress={openPicker}
        style={({ pressed }) => [styles.box, isInvalid && styles.invalid, pressed && interactionStyles.pressed]}
      >
        <Icon name={options.mode === 'time' ? 'time-outline' : 'calendar-outline'} size={18} color={colors.tertiary} />
        <Text variant="input" color={isPlaceholder ? colors.placeholder : undefined} style={styles.text}>
          {text}
        </Text>
      </Pressable>
      {pickerSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 0, gap: spacing.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderCurve: 'continuous',
    backgroundColor: colors.page,
  },
  invalid: { borderColor: tones.error.foreground },
  text: { flexShrink: 1 },
});
