import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/src/i18n/use-language';
import type { BranchDetails } from '@/src/lib/branch-rules';
import { suggestAreas } from '@/src/lib/qatar-areas';
import { spacing } from '@/src/theme/spacing';

import { Chip } from './chip';
import { ChipGroup } from './chip-group';
import { FormTextField } from './form-text-field';
import { NamePairFields } from './name-pair-fields';

/** The fields of `createBranchDetailsSchema`. Requires a `FormProvider`. */
export function BranchDetailsFields() {
  const { t } = useTranslation();
  const { control, setValue } = useFormContext<BranchDetails>();
  const area = useWatch({ control, name: 'area' });
  const suggestions = suggestAreas(area, useLanguage());

  return (
    <>
      <NamePairFields />
      <View style={styles.area}>
        <FormTextField
          control={control}
          name="area"
          label={t('forms.branch.area')}
          placeholder={t('forms.branch.areaPlaceholder')}
          icon="location-outline"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === area}
              onPress={() => setValue('area', suggestion, { shouldDirty: true, shouldValidate: true })}
            />
          ))}
        </ChipGroup>
      </View>
      <FormTextField
        control={control}
        name="addressText"
        label={t('forms.branch.address')}
        placeholder={t('forms.branch.addressPlaceholder')}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  area: { gap: spacing.xs },
});
