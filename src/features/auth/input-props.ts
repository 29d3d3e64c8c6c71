import type { TextFieldProps } from '@/src/components/text-field';

export const EMAIL_INPUT_PROPS = {
  size: 'auth',
  icon: 'mail-outline',
  placeholder: 'name@example.com',
  isLtr: true,
  inputMode: 'email',
  autoComplete: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies Partial<TextFieldProps>;

export const PASSWORD_INPUT_PROPS = {
  size: 'auth',
  icon: 'lock-closed-outline',
  isPassword: true,
  returnKeyType: 'go',
} satisfies Partial<TextFieldProps>;

/** For an input whose return key moves the focus without closing the keyboard. */
export const NEXT_INPUT_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } satisfies Partial<TextFieldProps>;
