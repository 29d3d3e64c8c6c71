import { Redirect, usePathname } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';

import { useSessionStore } from '@/src/stores/session-store';

function SignInRedirect() {
  const endReason = useSessionStore((session) => session.endReason);
  const [requestedPath] = useState(usePathname());

  useEffect(() => {
    if (endReason !== 'signed_out') useSessionStore.setState({ returnPath: requestedPath });
  }, [endReason, requestedPath]);

  return <Redirect href={endReason === 'expired' ? '/sign-in' : '/welcome'} withAnchor />;
}

/** Renders its children for a signed-in user, and sends anyone else to sign in first. */
export function SessionGuard({ children }: PropsWithChildren) {
  const isSignedIn = useSessionStore((session) => session.token !== null);
  return isSignedIn ? children : <SignInRedirect />;
}
