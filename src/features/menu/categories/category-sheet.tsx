import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateCategory, useRenameCategory, type CategoryNames } from '@/src/api/categories';
import type { Category } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { ButtonRow } from '@/src/components/button-row';
import { NamePairFields } from '@/src/components/name-pair-fields';
import { Sheet } from '@/src/components/sheet';
import { showToast } from '@/src/components/show-toast';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { useLanguage } from '@/src/i18n/use-language';
import { hasErrorStatus } from '@/src/lib/request-errors';
import { createNamePairSchema } from '@/src/lib/text-rules';

interface CategorySheetProps {
  /** The category to rename. Without it, the sheet adds one. */
  category?: Category;
  isVisible: boolean;
  onClose(): void;
}

export function CategorySheet({ category, isVisible, onClose }: CategorySheetProps) {
  const { t } = useTranslation();
  const createCategory = useCreateCategory();
  const renameCategory = useRenameCategory();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const form = useForm({
    resolver: zodResolver(createNamePairSchema(t, useLanguage())),
    defaultValues: { nameEn: category?.nameEn ?? '', nameAr: category?.nameAr ?? '' },
  });
  const { isDirty } = form.formState;

  async function saveCategory(names: CategoryNames): Promise<void> {
    await (category ? renameCategory.mutateAsync({ id: category.id, ...names }) : createCategory.mutateAsync(names));
    onClose();
    showToast({ tone: 'success', title: t(category ? 'menu.categories.renamed' : 'menu.categories.added') });
  }

  const { buttonProps, formError } = useFormSubmit(form, saveCategory);
  const refusal = hasErrorStatus(renameCategory.error, 404) ? t('menu.categories.deletedMeanwhile') : formError;

  // The question replaces the button, because a second sheet would have to close together with this one.
  const discardQuestion = (
    <>
      <Banner tone="warning" title={t('forms.discard.title')} />
      <ButtonRow>
        <Button variant="tonal" label={t('forms.discard.cancel')} onPress={() => setIsConfirmingDiscard(false)} />
        <Button variant="danger" label={t('forms.discard.confirm')} onPress={onClose} />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
      title={t(category ? 'menu.categories.rename' : 'menu.addCategory')}
      footer={isConfirmingDiscard ? discardQuestion : <Button label={t('menu.categories.save')} {...buttonProps} />}
    >
      {!!refusal && <Banner tone="error" title={refusal} />}
      <FormProvider {...form}>
        <NamePairFields />
      </FormProvider>
    </Sheet>
  );
}
