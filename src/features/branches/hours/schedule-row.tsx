import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FieldError } from '@/src/components/field-error';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { colors } from '@/src/theme/colors';
import { interactionStyles } from '@/src/theme/motion';
import { spacing } from '@/src/theme/spacing';

interface ScheduleRowProps {
  title: string;
  summaryLines: string[];
  /** Shown while collapsed. The expanded fields show their own errors. */
  error?: string;
  isExpanded: boolean;
  onPress(): void;
  trailing?: ReactNode;
  children: ReactNode;
}

/** A day or a period: a summary that expands into its fields. */
export function ScheduleRow({ title, summaryLines, error, isExpanded, onPress, trailing, children }: ScheduleRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.header}>
        <Pressable
          role="button"
          aria-label={[title, ...summaryLines].join(', ')}
          aria-expanded={isExpanded}
          onPress={() => onPress()}
          style={({ pressed }) => [styles.summary, pressed && interactionStyles.pressed]}
        >
          <View style={styles.texts}>
            <Text variant="rowTitle">{title}</Text>
            {summaryLines.map((line, index) => (
              <Text key={index} variant="detail">
                {line}
              </Text>
            ))}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color={colors.tertiary} />
        </Pressable>
        {trailing}
      </View>
      {isExpanded && <View style={styles.body}>{children}</View>}
      {!isExpanded && !!error && (
        <View style={styles.body}>
          <FieldError message={error} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: 1, borderTopColor: colors.separator },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingVertical: 6,
  },
  texts: { flex: 1 },
  body: { gap: spacing.sm, paddingBottom: spacing.sm },
});
