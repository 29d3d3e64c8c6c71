import { i18n } from '@/src/i18n/i18n';
import { loadLanguage } from '@/src/i18n/language-preference';
import type { Services } from '@/src/services/types';
import { usePreferencesStore } from '@/src/stores/preferences-store';
import { useSelectionStore } from '@/src/stores/selection-store';
import { useSessionStore } from '@/src/stores/session-store';

async function restoreLanguage({ layoutDirection }: Services): Promise<void> {
  const language = await loadLanguage();
  await i18n.changeLanguage(language);
  await layoutDirection.applyDirection(language === 'ar');
}

async function restoreSession({ tokenStore }: Services): Promise<void> {
  useSessionStore.setState({ token: await tokenStore.getToken() });
}

/** Loads what the first screen depends on. A step that fails is reported and leaves its default in effect. */
export async function restoreDeviceState(services: Services): Promise<void> {
  const steps = [
    restoreLanguage(services),
    restoreSession(services),
    Promise.resolve(useSelectionStore.persist.rehydrate()),
    Promise.resolve(usePreferencesStore.persist.rehydrate()),
    services.systemUi.lockOrientation(),
  ];
  await Promise.all(steps.map((step) => step.catch((error: Error) => services.crashReporter.recordError(error))));
}
