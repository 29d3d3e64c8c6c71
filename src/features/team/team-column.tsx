import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/text';
import { spacing } from '@/src/theme/spacing';

interface TeamColumnProps {
  /** Undefined while the segmented control names the list. */
  title: string | undefined;
  children: ReactNode;
}

export function TeamColumn({ title, children }: TeamColumnProps) {
  return (
    <View style={styles.column}>
      {!!title && (
        <Text variant="itemTitle" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  title: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.xl },
});
