import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useConfirmEmail } from '@/src/api/auth';
import { useMe } from '@/src/api/me';
import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import { getErrorMessage } from '@/src/i18n/get-error-message';
import { hasErrorStatus } from '@/src/lib/request-errors';
import { useSessionStore } from '@/src/stores/session-store';
import { colors } from '@/src/theme/colors';

import { ContinueButton } from './continue-button';
import { resetNavigation } from './reset-navigation';
import { StatusMessage } from './status-message';

/** The server refuses a used code like an expired one, so the account tells the two apart. */
function SignedInExpiredLink() {
  const { t } = useTranslation();
  const user = useMe().data;

  if (user?.emailVerified) {
    return (
      <StatusMessage
        illustration="success"
        title={t('auth.verifyLink.alreadyVerified.title')}
        detail={t('auth.verifyLink.alreadyVerified.detail')}
        email={user.email}
      >
        <ContinueButton />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      illustration="locked"
      title={t('auth.expiredLink.title')}
      detail={t('auth.verifyLink.expiredDetail')}
    >
      <Button label={t('auth.expiredLink.action')} onPress={() => resetNavigation('/verify')} />
    </StatusMessage>
  );
}

function ExpiredLink() {
  const { t } = useTranslation();
  const isSignedIn = useSessionStore((session) => session.token !== null);

  if (isSignedIn) return <SignedInExpiredLink />;
  return (
    <StatusMessage
      illustration="locked"
      title={t('auth.expiredLink.title')}
      detail={t('auth.verifyLink.expiredSignedOutDetail')}
    >
      <ContinueButton />
    </StatusMessage>
  );
}

function CodeConfirmation({ code }: { code: string }) {
  const { t } = useTranslation();
  const { mutate: confirmEmail, isSuccess, error } = useConfirmEmail();

  useEffect(() => confirmEmail(code), [code, confirmEmail]);

  if (isSuccess) {
    return (
      <StatusMessage
        illustration="success"
        title={t('auth.verifyLink.verified.title')}
        detail={t('auth.verifyLink.verified.detail')}
      >
        <ContinueButton />
      </StatusMessage>
    );
  }
  if (hasErrorStatus(error, 400)) return <ExpiredLink />;
  if (error) {
    return (
      <StatusMessage illustration="error" title={t('auth.verifyLink.failed')} detail={getErrorMessage(error)}>
        <Button label={t('common.retry')} onPress={() => confirmEmail(code)} />
        <Button variant="text" label={t('common.cancel')} onPress={() => resetNavigation('/')} />
      </StatusMessage>
    );
  }
  return (
    <StatusMessage
      illustration="mail"
      title={t('auth.verifyLink.pending.title')}
      detail={t('auth.verifyLink.pending.detail')}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.brand} />
    </StatusMessage>
  );
}

export function VerifyLinkScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  return <AuthScreen>{code ? <CodeConfirmation code={code} /> : <ExpiredLink />}</AuthScreen>;
}
