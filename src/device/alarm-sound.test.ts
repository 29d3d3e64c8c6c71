import { waitFor } from '@testing-library/react-native';
import { setAudioModeAsync } from 'expo-audio';

import { createAlarmSound } from './alarm-sound';

const mockPlayer = { seekTo: jest.fn(() => Promise.resolve()), play: jest.fn(), pause: jest.fn() };

jest.mock('expo-audio', () => ({ createAudioPlayer: () => mockPlayer, setAudioModeAsync: jest.fn() }));

async function waitForSeek(): Promise<void> {
  await mockPlayer.seekTo.mock.results[0]?.value;
}

test('plays in silent mode, and not in the background', () => {
  createAlarmSound(jest.fn());

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ playsInSilentMode: true, shouldPlayInBackground: false }),
  );
});

test('plays from the start', async () => {
  createAlarmSound(jest.fn()).play();
  await waitForSeek();

  expect(mockPlayer.seekTo).toHaveBeenCalledWith(0);
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

test('does not play after a stop during the seek', async () => {
  const alarmSound = createAlarmSound(jest.fn());

  alarmSound.play();
  alarmSound.stop();
  await waitForSeek();

  expect(mockPlayer.play).not.toHaveBeenCalled();
});

test('reports a failed audio session activation instead of throwing', async () => {
  const error = new Error('Session activation failed');
  const onError = jest.fn();
  mockPlayer.play.mockImplementationOnce(() => {
    throw error;
  });

  createAlarmSound(onError).play();

  await waitFor(() => expect(onError).toHaveBeenCalledWith(error));
});

test('pauses the player on stop', () => {
  createAlarmSound(jest.fn()).stop();

  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});
