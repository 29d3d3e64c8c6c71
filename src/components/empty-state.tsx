import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/src/theme/spacing';

import type { IconName } from './icon';
import { IconTile } from './icon-tile';
import { Illustration, type IllustrationName } from './illustrations/illustration';
import { PillButton } from './pill-button';
import { Text } from './text';

interface EmptyStateProps {
  illustration?: IllustrationName;
  /** Shown when there is no `illustration`. */
  icon?: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ illustration, icon, title, detail, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      {illustration ? <Illustration name={illustration} /> : icon && <IconTile icon={icon} size="large" />}
      <View style={styles.texts}>
        <Text variant="itemTitle" role="heading" align="center">
          {title}
        </Text>
        {!!detail && (
          <Text variant="caption" align="center">
            {detail}
          </Text>
        )}
      </View>
      {action && <PillButton label={action.label} onPress={action.onPress} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: sizes.authMaxWidth,
    gap: spacing.md,
    padding: spacing.xxl,
  },
  texts: { alignSelf: 'stretch', gap: spacing.xs },
});
