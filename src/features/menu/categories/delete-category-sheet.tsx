import { useTranslation } from 'react-i18next';

import { useDeleteCategory } from '@/src/api/categories';
import type { Category } from '@/src/api/schema';
import { ConfirmSheet } from '@/src/components/confirm-sheet';
import { showToast } from '@/src/components/show-toast';
import { useActionSubmit } from '@/src/components/use-action-submit';
import { useLanguage } from '@/src/i18n/use-language';
import { isolateText } from '@/src/lib/bidi';
import { localizeName } from '@/src/lib/language';

import { returnToMenu } from '../menu-navigation';

interface DeleteCategorySheetProps {
  category: Category;
  hasProducts: boolean;
  isVisible: boolean;
  onClose(): void;
}

/** Asks before an empty category is deleted, and explains why one with products cannot be. */
export function DeleteCategorySheet({ category, hasProducts, ...sheetProps }: DeleteCategorySheetProps) {
  const { t } = useTranslation();
  const name = isolateText(localizeName(category, useLanguage()));
  const deleteCategory = useDeleteCategory(category.id);
  const { onPress, isBusy, disabled } = useActionSubmit(async () => {
    await deleteCategory.mutateAsync();
    sheetProps.onClose();
    showToast({ tone: 'success', title: t('menu.categories.deleted') });
  }, t('menu.categories.deletedMeanwhile'));

  function showProducts(): void {
    sheetProps.onClose();
    returnToMenu(category.id);
  }

  if (hasProducts) {
    return (
      <ConfirmSheet
        {...sheetProps}
        title={t('menu.categories.notEmptyTitle', { category: name })}
        message={t('menu.categories.notEmptyMessage')}
        confirmLabel={t('menu.categories.showProducts')}
        cancelLabel={t('common.ok')}
        onConfirm={showProducts}
      />
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('menu.categories.deleteTitle', { category: name })}
      message={t('menu.categories.deleteMessage')}
      confirmLabel={t('menu.categories.delete')}
      cancelLabel={t('menu.categories.keep')}
      isDestructive
      isBusy={isBusy}
      isConfirmDisabled={disabled}
      onConfirm={onPress}
    />
  );
}
