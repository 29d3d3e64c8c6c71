import { Redirect, Stack } from 'expo-router';

import { stackOptions } from '@/src/root/stack-options';
import { useSessionStore } from '@/src/stores/session-store';

export const unstable_settings = { anchor: 'welcome' };

export default function AuthLayout() {
  const { token, returnPath } = useSessionStore();
  if (token) return <Redirect href={returnPath ?? '/'} withAnchor />;
  return <Stack screenOptions={stackOptions} />;
}
