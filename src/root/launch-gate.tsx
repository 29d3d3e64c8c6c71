import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useServices } from '@/src/services/services-context';
import { fontSources } from '@/src/theme/fonts';

import { restoreDeviceState } from './restore-device-state';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until the session, language, cache and fonts are loaded. */
export function LaunchGate({ children }: PropsWithChildren) {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isCacheRestoring = useIsRestoring();
  const [isDeviceStateRestored, setIsDeviceStateRestored] = useState(false);
  const isReady = isDeviceStateRestored && !isCacheRestoring && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void restoreDeviceState(services).then(() => setIsDeviceStateRestored(true));
  }, [services]);

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  return isReady ? children : null;
}
