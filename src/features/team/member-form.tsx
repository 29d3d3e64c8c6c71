import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branch, Membership } from '@/src/api/schema';
import { useRemoveMember, useUpdateMember } from '@/src/api/team';
import { useWorkspace } from '@/src/api/workspaces';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { DeleteConfirmation } from '@/src/components/delete-confirmation';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/show-toast';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { isolateText } from '@/src/lib/bidi';
import type { AssignableRole } from '@/src/lib/roles';

import { BranchesField, RoleField } from './access-fields';
import { createAccessSchema } from './access-schema';
import { MemberCard } from './member-card';
import { returnToTeam } from './team-navigation';

interface MemberFormProps {
  member: Membership;
  savedRole: AssignableRole;
  branches: Branch[];
}

export function MemberForm({ member, savedRole, branches }: MemberFormProps) {
  const { t } = useTranslation();
  const isOwner = useWorkspace().role === 'owner';
  const updateMember = useUpdateMember(member.id);
  const removeMember = useRemoveMember(member.id);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const form = useForm({
    resolver: zodResolver(createAccessSchema(t)),
    // A change from another device updates the fields that the user has not edited.
    values: { role: savedRole, branchIds: branches.map(({ id }) => id).filter((id) => member.branchIds.includes(id)) },
    resetOptions: { keepDirtyValues: true },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);
  const name = isolateText(member.displayName);

  function leaveWithToast(title: string): void {
    showToast({ tone: 'success', title });
    allowLeave();
    returnToTeam('members');
  }

  const { buttonProps, formError } = useFormSubmit(form, async (values) => {
    await updateMember.mutateAsync(values);
    leaveWithToast(t('team.member.saved'));
  });
  const removalProps = useActionSubmit(async () => {
    await removeMember.mutateAsync();
    leaveWithToast(t('team.member.removed', { name }));
  }, t('team.member.missing.title'));

  return (
    <Screen
      title={t('team.member.title')}
      hasBackButton
      footer={!isConfirmingRemoval && <Button icon="checkmark" label={t('team.member.save')} {...buttonProps} />}
    >
      {formError && <Banner tone="error" title={formError} />}
      <MemberCard member={member} />
      <FormProvider {...form}>
        <RoleField />
        <BranchesField
          branches={branches}
          description={t(isOwner ? 'team.access.branchesHint' : 'team.access.ownBranchesHint')}
        />
      </FormProvider>
      <DeleteConfirmation
        label={t('team.member.remove')}
        message={t(isOwner ? 'team.member.removeMessage' : 'team.member.removeByManagerMessage', { name })}
        keepLabel={t('team.member.keep')}
        confirmButton={{ label: t('team.member.confirmRemoval'), ...removalProps }}
        isConfirming={isConfirmingRemoval}
        onConfirmingChange={setIsConfirmingRemoval}
      />
      {discardSheet}
    </Screen>
  );
}
