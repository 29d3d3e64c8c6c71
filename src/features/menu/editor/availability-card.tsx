import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Branch, Product } from '@/src/api/schema';
import { FieldError } from '@/src/components/field-error';
import { CollapsibleFormCard } from '@/src/components/form-card';
import { FormTextField } from '@/src/components/form-text-field';
import { Note } from '@/src/components/note';
import { SwitchRow } from '@/src/components/switch-row';
import { useLanguage } from '@/src/i18n/use-language';
import { localizeName } from '@/src/lib/language';
import { colors } from '@/src/theme/colors';
import { sizes } from '@/src/theme/spacing';

import { isAvailableAt } from './product-requests';
import { useProductFields } from './use-product-fields';

const MAX_EXPANDED_BRANCH_COUNT = 6;

interface AvailabilityCardProps {
  branches: Branch[];
  /** Undefined for a new product, which starts as available at every branch. */
  product?: Product;
}

export function AvailabilityCard({ branches, product }: AvailabilityCardProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { control } = useProductFields();
  const { errors } = useFormState({ control });
  const { field, fieldState } = useController({ control, name: 'availabilityChanges' });
  const limit = useWatch({ control, name: 'dailyLimit' }).trim();
  const savedBranchIds = product?.availableBranchIds ?? branches.map(({ id }) => id);
  const isAvailable = (branchId: string) => isAvailableAt(branchId, savedBranchIds, field.value);

  function changeAvailability(branchId: string, available: boolean): void {
    const otherChanges = field.value.filter((change) => change.branchId !== branchId);
    const isSavedState = available === savedBranchIds.includes(branchId);
    field.onChange(isSavedState ? otherChanges : [...otherChanges, { branchId, available }]);
  }

  function describeBranch(branchId: string): string {
    const state = t(isAvailable(branchId) ? 'product.availability.available' : 'product.availability.unavailable');
    const soldCount = product?.soldToday[branchId];
    if (product?.soldOutBranchIds.includes(branchId)) {
      return t('product.summaryPair', { first: state, second: t('product.availability.soldOut') });
    }
    if (!soldCount) return state;
    return t('product.summaryPair', {
      first: state,
      second: t('product.availability.soldToday', { total: soldCount }),
    });
  }

  return (
    <CollapsibleFormCard
      title={t('product.availability.title')}
      icon="storefront-outline"
      summary={t('product.summaryPair', {
        first: t('product.availability.summary', {
          available: branches.filter(({ id }) => isAvailable(id)).length,
          total: branches.length,
        }),
        second: limit ? t('product.availability.limited', { limit }) : t('product.availability.unlimited'),
      })}
      hasError={!!(errors.dailyLimit ?? fieldState.error)}
      isInitiallyExpanded={branches.length <= MAX_EXPANDED_BRANCH_COUNT}
    >
      {branches.length === 0 ? (
        <Note text={t('product.availability.noBranch')} />
      ) : (
        <View style={styles.rows}>
          {branches.map((branch) => (
            <SwitchRow
              key={branch.id}
              title={localizeName(branch, language)}
              detail={describeBranch(branch.id)}
              value={isAvailable(branch.id)}
              onValueChange={(available) => changeAvailability(branch.id, available)}
            />
          ))}
        </View>
      )}
      <FieldError message={fieldState.error?.message} />
      <FormTextField
        control={control}
        name="dailyLimit"
        label={t('product.availability.dailyLimit')}
        hint={t('product.availability.dailyLimitHint')}
        placeholder={t('product.availability.unlimited')}
        keyboardType="number-pad"
      />
    </CollapsibleFormCard>
  );
}

const styles = StyleSheet.create({
  rows: {
    marginHorizontal: -sizes.cardPadding,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
});
