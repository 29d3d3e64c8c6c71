import { useEffect, useMemo, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateProduct, useDeleteProduct, useUpdateProduct } from '@/src/api/product-writes';
import type { Branch, Category, Product } from '@/src/api/schema';
import { Banner } from '@/src/components/banner';
import { Button } from '@/src/components/button';
import { DeleteConfirmation } from '@/src/components/delete-confirmation';
import { RoundButton } from '@/src/components/round-button';
import { Screen } from '@/src/components/screen';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';
import { hasErrorStatus } from '@/src/lib/request-errors';

import { openDuplicate } from './editor-navigation';
import { createProductDraft } from './product-draft';
import { ProductFields } from './product-fields';
import { buildNewProduct, buildProductChanges, listEditedFields } from './product-requests';
import type { ValidProduct } from './product-schema';
import { SaveError } from './save-error';
import { useProductForm } from './use-product-form';

interface EditProductFormProps {
  /** The last known state, which outlives a deletion. */
  product: Product;
  isOnMenu: boolean;
  categories: Category[];
  branches: Branch[];
}

export function EditProductForm({ product, isOnMenu, categories, branches }: EditProductFormProps) {
  const { t } = useTranslation();
  const name = isolateText(localizeName(product, useLanguage()));
  const createProduct = useCreateProduct();
  const updateProduct = useUpdateProduct(product.id);
  const deleteProduct = useDeleteProduct(product.id);
  const savedDraft = useMemo(() => createProductDraft(product), [product]);
  const { form, guard, isUploading, trackUpload, showSuccess, closeEditor } = useProductForm(savedDraft);
  const { isDirty, defaultValues: initialDraft = {}, errors } = form.formState;
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const isDeletedElsewhere = !isOnMenu && !deleteProduct.isPending && !deleteProduct.isSuccess;
  const branchIds = branches.map(({ id }) => id);

  // The form can open from an outdated cache, so it follows the server until the user edits it.
  useEffect(() => {
    if (!isDirty && listEditedFields(savedDraft, form.getValues()).length > 0) form.reset(savedDraft);
  }, [form, isDirty, savedDraft]);

  function sendProduct(values: ValidProduct): Promise<Product> {
    if (isDeletedElsewhere) {
      return createProduct.mutateAsync(buildNewProduct(values, product.availableBranchIds, branchIds));
    }
    const editedFields = listEditedFields(form.getValues(), initialDraft);
    return updateProduct.mutateAsync(buildProductChanges(values, editedFields, branchIds));
  }

  const { buttonProps } = useFormSubmit(form, async (values) => {
    try {
      showSuccess('product.saved', await sendProduct(values));
      closeEditor();
    } catch (error) {
      // A 404 removes the product from the cache, and the save bar then explains the deletion.
      if (isDeletedElsewhere || !hasErrorStatus(error, 404)) throw error;
    }
  });
  const deletionProps = useActionSubmit(async () => {
    await deleteProduct.mutateAsync();
    showSuccess('product.delete.done', product);
    closeEditor();
  }, t('product.missing.title'));

  function duplicateProduct(): void {
    guard.confirmDiscard(() => {
      guard.allowLeave();
      openDuplicate(product.id);
    });
  }

  const saveBar = (
    <>
      {isDeletedElsewhere && (
        <Banner
          tone="warning"
          title={t('product.deletedMeanwhile.title')}
          detail={t('product.deletedMeanwhile.detail')}
        />
      )}
      <SaveError errors={errors} />
      <Button
        icon="checkmark"
        label={t(isDeletedElsewhere ? 'product.saveAsNew' : 'product.saveChanges')}
        {...buttonProps}
        disabled={buttonProps.disabled || isUploading}
      />
    </>
  );

  return (
    <Screen
      title={t('product.editTitle')}
      hasBackButton
      action={isOnMenu && <RoundButton icon="copy-outline" label={t('product.duplicate')} onPress={duplicateProduct} />}
      footer={(isDeletedElsewhere || !isConfirmingDeletion) && saveBar}
    >
      <FormProvider {...form}>
        <ProductFields categories={categories} branches={branches} product={product} onUploadBusyChange={trackUpload} />
      </FormProvider>
      {!isDeletedElsewhere && (
        <DeleteConfirmation
          label={t('product.delete.label')}
          message={t('product.delete.message', { name })}
          keepLabel={t('product.delete.keep')}
          confirmButton={{ label: t('product.delete.confirm'), ...deletionProps }}
          isConfirming={isConfirmingDeletion}
          onConfirmingChange={setIsConfirmingDeletion}
        />
      )}
      {guard.discardSheet}
    </Screen>
  );
}
