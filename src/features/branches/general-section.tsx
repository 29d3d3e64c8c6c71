import { Controller, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BranchDetailsFields } from '@/src/components/branch-details-fields';
import { FormCard } from '@/src/components/form-card';
import { FormTextField } from '@/src/components/form-text-field';
import { RowGroup } from '@/src/components/row-group';
import { SwitchRow } from '@/src/components/switch-row';

import type { BranchFormValues } from './branch-form-values';

export function GeneralSection() {
  const { t } = useTranslation();
  const { control } = useFormContext<BranchFormValues>();

  return (
    <>
      <RowGroup>
        <Controller
          control={control}
          name="pickupPaused"
          render={({ field }) => (
            <SwitchRow
              icon="pause-circle-outline"
              tone={field.value ? 'warning' : undefined}
              title={t('branches.pause.title')}
              detail={t('branches.pause.detail')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      <FormCard
        icon="storefront-outline"
        title={t('branches.details.title')}
        description={t('branches.details.description')}
      >
        <BranchDetailsFields />
      </FormCard>
      <FormCard
        icon="timer-outline"
        title={t('branches.preparation.title')}
        description={t('branches.preparation.description')}
      >
        <FormTextField
          control={control}
          name="prepMinutes"
          label={t('branches.preparation.label')}
          unit={t('branches.preparation.unit')}
          inputMode="numeric"
          isLtr
        />
      </FormCard>
    </>
  );
}
