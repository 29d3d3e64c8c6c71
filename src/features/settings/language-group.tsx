import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/src/components/choice-row';
import { RowGroup } from '@/src/components/row-group';
import { useSwitchLanguage } from '@/src/components/use-switch-language';
import { useLanguage } from '@/src/i18n/use-language';
import { LANGUAGE_NAMES, LANGUAGES } from '@/src/lib/language';

export function LanguageGroup() {
  const { t } = useTranslation();
  const currentLanguage = useLanguage();
  const switchLanguage = useSwitchLanguage();

  return (
    <RowGroup label={t('settings.language')}>
      {LANGUAGES.map((language) => (
        <ChoiceRow
          key={language}
          title={LANGUAGE_NAMES[language]}
          detail={language === currentLanguage ? undefined : t('settings.languageHint')}
          isSelected={language === currentLanguage}
          onPress={() => switchLanguage(language)}
        />
      ))}
    </RowGroup>
  );
}
