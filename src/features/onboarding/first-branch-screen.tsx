import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useBranches, useCreateBranch, type NewBranch } from '@/src/api/branches';
import { useWorkspace } from '@/src/api/workspaces';
import { Banner } from '@/src/components/banner';
import { BranchDetailsFields } from '@/src/components/branch-details-fields';
import { Button } from '@/src/components/button';
import { ColumnPair } from '@/src/components/column-pair';
import { EmptyState } from '@/src/components/empty-state';
import { FormCard } from '@/src/components/form-card';
import { OwnerOnlyScreen } from '@/src/components/owner-only-screen';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/show-toast';
import { TextLink } from '@/src/components/text-link';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { createBranchDetailsSchema } from '@/src/lib/branch-rules';
import { localizeName } from '@/src/lib/language';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { sizes } from '@/src/theme/spacing';

import { buildWeeklyHours, dailyHoursSchema, DEFAULT_DAILY_HOURS } from './daily-hours';
import { DailyHoursCard } from './daily-hours-card';

function openOrders(): void {
  router.dismissTo('/');
}

function FirstBranchForm({ createBranch }: { createBranch(branch: NewBranch): Promise<unknown> }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isWide } = useWindowLayout();
  const restaurantName = isolateText(localizeName(useWorkspace(), language));
  const form = useForm({
    resolver: zodResolver(createBranchDetailsSchema(t, language).safeExtend({ dailyHours: dailyHoursSchema })),
    defaultValues: { nameEn: '', nameAr: '', area: '', addressText: '', dailyHours: DEFAULT_DAILY_HOURS },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { buttonProps, formError } = useFormSubmit(form, async ({ dailyHours, ...details }) => {
    await createBranch({ ...details, hours: buildWeeklyHours(dailyHours) });
    showToast({ tone: 'success', title: t('onboarding.branch.added') });
    allowLeave();
    openOrders();
  });

  const skipLink = (
    <TextLink
      label={t('onboarding.branch.skipShort')}
      accessibilityLabel={t('onboarding.branch.skip')}
      disabled={buttonProps.isBusy}
      onPress={openOrders}
    />
  );
  const footer = (
    <>
      {formError && <Banner tone="error" title={formError} />}
      <Button label={t('onboarding.branch.submit')} {...buttonProps} />
    </>
  );

  return (
    <Screen
      title={t('onboarding.branch.title')}
      subtitle={restaurantName}
      hasBackButton
      action={skipLink}
      footer={footer}
      maxWidth={isWide ? sizes.columnPairMaxWidth : undefined}
    >
      <ColumnPair
        start={
          <FormProvider {...form}>
            <FormCard
              icon="storefront-outline"
              title={t('onboarding.branch.details.title')}
              description={t('onboarding.branch.details.description')}
            >
              <BranchDetailsFields />
            </FormCard>
          </FormProvider>
        }
        end={
          <Controller
            control={form.control}
            name="dailyHours"
            render={({ field }) => <DailyHoursCard value={field.value} onChange={field.onChange} />}
          />
        }
      />
      {discardSheet}
    </Screen>
  );
}

export function FirstBranchScreen() {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const hasBranch = Boolean(useBranches().data?.length);
  const { mutateAsync, isPending, isSuccess } = useCreateBranch();
  const title = t('onboarding.branch.title');

  if (role !== 'owner') return <OwnerOnlyScreen title={title} detail={t('onboarding.branch.ownerOnly')} />;
  // A branch that this screen creates is in the cache before the screen closes.
  if (!hasBranch || isPending || isSuccess) return <FirstBranchForm createBranch={mutateAsync} />;
  return (
    <Screen title={title} hasBackButton>
      <EmptyState
        illustration="branch"
        title={t('onboarding.branch.exists.title')}
        detail={t('onboarding.branch.exists.detail')}
        action={{ label: t('common.goToOrders'), onPress: openOrders }}
      />
    </Screen>
  );
}
