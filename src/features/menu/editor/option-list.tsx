import { useFieldArray, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Note } from '@/src/components/note';
import { PillButton } from '@/src/components/pill-button';
import { useLanguage } from '@/src/i18n/use-language';
import { NAME_FIELDS } from '@/src/lib/text-rules';
import { spacing } from '@/src/theme/spacing';

import { OptionEditor } from './option-editor';
import { createEmptyOption } from './product-draft';
import { MAX_OPTION_COUNT } from './product-schema';
import { useProductFields } from './use-product-fields';

const MAX_EXPANDED_OPTION_COUNT = 5;

export function OptionList({ groupIndex }: { groupIndex: number }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, revalidateFields } = useProductFields();
  const groupPath = `variantGroups.${groupIndex}` as const;
  const { fields, append, remove } = useFieldArray({ control, name: `${groupPath}.options` });
  const optionErrors = useFormState({ control }).errors.variantGroups?.[groupIndex]?.options;

  function addOption(): void {
    append(createEmptyOption(), { focusName: `${groupPath}.options.${fields.length}.${NAME_FIELDS[language]}` });
    revalidateFields(`${groupPath}.max`);
  }

  return (
    <View style={styles.list}>
      {fields.map((option, index) => (
        <OptionEditor
          key={option.id}
          groupPath={groupPath}
          index={index}
          option={option}
          isInitiallyExpanded={fields.length <= MAX_EXPANDED_OPTION_COUNT}
          hasError={!!optionErrors?.[index]}
          onRemove={fields.length > 1 ? () => remove(index) : undefined}
        />
      ))}
      {fields.length < MAX_OPTION_COUNT ? (
        <PillButton icon="add" label={t('product.options.add')} onPress={addOption} />
      ) : (
        <Note text={t('product.options.limit', { limit: MAX_OPTION_COUNT })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
