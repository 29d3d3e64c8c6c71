import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/src/theme/spacing';

import { IconButton } from './icon-button';
import { InputBox, type InputProps } from './input-box';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export interface TextFieldProps extends InputProps {
  label: string;
  /** Replaces `hint`. */
  error?: string;
  hint?: string;
  unit?: string;
  size?: 'auth' | 'form';
  isPassword?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  hint,
  unit,
  size = 'form',
  isPassword = false,
  containerStyle,
  ...props
}: TextFieldProps) {
  const { t } = useTranslation();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);
  useAnnouncement(error);

  const trailing = (
    <>
      {!!unit && (
        <Text variant="caption" style={styles.unit}>
          {unit}
        </Text>
      )}
      {isPassword && (
        <IconButton
          icon={isPasswordVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isPasswordVisible ? 'components.hidePassword' : 'components.showPassword')}
          onPress={() => setIsPasswordVisible(!isPasswordVisible)}
        />
      )}
    </>
  );

  return (
    <View style={[styles[size], containerStyle]}>
      <Text variant="label">{label}</Text>
      <InputBox
        aria-label={label}
        accessibilityHint={error ?? hint}
        secureTextEntry={isPassword && !isPasswordVisible}
        autoCapitalize={isPassword ? 'none' : undefined}
        autoCorrect={isPassword ? false : undefined}
        isInvalid={!!error}
        trailing={trailing}
        boxStyle={size === 'auth' && styles.authBox}
        {...props}
      />
      {!!error && (
        <Text variant="error" role="alert">
          {error}
        </Text>
      )}
      {!error && !!hint && <Text variant="detail">{hint}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  auth: { gap: spacing.sm },
  form: { gap: spacing.xs },
  authBox: { minHeight: 54 },
  unit: { paddingEnd: spacing.md },
});
