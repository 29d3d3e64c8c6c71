import { zodResolver } from '@hookform/resolvers/zod';
import type { TFunction } from 'i18next';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Branch } from '@/src/api/schema';
import { useCreateInvite } from '@/src/api/team';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { FormCard } from '@/src/components/form-card';
import { FormTextField } from '@/src/components/form-text-field';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/show-toast';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { createEmailSchema } from '@/src/lib/email';
import { isolateLtr } from '@/src/lib/bidi';

import { BranchesField, RoleField } from './access-fields';
import { createAccessSchema } from './access-schema';
import { returnToTeam } from './team-navigation';

function createInviteSchema(t: TFunction) {
  return createAccessSchema(t).extend({
    email: createEmailSchema(t),
  });
}

export function InviteForm({ branches }: { branches: Branch[] }) {
  const { t } = useTranslation();
  const createInvite = useCreateInvite();
  const form = useForm({
    resolver: zodResolver(createInviteSchema(t)),
    defaultValues: {
      email: '',
      role: 'staff' as const,
      branchIds: branches.length === 1 ? branches.map(({ id }) => id) : [],
    },
  });
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty);
  const { buttonProps, formError } = useFormSubmit(form, async (values) => {
    const { email } = await createInvite.mutateAsync(values);
    showToast({ tone: 'success', title: t('team.invite.sent'), detail: isolateLtr(email) });
    allowLeave();
    returnToTeam('invites');
  });

  return (
    <Screen
      title={t('team.invite.title')}
      hasBackButton
      footer={<Button icon="paper-plane-outline" isIconDirectional label={t('team.invite.send')} {...buttonProps} />}
    >
      {formError && <Banner tone="error" title={formError} />}
      <FormCard title={t('team.invite.person')} icon="person-add-outline">
        <FormTextField
          control={form.control}
          name="email"
          label={t('team.invite.email')}
          hint={t('team.invite.emailHint')}
          icon="mail-outline"
          placeholder="name@example.com"
          isLtr
          inputMode="email"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormCard>
      <FormProvider {...form}>
        <RoleField />
        <BranchesField branches={branches} description={t('team.access.branchesHint')} />
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
