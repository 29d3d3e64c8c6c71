import type { Category } from '@/src/api/schema';

import { CategorySheet } from './category-sheet';
import { useSheetState } from './use-sheet-state';

/** The screen renders `categorySheet`. */
export function useCategorySheet() {
  const { key, subject, isVisible, open, close } = useSheetState<Category>();
  return {
    categorySheet: <CategorySheet key={key} category={subject} isVisible={isVisible} onClose={close} />,
    openNewCategory: () => open(),
    openRename: open,
  };
}
