import { useTranslation } from 'react-i18next';

import type { Category } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { QueryFallback } from '@/src/components/query-fallback';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';
import { RoundButton } from '@/src/components/round-button';
import { Screen } from '@/src/components/screen';
import { canEditMenu } from '@/src/lib/roles';
import { useIsOnline } from '@/src/lib/use-is-online';

import { EmptyMenu } from '../empty-menu';
import { groupProductsByCategory } from '../list/menu-items';
import { useMenu } from '../use-menu';
import { CategoryList } from './category-list';
import { DeleteCategorySheet } from './delete-category-sheet';
import { useCategorySheet } from './use-category-sheet';
import { useSheetState } from './use-sheet-state';

function CategoryEditor() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const menu = useMenu();
  const { categorySheet, openNewCategory, openRename } = useCategorySheet();
  const deletion = useSheetState<Category>();
  const categories = menu.data?.categories ?? [];
  const productsByCategoryId = groupProductsByCategory(menu.data?.products ?? []);

  // The sheets are outside `Screen`, which remounts its children when `isScrollable` changes.
  return (
    <>
      <Screen
        title={t('menu.categories.title')}
        hasBackButton
        isScrollable={categories.length === 0}
        action={
          <RoundButton
            variant="brand"
            icon="add"
            label={t('menu.addCategory')}
            disabled={!isOnline}
            onPress={openNewCategory}
          />
        }
      >
        {!menu.data && <QueryFallback query={menu} skeleton={<ListSkeleton />} />}
        {menu.data && categories.length === 0 && <EmptyMenu canEdit onAddCategory={openNewCategory} />}
        {categories.length > 0 && (
          <CategoryList
            categories={categories}
            header={<RefreshErrorBanner query={menu} />}
            getProductCount={({ id }) => productsByCategoryId.get(id)?.length ?? 0}
            onRename={openRename}
            onDelete={deletion.open}
          />
        )}
      </Screen>
      {categorySheet}
      {deletion.subject && (
        <DeleteCategorySheet
          category={deletion.subject}
          hasProducts={productsByCategoryId.has(deletion.subject.id)}
          isVisible={deletion.isVisible}
          onClose={deletion.close}
        />
      )}
    </>
  );
}

export function CategoriesScreen() {
  const { t } = useTranslation();
  if (canEditMenu(useWorkspace().role)) return <CategoryEditor />;
  return (
    <Screen title={t('menu.categories.title')} hasBackButton>
      <EmptyState illustration="locked" title={t('common.forbidden.title')} detail={t('common.forbidden.detail')} />
    </Screen>
  );
}
