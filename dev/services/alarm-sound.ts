import { Asset } from 'expo-asset';

import type { AlarmSound } from '@/src/services/types';

/** Reports its last command in `<html data-alarm-sound>`. */
export function createAlarmSound(): AlarmSound {
  const audio = new Audio(Asset.fromModule(require('../../assets/sounds/new-order.wav')).uri);
  return {
    play() {
      document.documentElement.dataset.alarmSound = 'playing';
      audio.currentTime = 0;
      // A browser refuses to play before the first interaction with the page.
      audio.play().catch(() => {});
    },
    stop() {
      document.documentElement.dataset.alarmSound = 'stopped';
      audio.pause();
    },
  };
}
