import type { App } from '../fixtures/app';

export async function signIn(app: App, email: string, password: string): Promise<void> {
  await app.page.getByLabel(app.t('auth.email')).fill(email);
  await app.page.getByLabel(app.t('auth.password'), { exact: true }).fill(password);
  await app.getButton(app.t('auth.signIn')).click();
}

export async function signOut(app: App): Promise<void> {
  await app.getButton(app.t('settings.signOut')).click();
  await app.getDialogButton(app.t('settings.signOut')).click();
}
