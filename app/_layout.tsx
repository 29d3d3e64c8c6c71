import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/src/components/toast-host';
import { SessionEffects } from '@/src/root/session-effects';
import { stackOptions } from '@/src/root/stack-options';
import { useSessionStore } from '@/src/stores/session-store';

export { CrashScreen as ErrorBoundary } from '@/src/root/crash-screen';

export default function RootLayout() {
  const isSignedIn = useSessionStore((session) => session.token !== null);
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={{ ...stackOptions, animation: 'fade' }} />
      {isSignedIn && <SessionEffects />}
      <ToastHost />
    </>
  );
}
