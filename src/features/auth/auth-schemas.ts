import type { TFunction } from 'i18next';
import { z } from 'zod';

import { createDisplayNameSchema } from '@/src/lib/display-name';
import { createEmailSchema } from '@/src/lib/email';

export const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

function createNewPasswordSchema(t: TFunction) {
  return z
    .string()
    .min(PASSWORD_MIN_LENGTH, t('auth.passwordTooShort', { min: PASSWORD_MIN_LENGTH }))
    .max(PASSWORD_MAX_LENGTH, t('auth.passwordTooLong', { max: PASSWORD_MAX_LENGTH }));
}

export function createSignInSchema(t: TFunction) {
  return z.object({ email: createEmailSchema(t), password: z.string().min(1, t('auth.passwordRequired')) });
}

export function createRegisterSchema(t: TFunction) {
  return z.object({
    displayName: createDisplayNameSchema(t),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
  });
}

export function createForgotPasswordSchema(t: TFunction) {
  return z.object({ email: createEmailSchema(t) });
}

export function createResetPasswordSchema(t: TFunction) {
  return z.object({ password: createNewPasswordSchema(t) });
}
