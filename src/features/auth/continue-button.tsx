import { useTranslation } from 'react-i18next';

import { Button } from '@/src/components/button';
import { useSessionStore } from '@/src/stores/session-store';

import { resetNavigation } from './reset-navigation';

/** Leaves a screen that can be opened with or without a session. */
export function ContinueButton() {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((session) => session.token !== null);
  return isSignedIn ? (
    <Button label={t('auth.continue')} onPress={() => resetNavigation('/')} />
  ) : (
    <Button label={t('auth.goToSignIn')} onPress={() => resetNavigation('/sign-in')} />
  );
}
