import { i18n } from '@/src/i18n/i18n';
import { saveLanguage } from '@/src/i18n/language-preference';
import type { Language } from '@/src/lib/language';
import { useServices } from '@/src/services/services-context';

import { showErrorToast } from './show-error-toast';

export function useSwitchLanguage(): (language: Language) => void {
  const { layoutDirection } = useServices();

  async function switchLanguage(language: Language): Promise<void> {
    // The choice is stored first, because applying the direction reloads the app.
    await saveLanguage(language);
    await i18n.changeLanguage(language);
    await layoutDirection.applyDirection(language === 'ar');
  }

  return (language) => void switchLanguage(language).catch(showErrorToast);
}
