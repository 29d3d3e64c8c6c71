import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useMe, useUpdateMe } from '@/src/api/me';
import type { User } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { FormTextField } from '@/src/components/form-text-field';
import { ImageField } from '@/src/components/image-field';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';
import { showToast } from '@/src/components/show-toast';
import { TextField } from '@/src/components/text-field';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { createDisplayNameSchema } from '@/src/lib/display-name';

function createProfileSchema(t: TFunction) {
  return z.object({ displayName: createDisplayNameSchema(t), photoUrl: z.string().nullable() });
}

function ProfileForm({ user: { displayName, photoUrl, email } }: { user: User }) {
  const { t } = useTranslation();
  const updateMe = useUpdateMe();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({ resolver: zodResolver(createProfileSchema(t)), defaultValues: { displayName, photoUrl } });
  const { discardSheet, allowLeave } = useDiscardGuard(form.formState.isDirty || isUploading);
  const { buttonProps, formError } = useFormSubmit(form, async (values) => {
    await updateMe.mutateAsync(values);
    showToast({ tone: 'success', title: t('settings.profile.saved') });
    allowLeave();
    router.dismissTo('/settings');
  });

  return (
    <Screen
      title={t('settings.profile.title')}
      hasBackButton
      footer={
        <Button
          icon="checkmark"
          label={t('settings.save')}
          {...buttonProps}
          disabled={buttonProps.disabled || isUploading}
        />
      }
    >
      {formError && <Banner tone="error" title={formError} />}
      <Card>
        <Controller
          control={form.control}
          name="photoUrl"
          render={({ field, fieldState }) => (
            <ImageField
              shape="avatar"
              label={t('settings.profile.photo')}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
              onBusyChange={setIsUploading}
            />
          )}
        />
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('settings.profile.name')}
          autoComplete="name"
        />
        <TextField label={t('auth.email')} value={email} readOnly isLtr />
      </Card>
      {discardSheet}
    </Screen>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const meQuery = useMe();
  if (meQuery.data) return <ProfileForm user={meQuery.data} />;

  return (
    <Screen title={t('settings.profile.title')} hasBackButton>
      <QueryFallback query={meQuery} skeleton={<ListSkeleton rowCount={2} />} />
    </Screen>
  );
}
