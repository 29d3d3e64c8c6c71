import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CollapsibleFormCard } from '@/src/components/form-card';
import { FormTextField } from '@/src/components/form-text-field';
import { useLanguage } from '@/src/i18n/use-language';
import { getOtherLanguage, localizeText } from '@/src/lib/language';

import { useProductFields } from './use-product-fields';

const DESCRIPTION_FIELDS = { en: 'descEn', ar: 'descAr' } as const;

export function DescriptionCard() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useProductFields();
  const { errors } = useFormState({ control });
  const [en, ar] = useWatch({ control, name: ['descEn', 'descAr'] });

  return (
    <CollapsibleFormCard
      title={t('product.description.title')}
      icon="document-text-outline"
      summary={localizeText({ en, ar }, language) || t('product.description.empty')}
      hasError={!!(errors.descEn ?? errors.descAr)}
      isInitiallyExpanded={false}
    >
      {[language, getOtherLanguage(language)].map((fieldLanguage) => (
        <FormTextField
          key={fieldLanguage}
          control={control}
          name={DESCRIPTION_FIELDS[fieldLanguage]}
          label={t(`product.description.${fieldLanguage}`)}
          multiline
        />
      ))}
    </CollapsibleFormCard>
  );
}
