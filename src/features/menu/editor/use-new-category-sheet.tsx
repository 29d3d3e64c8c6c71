import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/src/api/query-keys';
import type { Category } from '@/src/api/schema';
import { useWorkspace } from '@/src/api/workspaces';
import { CategorySheet } from '@/src/features/menu/categories/category-sheet';
import { useSheetState } from '@/src/features/menu/categories/use-sheet-state';

/** Calls `onAdded` with the category that was added while the sheet was open. The caller renders `categorySheet`. */
export function useNewCategorySheet(onAdded: (category: Category) => void) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.categories(useWorkspace().id);
  const { key, subject: previousIds = [], isVisible, open, close } = useSheetState<string[]>();
  // The sheet closes before the next render, so only the cache has the new category by then.
  const getCategories = () => queryClient.getQueryData<Category[]>(queryKey) ?? [];

  function closeSheet(): void {
    const addedCategory = getCategories().findLast(({ id }) => !previousIds.includes(id));
    if (addedCategory) onAdded(addedCategory);
    close();
  }

  return {
    categorySheet: <CategorySheet key={key} isVisible={isVisible} onClose={closeSheet} />,
    openSheet: () => open(getCategories().map(({ id }) => id)),
  };
}
