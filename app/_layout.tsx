import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { ToastHost } from '@/src/components/toast-host';
import { stackOptions } from '@/src/root/stack-options';

export { CrashScreen as ErrorBoundary } from '@/src/root/crash-screen';

export default function RootLayout() {
  return (
    <>
      <StatusBar style="dark" />
      <Stack screenOptions={{ ...stackOptions, animation: 'fade' }} />
      <ToastHost />
    </>
  );
}
