import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useBranches } from '@/src/api/branches';
import { useCategories } from '@/src/api/categories';
import { useProducts } from '@/src/api/products';
import type { Branch, Category, Product } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { EmptyState } from '@/src/components/empty-state';
import { QueryFallback } from '@/src/components/query-fallback';
import { Screen } from '@/src/components/screen';
import { Skeleton } from '@/src/components/skeleton';
import { SkeletonGroup } from '@/src/components/skeleton-group';
import { canEditMenu } from '@/src/lib/roles';
import { radii, spacing } from '@/src/theme/spacing';

import { dismissToMenu } from './editor-navigation';

interface EditorData {
  categories: Category[];
  branches: Branch[];
  /** The last known state of the product with `productId`. */
  product?: Product;
  isOnMenu: boolean;
}

interface EditorLoaderProps {
  title: string;
  /** The product to edit or to duplicate. */
  productId?: string;
  children(data: EditorData): ReactNode;
}

function EditorSkeleton() {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={148} height={148} radius={radii.sheet} />
      <Skeleton width={120} height={44} radius={radii.full} />
      <Skeleton width="100%" height={300} radius={radii.card} />
      <Skeleton width="100%" height={72} radius={radii.card} />
    </SkeletonGroup>
  );
}

/** Renders `children` once the user may edit the menu and its data is present, and the reason otherwise. */
export function EditorLoader({ title, productId, children }: EditorLoaderProps) {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const productsQuery = useProducts();
  const categoriesQuery = useCategories();
  const branchesQuery = useBranches();
  const listedProduct = productsQuery.data?.find(({ id }) => id === productId);
  // Keeps the form and its draft on screen when another device deletes the product.
  const [product, setProduct] = useState(listedProduct);
  if (listedProduct && listedProduct !== product) setProduct(listedProduct);

  const menuAction = { label: t('product.backToMenu'), onPress: dismissToMenu };
  const renderFrame = (content: ReactNode) => (
    <Screen title={title} hasBackButton>
      {content}
    </Screen>
  );

  if (!canEditMenu(role)) {
    return renderFrame(
      <EmptyState
        illustration="locked"
        title={t('common.forbidden.title')}
        detail={t('product.forbidden')}
        action={menuAction}
      />,
    );
  }
  if (!productsQuery.data || !categoriesQuery.data || !branchesQuery.data) {
    const pendingQuery = [productsQuery, categoriesQuery].find(({ data }) => !data) ?? branchesQuery;
    return renderFrame(<QueryFallback query={pendingQuery} skeleton={<EditorSkeleton />} />);
  }
  if (productId && !product) {
    // The cached list can be older than the product.
    if (productsQuery.isFetching) return renderFrame(<EditorSkeleton />);
    return renderFrame(
      <EmptyState
        illustration="menu"
        title={t('product.missing.title')}
        detail={t('product.missing.detail')}
        action={menuAction}
      />,
    );
  }
  return children({
    categories: categoriesQuery.data,
    branches: branchesQuery.data,
    product,
    isOnMenu: !!listedProduct,
  });
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md },
});
