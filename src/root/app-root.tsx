import { ExpoRoot } from 'expo-router';
import type { ComponentProps } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext } from '@/src/services/services-context';
import type { Services } from '@/src/services/types';

import { DataProvider } from './data-provider';
import { LaunchGate } from './launch-gate';

interface AppRootProps extends ComponentProps<typeof ExpoRoot> {
  services: Services;
}

export function AppRoot({ services, ...routerProps }: AppRootProps) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <DataProvider>
            <LaunchGate>
              <ExpoRoot {...routerProps} />
            </LaunchGate>
          </DataProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
