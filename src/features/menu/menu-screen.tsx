import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSelectedBranch } from '@/src/api/branches';
import { useWorkspace } from '@/src/api/workspaces';
import { ListSkeleton } from '@/src/components/list-skeleton';
import { Note } from '@/src/components/note';
import { QueryFallback } from '@/src/components/query-fallback';
import { RefreshErrorBanner } from '@/src/components/refresh-error-banner';
import { RoundButton } from '@/src/components/round-button';
import { Screen } from '@/src/components/screen';
import { SearchField } from '@/src/components/search-field';
import { TextLink } from '@/src/components/text-link';
import { canEditMenu } from '@/src/lib/roles';
import { useIsOnline } from '@/src/lib/use-is-online';
import { colors } from '@/src/theme/colors';
import { sizes, spacing } from '@/src/theme/spacing';

import { useCategorySheet } from './categories/use-category-sheet';
import { useSheetState } from './categories/use-sheet-state';
import { EmptyMenu } from './empty-menu';
import { BranchButton } from './list/branch-button';
import { CategoryChips } from './list/category-chips';
import { NoSearchResults } from './list/no-search-results';
import { ProductList } from './list/product-list';
import { openMenuImport, openNewProduct } from './menu-navigation';
import { StockSheet } from './stock/stock-sheet';
import { useMenu } from './use-menu';

export function MenuScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ categoryId?: string }>();
  const canEdit = canEditMenu(useWorkspace().role);
  const isOnline = useIsOnline();
  const branch = useSelectedBranch();
  const menu = useMenu();
  const { categorySheet, openNewCategory } = useCategorySheet();
  const stockSheet = useSheetState<string>();
  const stockProduct = menu.data?.products.find(({ id }) => id === stockSheet.subject);
  const [searchInput, setSearchInput] = useState('');
  const search = useDeferredValue(searchInput);
  const categories = menu.data?.categories ?? [];
  // The selected category can be deleted on another device.
  const categoryId = categories.find(({ id }) => id === params.categoryId)?.id;
  const hasCategories = categories.length > 0;

  const addProductButton = (
    <RoundButton
      variant="brand"
      icon="add"
      label={t('menu.addProduct')}
      disabled={!isOnline}
      onPress={() => openNewProduct(categoryId)}
    />
  );

  return (
    <Screen
      title={t('menu.title')}
      isTab
      maxWidth={sizes.wideContentMaxWidth}
      isScrollable={false}
      action={canEdit && addProductButton}
    >
      {hasCategories && (
        <View style={styles.toolbar}>
          <View style={styles.actions}>
            {branch && <BranchButton branch={branch} />}
            {canEdit && (
              <TextLink icon="add" label={t('menu.addCategory')} disabled={!isOnline} onPress={openNewCategory} />
            )}
          </View>
          <View style={styles.actions}>
            <View style={styles.search}>
              <SearchField value={searchInput} onChangeText={setSearchInput} placeholder={t('menu.search')} />
            </View>
            {canEdit && (
              <RoundButton icon="document-text-outline" label={t('spreadsheet.title')} onPress={openMenuImport} />
            )}
          </View>
          <CategoryChips categories={categories} selectedId={categoryId} canEdit={canEdit} />
        </View>
      )}
      {menu.data ? (
        <ProductList
          {...menu.data}
          branchId={branch?.id}
          search={search}
          categoryId={categoryId}
          onOpenStock={stockSheet.open}
          header={
            <View style={styles.notices}>
              <RefreshErrorBanner query={menu} />
              {hasCategories && !branch && <Note icon="storefront-outline" text={t('menu.noBranch')} />}
            </View>
          }
          emptyState={
            hasCategories ? (
              <NoSearchResults search={search} categoryId={categoryId} onClearSearch={() => setSearchInput('')} />
            ) : (
              <EmptyMenu canEdit={canEdit} onAddCategory={openNewCategory} />
            )
          }
        />
      ) : (
        <View style={styles.fallback}>
          <QueryFallback query={menu} skeleton={<ListSkeleton rowCount={7} />} />
        </View>
      )}
      {categorySheet}
      {stockProduct && branch && (
        <StockSheet
          product={stockProduct}
          branch={branch}
          isVisible={stockSheet.isVisible}
          onClose={stockSheet.close}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.separator,
  },
  actions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  search: { flex: 1 },
  notices: { gap: spacing.sm, paddingTop: spacing.sm },
  fallback: { flex: 1, overflow: 'hidden', padding: spacing.lg },
});
