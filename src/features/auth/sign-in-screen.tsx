import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignIn } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth-screen';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { FormTextField } from '@/src/components/form-text-field';
import { LanguageButton } from '@/src/components/language-button';
import { TextLink } from '@/src/components/text-link';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { useSessionStore } from '@/src/stores/session-store';

import { createSignInSchema } from './auth-schemas';
import { EMAIL_INPUT_PROPS, NEXT_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './input-props';
import { LinkPrompt } from './link-prompt';
import { RefusalBanner } from './refusal-banner';

/** Says why the user has to sign in again. */
function SignInNotice() {
  const { t } = useTranslation();
  const { notice } = useLocalSearchParams<{ notice?: 'password-reset' }>();
  const hasSessionExpired = useSessionStore((session) => session.endReason === 'expired');

  if (notice === 'password-reset') {
    return <Banner tone="success" title={t('auth.reset.done.title')} detail={t('auth.reset.done.detail')} />;
  }
  if (hasSessionExpired) {
    return <Banner tone="info" title={t('auth.sessionExpired.title')} detail={t('auth.sessionExpired.detail')} />;
  }
  return null;
}

export function SignInScreen() {
  const { t } = useTranslation();
  const signIn = useSignIn();
  const form = useForm({ resolver: zodResolver(createSignInSchema(t)), defaultValues: { email: '', password: '' } });
  const { submit, buttonProps, formError } = useFormSubmit(form, signIn.mutateAsync);

  function openForgotPassword(): void {
    router.push({ pathname: '/forgot-password', params: { email: form.getValues('email') } });
  }

  return (
    <AuthScreen title={t('auth.signIn')} hasBackButton action={<LanguageButton />}>
      {formError ? <RefusalBanner message={formError} error={signIn.error} /> : <SignInNotice />}
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormTextField
          {...PASSWORD_INPUT_PROPS}
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoComplete="current-password"
          onSubmitEditing={submit}
        />
        <TextLink label={t('auth.forgot.action')} onPress={openForgotPassword} style={styles.forgotLink} />
      </View>
      <Button label={t('auth.signIn')} {...buttonProps} />
      <LinkPrompt
        question={t('auth.register.prompt')}
        label={t('auth.register.action')}
        onPress={() => router.replace('/register')}
      />
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  forgotLink: { alignSelf: 'flex-end' },
});
