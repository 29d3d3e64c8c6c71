import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/src/lib/use-is-online';
import { muteAlarm, unmuteAlarm, useAlarmMode } from '@/src/stores/alarm-store';
import { usePreferencesStore } from '@/src/stores/preferences-store';
import { tones } from '@/src/theme/colors';
import { radii, sizes, spacing } from '@/src/theme/spacing';

import { Icon } from './icon';
import { PillButton } from './pill-button';
import { Text } from './text';

function enableNotifications(): void {
  usePreferencesStore.setState({ areNotificationsEnabled: true });
}

const MODE_CONTENT = {
  ringing: { tone: 'brand', icon: 'notifications', action: 'muteForMinute', onPress: muteAlarm },
  muted: { tone: 'neutral', icon: 'volume-mute-outline', action: 'unmute', onPress: unmuteAlarm },
  disabled: { tone: 'warning', icon: 'notifications-off-outline', action: 'enable', onPress: enableNotifications },
} as const;

/** Says why the alarm is or is not audible, beside the action that changes it. */
export function AlarmStatus() {
  const { t } = useTranslation();
  const mode = useAlarmMode();
  const isOnline = useIsOnline();
  if (mode === 'idle') return null;

  const { tone, icon, action, onPress } = MODE_CONTENT[mode];
  return (
    <View style={[styles.status, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={18} color={tones[tone].foreground} />
      <Text variant="label" color={tones[tone].text} style={styles.text}>
        {t(mode === 'muted' && !isOnline ? 'alarm.mutedOffline' : `alarm.${mode}`)}
      </Text>
      <PillButton tone={tone} label={t(`alarm.${action}`)} onPress={onPress} style={styles.action} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingStart: sizes.cardPadding,
    borderRadius: radii.sheet,
  },
  text: { flex: 1 },
  action: { maxWidth: '55%' },
});
