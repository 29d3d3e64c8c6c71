import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useSignIn } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth-screen';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { FormTextField } from '@/src/components/form-text-field';
import { LanguageButton } from '@/src/components/language-button';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { useSessionStore } from '@/src/stores/session-store';

function createSignInSchema(t: TFunction) {
  return z.object({
    email: z
      .string()
      .trim()
      .pipe(z.email(t('auth.emailInvalid'))),
    password: z.string().min(1, t('auth.passwordRequired')),
  });
}

export function SignInScreen() {
  const { t } = useTranslation();
  const hasSessionExpired = useSessionStore((session) => session.endReason === 'expired');
  const signIn = useSignIn();
  const form = useForm({ resolver: zodResolver(createSignInSchema(t)), defaultValues: { email: '', password: '' } });
  const { submit, buttonProps, formError } = useFormSubmit(form, signIn.mutateAsync);

  return (
    <AuthScreen title={t('auth.signIn')} hasBackButton action={<LanguageButton />}>
      {formError && <Banner tone="error" title={formError} />}
      {!formError && hasSessionExpired && (
        <Banner tone="info" title={t('auth.sessionExpired.title')} detail={t('auth.sessionExpired.detail')} />
      )}
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email')}
        size="auth"
        icon="mail-outline"
        placeholder="name@example.com"
        isLtr
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        control={form.control}
        name="password"
        label={t('auth.password')}
        size="auth"
        icon="lock-closed-outline"
        isPassword
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button label={t('auth.signIn')} {...buttonProps} />
    </AuthScreen>
  );
}
