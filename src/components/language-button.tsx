import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/src/i18n/use-language';
import { getOtherLanguage, LANGUAGE_NAMES } from '@/src/lib/language';

import { PillButton } from './pill-button';
import { useSwitchLanguage } from './use-switch-language';

interface LanguageButtonProps {
  /** A switch restarts the app, so a form with a draft asks first. */
  confirmSwitch?(switchLanguage: () => void): void;
}

/** Shows the other language in its own script, so that someone who cannot read the screen recognizes it. */
export function LanguageButton({ confirmSwitch = (run) => run() }: LanguageButtonProps) {
  const { t } = useTranslation();
  const otherLanguage = getOtherLanguage(useLanguage());
  const switchLanguage = useSwitchLanguage();
  const label = LANGUAGE_NAMES[otherLanguage];

  return (
    <PillButton
      icon="language-outline"
      label={label}
      accessibilityLabel={t('auth.switchLanguage', { language: label })}
      onPress={() => confirmSwitch(() => switchLanguage(otherLanguage))}
    />
  );
}
