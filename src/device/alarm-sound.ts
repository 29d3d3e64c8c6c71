import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AlarmSound } from '@/src/services/types';

/** `onError` receives playback failures. On iOS, `player.play` throws while a phone call holds the audio session. */
export function createAlarmSound(onError: (error: Error) => void): AlarmSound {
  // Music from another app on the same device is lowered while the alarm plays.
  void setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers', shouldPlayInBackground: false });
  const player = createAudioPlayer(require('@/assets/sounds/new-order.wav'));
  let isStopped = true;

  async function playFromStart(): Promise<void> {
    isStopped = false;
    // A player that has finished stays at the end of its source until the seek completes.
    await player.seekTo(0);
    if (!isStopped) player.play();
  }

  return {
    play: () => void playFromStart().catch(onError),
    stop() {
      isStopped = true;
      player.pause();
    },
  };
}
