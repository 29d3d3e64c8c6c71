import { useTranslation } from 'react-i18next';

import { useUpdateWorkspace, useWorkspace, type WorkspaceProfile } from '@/src/api/workspaces';
import { navigateBack } from '@/src/components/back-button';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { OwnerOnlyScreen } from '@/src/components/owner-only-screen';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/show-toast';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { usePendingUploads } from '@/src/components/use-pending-uploads';
import { useWindowLayout } from '@/src/lib/use-window-layout';
import { sizes } from '@/src/theme/spacing';

import { RestaurantFields } from './restaurant-fields';
import { useRestaurantForm } from './use-restaurant-form';

function RestaurantEditor() {
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const updateWorkspace = useUpdateWorkspace();
  const form = useRestaurantForm(useWorkspace());
  const { isDirty, dirtyFields } = form.formState;
  const { isUploading, trackUpload } = usePendingUploads();
  const { discardSheet, allowLeave } = useDiscardGuard(isDirty || isUploading);
  const { buttonProps, formError } = useFormSubmit(form, async (profile) => {
    // Sending only the edited fields keeps what another device saved meanwhile.
    const changes = Object.entries(profile).filter(([name]) => dirtyFields[name as keyof WorkspaceProfile]);
    await updateWorkspace.mutateAsync(Object.fromEntries(changes));
    showToast({ tone: 'success', title: t('onboarding.restaurant.saved') });
    allowLeave();
    navigateBack();
  });

  const footer = (
    <>
      {formError && <Banner tone="error" title={formError} />}
      <Button
        icon="checkmark"
        label={t('onboarding.restaurant.save')}
        {...buttonProps}
        disabled={buttonProps.disabled || isUploading || !isDirty}
      />
    </>
  );

  return (
    <Screen
      title={t('onboarding.restaurant.title')}
      hasBackButton
      footer={footer}
      maxWidth={isWide ? sizes.columnPairMaxWidth : undefined}
    >
      <RestaurantFields form={form} onImageBusyChange={trackUpload} />
      {discardSheet}
    </Screen>
  );
}

export function RestaurantScreen() {
  const { t } = useTranslation();
  const { id, role } = useWorkspace();
  if (role === 'owner') return <RestaurantEditor key={id} />;
  return <OwnerOnlyScreen title={t('onboarding.restaurant.title')} detail={t('onboarding.restaurant.ownerOnly')} />;
}
