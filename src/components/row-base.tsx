import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type Role } from 'react-native';

import { colors, tones, type Tone } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { sizes, spacing } from '@/src/theme/spacing';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Text } from './text';

export interface RowContentProps {
  title: string;
  detail?: string;
  icon?: IconName;
  isIconDirectional?: boolean;
  tone?: Tone;
  disabled?: boolean;
}

interface RowBaseProps extends RowContentProps {
  /** Applies only together with `onPress`. */
  role: Role;
  isChecked?: boolean;
  onPress?(): void;
  /** Rendered at the end of the row. */
  children?: ReactNode;
}

/** The layout and behaviour that `Row`, `ChoiceRow` and `SwitchRow` share. */
export function RowBase({
  title,
  detail,
  icon,
  isIconDirectional,
  tone,
  disabled,
  role,
  isChecked,
  onPress,
  children,
}: RowBaseProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} isDirectional={isIconDirectional} />}
      <View style={styles.titles}>
        <Text variant="rowTitle" color={tone === 'error' ? tones.error.foreground : undefined}>
          {title}
        </Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
      </View>
      {children}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed, disabled && interactionStyles.disabled]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
    paddingHorizontal: sizes.cardPadding,
  },
  pressed: { backgroundColor: colors.cream },
  titles: { flex: 1, gap: 2 },
});
