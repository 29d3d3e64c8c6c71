import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Product } from '@/src/api/schema';
import { showToast } from '@/src/components/show-toast';
import { useDiscardGuard } from '@/src/components/use-discard-guard';
import { usePendingUploads } from '@/src/components/use-pending-uploads';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { dismissToMenu } from './editor-navigation';
import { createProductSchema, type ProductDraft } from './product-schema';

/** What the forms of a new and of a saved product share. */
export function useProductForm(initialDraft: ProductDraft) {
  const { t } = useTranslation();
  const language = useLanguage();
  const resolver = useMemo(() => zodResolver(createProductSchema(t, language)), [t, language]);
  const form = useForm({ resolver, defaultValues: initialDraft });
  const { isUploading, trackUpload } = usePendingUploads();
  const guard = useDiscardGuard(form.formState.isDirty || isUploading);

  function showSuccess(messageKey: 'product.saved' | 'product.delete.done', product: Product): void {
    showToast({ tone: 'success', title: t(messageKey, { name: isolateText(localizeName(product, language)) }) });
  }

  function closeEditor(): void {
    guard.allowLeave();
    dismissToMenu();
  }

  return { form, guard, isUploading, trackUpload, showSuccess, closeEditor };
}
