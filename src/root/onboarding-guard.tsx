import { Redirect, usePathname } from 'expo-router';
import type { PropsWithChildren } from 'react';

import { useMe } from '@/src/api/me';

import { AccountLoadingScreen } from './account-loading-screen';

const VERIFIED_ONLY_PATHS = ['/invitations', '/create-workspace'];

/** Keeps an unverified user on the Verify screen, and a verified one off it. */
export function OnboardingGuard({ children }: PropsWithChildren) {
  const meQuery = useMe();
  const pathname = usePathname();
  if (!meQuery.data) return <AccountLoadingScreen query={meQuery} />;

  const { emailVerified } = meQuery.data;
  if (emailVerified && pathname === '/verify') return <Redirect href="/" />;
  if (!emailVerified && VERIFIED_ONLY_PATHS.includes(pathname)) return <Redirect href="/verify" />;
  return children;
}
