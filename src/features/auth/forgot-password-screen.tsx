import { zodResolver } from '@hookform/resolvers/zod';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestPasswordReset } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import { FormTextField } from '@/src/components/form-text-field';
import { LanguageButton } from '@/src/components/language-button';
import { useFormSubmit } from '@/src/components/use-form-submit';

import { createForgotPasswordSchema } from './auth-schemas';
import { ContinueButton } from './continue-button';
import { EMAIL_INPUT_PROPS } from './input-props';
import { RefusalBanner } from './refusal-banner';
import { StatusMessage } from './status-message';

function ResetLinkSent({ email, onChangeAddress }: { email: string; onChangeAddress: () => void }) {
  const { t } = useTranslation();
  return (
    <AuthScreen hasBackButton>
      <StatusMessage
        illustration="mail"
        title={t('auth.forgot.sent.title')}
        detail={t('auth.forgot.sent.detail')}
        email={email}
      >
        <ContinueButton />
        <Button variant="text" label={t('auth.forgot.changeAddress')} onPress={onChangeAddress} />
      </StatusMessage>
    </AuthScreen>
  );
}

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const requestReset = useRequestPasswordReset();
  const form = useForm({ resolver: zodResolver(createForgotPasswordSchema(t)), defaultValues: { email } });
  const { submit, buttonProps, formError } = useFormSubmit(form, requestReset.mutateAsync);

  if (requestReset.isSuccess) {
    return <ResetLinkSent email={requestReset.variables.email} onChangeAddress={requestReset.reset} />;
  }
  return (
    <AuthScreen
      title={t('auth.forgot.title')}
      detail={t('auth.forgot.detail')}
      hasBackButton
      action={<LanguageButton />}
    >
      <RefusalBanner message={formError} error={requestReset.error} />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        returnKeyType="send"
        onSubmitEditing={submit}
      />
      <Button label={t('auth.forgot.submit')} {...buttonProps} />
    </AuthScreen>
  );
}
