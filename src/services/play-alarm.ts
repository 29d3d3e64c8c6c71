import * as Haptics from 'expo-haptics';

import type { AlarmSound } from './types';

/** One repetition of the alarm: the sound together with its haptic. */
export function playAlarm(alarmSound: AlarmSound): void {
  alarmSound.play();
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
}
