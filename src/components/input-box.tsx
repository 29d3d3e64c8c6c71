import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { useServices } from '@/src/services/services-context';
import { colors, tones } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';
import { getFontStyle, getUnclippedLineHeight, MAX_FONT_SCALE } from '@/src/theme/typography';

import { Icon, type IconName } from './icon';
import { detectScript, getBaseDirection } from './text-direction';

export interface InputProps extends TextInputProps {
  icon?: IconName;
  /** For codes, phone numbers, e-mail addresses and prices. */
  isLtr?: boolean;
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends InputProps {
  isInvalid?: boolean;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** The bordered input inside `TextField` and `SearchField`. */
export function InputBox({ icon, isLtr, isInvalid, trailing, boxStyle, style, ...props }: InputBoxProps) {
  const { isRtl } = useServices().layoutDirection;
  const [isFocused, setIsFocused] = useState(false);
  const visibleText = props.value || props.placeholder || '';
  const script = detectScript(visibleText);
  const { fontFamily, fontSize, color } = getFontStyle('input', script);
  // On iOS, `lineHeight` displaces the text of a single-line input.
  const lineHeight = script === 'arabic' && Platform.OS !== 'ios' ? getUnclippedLineHeight(fontSize) : undefined;
  const writingDirection = isLtr ? 'ltr' : getBaseDirection(visibleText, isRtl ? 'rtl' : 'ltr');
  // Unlike Text, TextInput does not swap `left` and `right` in a right-to-left layout.
  const textAlign = isRtl ? 'right' : 'left';

  return (
    <View
      style={[
        styles.box,
        boxStyle,
        props.editable === false && styles.readOnly,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={19} color={isFocused ? colors.brandText : colors.tertiary} />
        </View>
      )}
      <TextInput
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.brand}
        selectionColor={colors.brandLight}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...props}
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { fontFamily, fontSize, lineHeight, color, textAlign, writingDirection },
          style,
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    borderCurve: 'continuous',
    backgroundColor: colors.page,
  },
  readOnly: { backgroundColor: colors.readOnlyFill },
  focused: { borderColor: colors.brand, outlineStyle: 'solid', outlineWidth: 1, outlineColor: colors.brand },
  invalid: { borderColor: tones.error.foreground, outlineColor: tones.error.foreground },
  icon: { paddingStart: sizes.cardPadding },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: 0,
    includeFontPadding: false,
    // The box draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
