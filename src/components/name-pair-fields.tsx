import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/src/i18n/use-language';
import { getOtherLanguage } from '@/src/lib/language';
import { NAME_FIELDS, type NamePair } from '@/src/lib/text-rules';

import { FormTextField } from './form-text-field';

/** The fields of `createNamePairSchema`, with the interface language first. Requires a `FormProvider`. */
export function NamePairFields() {
  const { t } = useTranslation();
  const { control, trigger, setFocus } = useFormContext<NamePair>();
  const { isSubmitted } = useFormState({ control });
  const language = useLanguage();
  const otherLanguage = getOtherLanguage(language);

  // The first field shows the error of the pair, and the form revalidates only the field that changed.
  function revalidateFirstName(): void {
    if (isSubmitted) void trigger(NAME_FIELDS[language]);
  }

  return (
    <>
      <FormTextField
        control={control}
        name={NAME_FIELDS[language]}
        label={t(`forms.name.${language}`)}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus(NAME_FIELDS[otherLanguage])}
      />
      <FormTextField
        control={control}
        name={NAME_FIELDS[otherLanguage]}
        label={t(`forms.name.${otherLanguage}`)}
        hint={t('forms.name.hint')}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={revalidateFirstName}
      />
    </>
  );
}
