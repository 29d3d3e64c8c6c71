import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DisclosureButton } from '@/src/components/disclosure-button';
import { FormTextField } from '@/src/components/form-text-field';
import { Text } from '@/src/components/text';
import { TextLink } from '@/src/components/text-link';
import { useLanguage } from '@/src/i18n/use-language';
import { getOtherLanguage, localizeName } from '@/src/lib/language';
import { NAME_FIELDS } from '@/src/lib/text-rules';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

import { formatGroupSummary } from './group-texts';
import { OptionList } from './option-list';
import { SelectionRuleFields } from './selection-rule-fields';
import { useProductFields, type GroupPath } from './use-product-fields';

interface GroupEditorProps {
  index: number;
  isExpanded: boolean;
  hasError: boolean;
  onToggle(): void;
  onRemove(): void;
}

/** A component of its own, so that typing in the group does not render its options again. */
function GroupTitle({ path, hasError }: { path: GroupPath; hasError: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const group = useWatch({ control: useProductFields().control, name: path });
  return (
    <View style={styles.titles}>
      <Text variant="rowTitle">{localizeName(group, language) || t('product.groups.unnamed')}</Text>
      {hasError ? (
        <Text variant="error">{t('product.groups.invalid')}</Text>
      ) : (
        <Text variant="detail">{formatGroupSummary(t, group.required, group.options.length)}</Text>
      )}
    </View>
  );
}

export function GroupEditor({ index, isExpanded, hasError, onToggle, onRemove }: GroupEditorProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control, revalidateFields } = useProductFields();
  const path = `variantGroups.${index}` as const;

  return (
    <View style={styles.group}>
      <DisclosureButton isExpanded={isExpanded} onPress={onToggle} style={styles.header}>
        <GroupTitle path={path} hasError={hasError} />
      </DisclosureButton>
      {isExpanded && (
        <View style={styles.body}>
          {[language, getOtherLanguage(language)].map((fieldLanguage) => (
            <FormTextField
              key={fieldLanguage}
              control={control}
              name={`${path}.${NAME_FIELDS[fieldLanguage]}`}
              label={t(`product.groups.name.${fieldLanguage}`)}
              autoCorrect={false}
              onChangeText={() => revalidateFields(`${path}.${NAME_FIELDS[language]}`)}
            />
          ))}
          <SelectionRuleFields path={path} />
          <OptionList groupIndex={index} />
          <TextLink tone="error" icon="trash-outline" label={t('product.groups.remove')} onPress={onRemove} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: sizes.cardPadding, borderBottomWidth: 1, borderColor: colors.separator },
  header: { minHeight: 58, paddingVertical: spacing.sm },
  titles: { flex: 1 },
  body: { gap: spacing.md, paddingBottom: spacing.sm },
});
