import { setAudioModeAsync } from 'expo-audio';

import { createAlarmSound } from './alarm-sound';

const mockPlayer = { seekTo: jest.fn(), play: jest.fn(), pause: jest.fn() };

jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));

test('plays in silent mode, and not in the background', () => {
  createAlarmSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: false }),
  );
});

test('plays from the start', () => {
  createAlarmSound().play();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('pauses the player on stop', () => {
  createAlarmSound().stop();

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});
