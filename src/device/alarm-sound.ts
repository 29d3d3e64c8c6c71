import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AlarmSound } from '@/src/services/types';

export function createAlarmSound(): AlarmSound {
  // Music from another app on the same device is lowered while the alarm plays.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers', shouldPlayInBackground: false });
  const player = createAudioPlayer(require('@/assets/sounds/new-order.wav'));
  return {
    play() {
      // A player that has finished stays at the end of its source.
      void player.seekTo(0);
      player.play();
    },
    stop: () => player.pause(),
  };
}
