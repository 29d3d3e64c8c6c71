import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { wakeLock } from './wake-lock';

jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

test('acquires the lock under its own tag', async () => {
  await wakeLock.acquire();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('open-branch');
});

test('releases the same tag', async () => {
  await wakeLock.release();

  expect(deactivateKeepAwake).toHaveBeenCalledWith('open-branch');
});
