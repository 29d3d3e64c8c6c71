import { act, render } from '@testing-library/react-native';
import { requireContext } from 'expo-router/internal/testing';
import { resolve } from 'node:path';
import { AppState, type AppStateStatus } from 'react-native';

import { saveLanguage } from '@/src/i18n/language-preference';
import type { Language } from '@/src/lib/language';
import { AppRoot } from '@/src/root/app-root';

import { buildToken } from './factories';
import { emitStreamEvent } from './fake-event-source';
import { createFakeDevice, type FakeDeviceOptions } from './fake-services';

const SETTLE_STEP_COUNT = 5;
const SETTLE_STEP_MS = 10;

interface RenderAppOptions extends FakeDeviceOptions {
  path?: string;
  language?: Language;
}

// The clock stops before a test builds its data, so that relative instants do not depend on the machine's speed.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

/** Advances the fake clock, and then lets the requests and renders that it triggered finish. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step++) await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
}

/** Starts the whole app on fake timers at `path`, signed in unless `token` is null. Install a fake API first. */
export async function renderApp({ path = '/', language, ...deviceOptions }: RenderAppOptions = {}) {
  if (language) await saveLanguage(language);
  const device = createFakeDevice({ token: buildToken(), isRtl: language === 'ar', ...deviceOptions });
  render(<AppRoot services={device.services} context={requireContext(resolve('app'))} location={path} />);
  await advanceTime();
  return device;
}

export async function sendStreamEvent(event: string, data?: unknown): Promise<void> {
  act(() => emitStreamEvent(event, data));
  await advanceTime();
}

export async function changeAppState(state: AppStateStatus): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.filter(([event]) => event === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
