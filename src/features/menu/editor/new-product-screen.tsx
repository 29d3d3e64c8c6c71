import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category, Product } from '@/src/api/schema';

import { EditorLoader } from './editor-loader';
import { NewProductForm } from './new-product-form';
import { createDuplicateDraft, createEmptyDraft } from './product-draft';
import type { ProductDraft } from './product-schema';

export function NewProductScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ categoryId?: string; duplicateOf?: string }>();
  // "Save and add another" mounts a new form, which keeps only the category.
  const [{ formKey, categoryId }, setForm] = useState({ formKey: 0, categoryId: params.categoryId });

  function createInitialDraft(categories: Category[], original: Product | undefined): ProductDraft {
    if (original && formKey === 0) return createDuplicateDraft(t, original);
    const category = categories.length === 1 ? categories[0] : categories.find(({ id }) => id === categoryId);
    return createEmptyDraft(category?.id ?? '');
  }

  return (
    <EditorLoader title={t('product.newTitle')} productId={params.duplicateOf}>
      {({ categories, branches, product }) => (
        <NewProductForm
          key={formKey}
          initialDraft={createInitialDraft(categories, product)}
          categories={categories}
          branches={branches}
          onAddAnother={(savedCategoryId) => setForm({ formKey: formKey + 1, categoryId: savedCategoryId })}
        />
      )}
    </EditorLoader>
  );
}
