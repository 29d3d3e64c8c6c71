import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateProduct } from '@/src/api/product-writes';
import type { Branch, Category } from '@/src/api/schema';
import { Button } from '@/src/components/button';
import { Screen } from '@/src/components/screen';
import { useFormSubmit } from '@/src/components/use-form-submit';
import { spacing } from '@/src/theme/spacing';

import { ProductFields } from './product-fields';
import { buildNewProduct } from './product-requests';
import type { ProductDraft } from './product-schema';
import { SaveError } from './save-error';
import { useProductForm } from './use-product-form';

type SaveAction = 'close' | 'addAnother';

interface NewProductFormProps {
  initialDraft: ProductDraft;
  categories: Category[];
  branches: Branch[];
  onAddAnother(categoryId: string): void;
}

export function NewProductForm({ initialDraft, categories, branches, onAddAnother }: NewProductFormProps) {
  const { t } = useTranslation();
  const createProduct = useCreateProduct();
  const { form, guard, isUploading, trackUpload, showSuccess, closeEditor } = useProductForm(initialDraft);
  const [busyAction, setBusyAction] = useState<SaveAction>('close');
  // A ref, because the submission starts before the next render.
  const requestedAction = useRef<SaveAction>('close');
  const branchIds = branches.map(({ id }) => id);

  const { submit, buttonProps } = useFormSubmit(form, async (values) => {
    const action = requestedAction.current;
    setBusyAction(action);
    const product = await createProduct.mutateAsync(buildNewProduct(values, branchIds, branchIds));
    showSuccess('product.saved', product);
    if (action === 'addAnother') onAddAnother(product.categoryId);
    else closeEditor();
  });

  function saveProduct(action: SaveAction): void {
    requestedAction.current = action;
    submit();
  }

  const isDisabled = buttonProps.disabled || buttonProps.isBusy || isUploading;
  const footer = (
    <>
      <SaveError errors={form.formState.errors} />
      <View style={styles.buttons}>
        <Button
          variant="outline"
          label={t('product.saveAndAdd')}
          isBusy={createProduct.isPending && busyAction === 'addAnother'}
          disabled={isDisabled}
          onPress={() => saveProduct('addAnother')}
          style={styles.button}
        />
        <Button
          icon="checkmark"
          label={t('product.save')}
          isBusy={createProduct.isPending && busyAction === 'close'}
          disabled={isDisabled}
          onPress={() => saveProduct('close')}
          style={styles.button}
        />
      </View>
    </>
  );

  return (
    <Screen title={t('product.newTitle')} hasBackButton footer={footer}>
      <FormProvider {...form}>
        <ProductFields categories={categories} branches={branches} onUploadBusyChange={trackUpload} />
      </FormProvider>
      {guard.discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The widths follow the labels, because equal halves would break "Save and add another" at 360 points.
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1 },
});
