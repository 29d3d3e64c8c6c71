import { StyleSheet, View } from 'react-native';

import { tones, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TONE_ICONS } from './tone-icons';

interface NoteProps {
  text: string;
  icon?: IconName;
  tone?: Tone;
}

export function Note({ text, tone = 'brand', icon = TONE_ICONS[tone] }: NoteProps) {
  return (
    <View style={[styles.note, { backgroundColor: tones[tone].background }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={17} color={tones[tone].foreground} />
      </View>
      <Text variant="caption" color={tones[tone].text} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
    borderRadius: radii.note,
    borderCurve: 'continuous',
  },
  icon: { paddingTop: 2 },
  text: { flex: 1 },
});
