import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WorkspaceProfile } from '@/src/api/workspaces';
import { ColumnPair } from '@/src/components/column-pair';
import { FormCard } from '@/src/components/form-card';
import { FormImageField } from '@/src/components/form-image-field';
import { FormTextField } from '@/src/components/form-text-field';
import { NamePairFields } from '@/src/components/name-pair-fields';

interface RestaurantFieldsProps {
  form: UseFormReturn<WorkspaceProfile>;
  onImageBusyChange(isBusy: boolean): void;
  isAlwaysStacked?: boolean;
}

export function RestaurantFields({ form, onImageBusyChange, isAlwaysStacked }: RestaurantFieldsProps) {
  const { t } = useTranslation();

  return (
    <FormProvider {...form}>
      <ColumnPair
        isAlwaysStacked={isAlwaysStacked}
        start={
          <FormCard
            icon="storefront-outline"
            title={t('onboarding.restaurant.details.title')}
            description={t('onboarding.restaurant.details.description')}
          >
            <NamePairFields />
            <FormTextField
              control={form.control}
              name="phone"
              label={t('onboarding.restaurant.phone')}
              icon="call-outline"
              placeholder="+974 4412 3456"
              isLtr
              inputMode="tel"
              autoComplete="tel"
            />
          </FormCard>
        }
        end={
          <FormCard
            icon="images-outline"
            title={t('onboarding.restaurant.images.title')}
            description={t('onboarding.restaurant.images.description')}
          >
            {(['logo', 'banner'] as const).map((shape) => (
              <FormImageField
                key={shape}
                control={form.control}
                name={`${shape}Url`}
                shape={shape}
                label={t(`onboarding.restaurant.${shape}`)}
                hint={t(`onboarding.restaurant.${shape}Hint`)}
                onBusyChange={onImageBusyChange}
              />
            ))}
          </FormCard>
        }
      />
    </FormProvider>
  );
}
