import { StyleSheet, View } from 'react-native';

import { isolateText } from '@/src/lib/bidi';
import { tones } from '@/src/theme/colors';
import { spacing } from '@/src/theme/spacing';

import { Icon } from './icon';
import { Text } from './text';

export function CustomerNote({ note, numberOfLines }: { note: string; numberOfLines?: number }) {
  return (
    <View style={styles.tag}>
      <View style={styles.icon}>
        <Icon name="chatbox-ellipses-outline" size={14} color={tones.warning.text} />
      </View>
      <Text variant="label" color={tones.warning.text} numberOfLines={numberOfLines} style={styles.text}>
        {isolateText(note)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: 6,
    marginTop: 2,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderRadius: spacing.sm,
    backgroundColor: tones.warning.background,
  },
  icon: { paddingTop: spacing.xs },
  text: { flexShrink: 1 },
});
