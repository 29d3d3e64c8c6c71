import 'react-native-gesture-handler/jestSetup';
// Generating this mock reinstalls Expo's `fetch`, so it must happen before a test installs its fake API.
import 'expo-haptics';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

import { usePreferencesStore } from '@/src/stores/preferences-store';
import { clearSelection } from '@/src/stores/selection-store';
import { useSessionStore } from '@/src/stores/session-store';

import { FakeEventSource } from './fake-event-source';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-sse', () => jest.requireActual('./fake-event-source').FakeEventSource);
// The measurements of FlashList's own `jestSetup`, which also replaces the list with an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 72 }),
}));
jest.mock('expo-haptics');
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// The default of one second is too short for a first render on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  FakeEventSource.instances = [];
  useSessionStore.setState(useSessionStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  clearSelection();
});
