import { useState } from 'react';
import { useFieldArray, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VariantGroup } from '@/src/api/schema';
import { ButtonRow } from '@/src/components/button-row';
import { FieldError } from '@/src/components/field-error';
import { CollapsibleFormCard } from '@/src/components/form-card';
import { Note } from '@/src/components/note';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { NAME_FIELDS } from '@/src/lib/text-rules';
import { colors } from '@/src/theme/colors';
import { sizes } from '@/src/theme/spacing';

import { CopyGroupSheet } from './copy-group-sheet';
import { GroupEditor } from './group-editor';
import { copyGroup, createEmptyGroup } from './product-draft';
import { MAX_GROUP_COUNT } from './product-schema';
import { useProductFields } from './use-product-fields';

/** An accordion: only one group has its inputs mounted, whatever the size of the product. */
export function GroupsCard({ productId }: { productId?: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useProductFields();
  const { fields, append, remove } = useFieldArray({ control, name: 'variantGroups' });
  const { errors, submitCount } = useFormState({ control });
  const [expandedIndex, setExpandedIndex] = useState<number | null>(null);
  const [isCopySheetVisible, setIsCopySheetVisible] = useState(false);
  const groupNames = useWatch({
    control,
    name: 'variantGroups',
    compute: (groups) => groups.map((group) => localizeName(group, language) || t('product.groups.unnamed')),
  });

  const [handledSubmitCount, setHandledSubmitCount] = useState(submitCount);
  if (submitCount !== handledSubmitCount) {
    setHandledSubmitCount(submitCount);
    const invalidIndex = fields.findIndex((_, index) => errors.variantGroups?.[index]);
    if (invalidIndex >= 0) setExpandedIndex(invalidIndex);
  }

  function addEmptyGroup(): void {
    append(createEmptyGroup(), { focusName: `variantGroups.${fields.length}.${NAME_FIELDS[language]}` });
    setExpandedIndex(fields.length);
  }

  function addCopiedGroup(group: VariantGroup): void {
    append(copyGroup(group), { shouldFocus: false });
    setExpandedIndex(fields.length);
    setIsCopySheetVisible(false);
  }

  function removeGroup(index: number): void {
    remove(index);
    setExpandedIndex(null);
  }

  return (
    <CollapsibleFormCard
      title={t('product.groups.title')}
      icon="options-outline"
      summary={groupNames.map(isolateText).join(t('common.listSeparator')) || t('product.groups.none')}
      hasError={!!errors.variantGroups}
    >
      {fields.length === 0 ? (
        <Text variant="caption">{t('product.groups.empty')}</Text>
      ) : (
        <View style={styles.groups}>
          {fields.map(({ id }, index) => (
            <GroupEditor
              key={id}
              index={index}
              isExpanded={index === expandedIndex}
              hasError={!!errors.variantGroups?.[index]}
              onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
              onRemove={() => removeGroup(index)}
            />
          ))}
        </View>
      )}
      <FieldError message={errors.variantGroups?.message} />
      {fields.length < MAX_GROUP_COUNT ? (
        <ButtonRow>
          <TextLink icon="add" label={t('product.groups.add')} onPress={addEmptyGroup} />
          <TextLink icon="copy-outline" label={t('product.copy.open')} onPress={() => setIsCopySheetVisible(true)} />
        </ButtonRow>
      ) : (
        <Note text={t('product.groups.limit', { limit: MAX_GROUP_COUNT })} />
      )}
      <CopyGroupSheet
        isVisible={isCopySheetVisible}
        excludedProductId={productId}
        onSelect={addCopiedGroup}
        onClose={() => setIsCopySheetVisible(false)}
      />
    </CollapsibleFormCard>
  );
}

const styles = StyleSheet.create({
  groups: { marginHorizontal: -sizes.cardPadding, borderTopWidth: 1, borderColor: colors.separator },
});
