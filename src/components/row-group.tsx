import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { Text } from './text';

interface RowGroupProps {
  label?: string;
  children: ReactNode;
}

export function RowGroup({ label, children }: RowGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {!!label && (
        <Text variant="label" color={colors.tertiary} role="heading" style={styles.label}>
          {label}
        </Text>
      )}
      <View style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  label: { paddingHorizontal: spacing.xs },
  card: {
    overflow: 'hidden',
    borderRadius: radii.group,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.page,
  },
  separated: { borderTopWidth: 1, borderTopColor: colors.separator },
});
