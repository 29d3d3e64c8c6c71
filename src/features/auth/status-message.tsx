import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration, type IllustrationName } from '@/src/components/illustrations/illustration';
import { Text } from '@/src/components/text';
import { useAnnouncement } from '@/src/components/use-announcement';
import { colors } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

interface StatusMessageProps extends PropsWithChildren {
  illustration: IllustrationName;
  title: string;
  detail: string;
  email?: string;
}

/** Fills an account screen with a centred message, and places `children` at the bottom as its actions. */
export function StatusMessage({ illustration, title, detail, email, children }: StatusMessageProps) {
  useAnnouncement(title);
  return (
    <>
      <View style={styles.message}>
        <Illustration name={illustration} />
        <Text variant="screenTitle" role="heading" align="center">
          {title}
        </Text>
        <Text color={colors.secondary} align="center">
          {detail}
        </Text>
        {!!email && (
          <View style={styles.email}>
            <Text variant="rowTitle" align="center" isLtr selectable>
              {email}
            </Text>
          </View>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  email: {
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.note,
    borderCurve: 'continuous',
    backgroundColor: colors.cream,
  },
  actions: { gap: spacing.md },
});
