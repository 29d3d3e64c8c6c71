import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useResetPassword } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import { FormTextField } from '@/src/components/form-text-field';
import { Note } from '@/src/components/note';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { hasErrorCode } from '@/src/lib/request-errors';

import { createResetPasswordSchema, PASSWORD_MIN_LENGTH } from './auth-schemas';
import { PASSWORD_INPUT_PROPS } from './input-props';
import { RefusalBanner } from './refusal-banner';
import { resetNavigation } from './reset-navigation';
import { StatusMessage } from './status-message';

function ExpiredResetLink() {
  const { t } = useTranslation();
  return (
    <AuthScreen hasBackButton>
      <StatusMessage illustration="locked" title={t('auth.expiredLink.title')} detail={t('auth.reset.expiredDetail')}>
        <Button label={t('auth.expiredLink.action')} onPress={() => router.replace('/forgot-password')} />
      </StatusMessage>
    </AuthScreen>
  );
}

function ResetPasswordForm({ code }: { code: string }) {
  const { t } = useTranslation();
  const resetPassword = useResetPassword();
  const form = useForm({ resolver: zodResolver(createResetPasswordSchema(t)), defaultValues: { password: '' } });
  const { submit, buttonProps, formError } = useFormSubmit(form, async ({ password }) => {
    await resetPassword.mutateAsync({ code, password });
    resetNavigation({ pathname: '/sign-in', params: { notice: 'password-reset' } });
  });

  if (hasErrorCode(resetPassword.error, 'invalid_code')) return <ExpiredResetLink />;
  return (
    <AuthScreen title={t('auth.reset.title')} hasBackButton>
      <RefusalBanner message={formError} error={resetPassword.error} />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.reset.password')}
        hint={t('auth.passwordHint', { min: PASSWORD_MIN_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Note icon="phone-portrait-outline" text={t('auth.reset.note')} />
      <Button label={t('auth.reset.submit')} {...buttonProps} />
    </AuthScreen>
  );
}

export function ResetPasswordScreen() {
  const { code } = useLocalSearchParams<{ code?: string }>();
  // A newer link changes the parameter of the open screen, and must not inherit the refusal of the previous one.
  return code ? <ResetPasswordForm key={code} code={code} /> : <ExpiredResetLink />;
}
