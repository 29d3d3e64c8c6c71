import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/src/components/field-error';
import { spacing } from '@/src/theme/spacing';

/** The two ends of a range side by side, above the error that concerns them both. */
export function FieldPair({ error, children }: { error?: string; children: ReactNode }) {
  return (
    <View style={styles.pair}>
      <View style={styles.fields}>{children}</View>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { gap: spacing.xs },
  fields: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
});
