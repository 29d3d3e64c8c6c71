import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import { layoutDirection } from './layout-direction';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function setNativeDirection(direction: 'ltr' | 'rtl') {
  Object.assign(I18nManager, { isRTL: direction === 'rtl', allowRTL: jest.fn(), forceRTL: jest.fn() });
}

beforeEach(async () => {
  jest.clearAllMocks();
  setNativeDirection('ltr');
  await AsyncStorage.clear();
});

test('forces right-to-left on a left-to-right device', async () => {
  await layoutDirection.applyDirection(true);

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(true);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true);
});

test('disallows right-to-left on a right-to-left device', async () => {
  setNativeDirection('rtl');

  await layoutDirection.applyDirection(false);

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false);
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false);
});

test('reloads when the direction differs', async () => {
  await layoutDirection.applyDirection(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('does not reload when the direction already matches', async () => {
  await layoutDirection.applyDirection(false);

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('does not reload again when a reload left the direction unchanged', async () => {
  await layoutDirection.applyDirection(true);

  await layoutDirection.applyDirection(true);

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('reloads once for each of several switches', async () => {
  for (const direction of ['rtl', 'ltr', 'rtl'] as const) {
    await layoutDirection.applyDirection(direction === 'rtl');
    setNativeDirection(direction);
    await layoutDirection.applyDirection(direction === 'rtl');
  }

  expect(reloadAppAsync).toHaveBeenCalledTimes(3);
});
