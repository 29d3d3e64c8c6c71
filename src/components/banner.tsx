import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { tones, type Tone } from '@/src/theme/colors';
import { radii, spacing } from '@/src/theme/spacing';

import { Icon, type IconName } from './icon';
import { PillButton } from './pill-button';
import { Text } from './text';
import { TONE_ICONS } from './tone-icons';
import { useAnnouncement } from './use-announcement';

export interface BannerContent {
  tone: Tone;
  title: string;
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

interface BannerProps extends BannerContent {
  style?: StyleProp<ViewStyle>;
}

export function Banner({ tone, title, detail, icon = TONE_ICONS[tone], action, style }: BannerProps) {
  const { background, border, foreground, text } = tones[tone];
  useAnnouncement(detail ? `${title}\n${detail}` : title);

  return (
    <View style={[styles.banner, { backgroundColor: background, borderColor: border }, style]}>
      <View accessible role="alert" style={styles.message}>
        <Icon name={icon} size={21} color={foreground} />
        <View style={styles.texts}>
          <Text variant="button" color={foreground}>
            {title}
          </Text>
          {!!detail && (
            <Text variant="caption" color={text}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && <PillButton label={action.label} onPress={action.onPress} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The action wraps below the message when both do not fit in one row.
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    borderCurve: 'continuous',
    borderWidth: 1,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 215, flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  texts: { flex: 1 },
});
