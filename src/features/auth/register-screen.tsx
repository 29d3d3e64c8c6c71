import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegister } from '@/src/api/auth';
import { AuthScreen } from '@/src/components/auth-screen';
import { Button } from '@/src/components/button';
import { FormTextField } from '@/src/components/form-text-field';
import { LanguageButton } from '@/src/components/language-button';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';

import { createRegisterSchema, PASSWORD_MIN_LENGTH } from './auth-schemas';
import { EMAIL_INPUT_PROPS, NEXT_INPUT_PROPS, PASSWORD_INPUT_PROPS } from './input-props';
import { LinkPrompt } from './link-prompt';
import { RefusalBanner } from './refusal-banner';

export function RegisterScreen() {
  const { t } = useTranslation();
  const register = useRegister();
  const form = useForm({
    resolver: zodResolver(createRegisterSchema(t)),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submit, buttonProps, formError } = useFormSubmit(form, register.mutateAsync);
  const { discardSheet } = useDiscardGuard(form.formState.isDirty && !form.formState.isSubmitting);

  return (
    <AuthScreen
      title={t('auth.register.title')}
      detail={t('auth.register.detail')}
      hasBackButton
      action={<LanguageButton />}
    >
      <RefusalBanner message={formError} error={register.error} />
      <FormTextField
        {...NEXT_INPUT_PROPS}
        control={form.control}
        name="displayName"
        label={t('auth.name')}
        size="auth"
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...NEXT_INPUT_PROPS}
        control={form.control}
        name="email"
        label={t('auth.email')}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...PASSWORD_INPUT_PROPS}
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { min: PASSWORD_MIN_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Button label={t('auth.register.submit')} {...buttonProps} />
      <LinkPrompt
        question={t('auth.register.signInPrompt')}
        label={t('auth.signIn')}
        onPress={() => router.replace('/sign-in')}
      />
      {discardSheet}
    </AuthScreen>
  );
}
