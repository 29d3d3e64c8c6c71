import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Workspace } from '@/src/api/schema';
import { useCreateWorkspace, useWorkspaces, type WorkspaceProfile } from '@/src/api/workspaces';
import { AuthScreen } from '@/src/components/auth-screen';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { EmptyState } from '@/src/components/empty-state';
import { LanguageButton } from '@/src/components/language-button';
import { Text } from '@/src/components/text';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { usePendingUploads } from '@/src/components/use-pending-uploads';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { selectWorkspace } from '@/src/stores/selection-store';
import { spacing } from '@/src/theme/spacing';

import { AccountActions } from './account-actions';
import { RestaurantFields } from './restaurant-fields';
import { useRestaurantForm } from './use-restaurant-form';

interface CreateWorkspaceFormProps {
  /** The user is on another restaurant's team, and came from Settings. */
  isMember: boolean;
  createWorkspace(profile: WorkspaceProfile): Promise<unknown>;
}

function CreateWorkspaceForm({ isMember, createWorkspace }: CreateWorkspaceFormProps) {
  const { t } = useTranslation();
  const form = useRestaurantForm();
  const { isUploading, trackUpload } = usePendingUploads();
  const { discardSheet, allowLeave, confirmDiscard } = useDiscardGuard(form.formState.isDirty || isUploading);
  const { buttonProps, formError } = useFormSubmit(form, async (profile) => {
    await createWorkspace(profile);
    allowLeave();
    // Unlike `replace`, this reuses the workspace navigator that is below this screen for a member.
    router.dismissTo('/first-branch');
  });

  return (
    <AuthScreen hasBackButton={isMember} action={<LanguageButton confirmSwitch={confirmDiscard} />}>
      <View style={styles.titles}>
        <Text variant="screenTitle" role="heading">
          {t('onboarding.create.title')}
        </Text>
        <Text variant="caption">{t('onboarding.create.intro')}</Text>
      </View>
      <RestaurantFields isAlwaysStacked form={form} onImageBusyChange={trackUpload} />
      {formError && <Banner tone="error" title={formError} />}
      <Button label={t('onboarding.create.submit')} {...buttonProps} disabled={buttonProps.disabled || isUploading} />
      {!isMember && <AccountActions confirmSignOut={confirmDiscard} />}
      {discardSheet}
    </AuthScreen>
  );
}

function AlreadyOwner({ workspace }: { workspace: Workspace }) {
  const { t } = useTranslation();
  const name = isolateText(localizeName(workspace, useLanguage()));

  function openWorkspace(): void {
    selectWorkspace(workspace.id);
    router.dismissTo('/');
  }

  return (
    <AuthScreen hasBackButton>
      <EmptyState
        illustration="branch"
        title={t('onboarding.create.alreadyOwner.title')}
        detail={t('onboarding.create.alreadyOwner.detail', { name })}
        action={{ label: t('common.goToOrders'), onPress: openWorkspace }}
      />
    </AuthScreen>
  );
}

export function CreateWorkspaceScreen() {
  const workspaces = useWorkspaces().data ?? [];
  const { mutateAsync, isPending, isSuccess } = useCreateWorkspace();
  const ownedWorkspace = workspaces.find(({ role }) => role === 'owner');

  // A workspace that this screen creates is in the cache before the next screen opens.
  if (ownedWorkspace && !isPending && !isSuccess) return <AlreadyOwner workspace={ownedWorkspace} />;
  return (
    <CreateWorkspaceForm isMember={workspaces.some(({ role }) => role !== 'owner')} createWorkspace={mutateAsync} />
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
});
