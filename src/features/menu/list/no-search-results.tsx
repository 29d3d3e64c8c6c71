import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/src/components/empty-state';
import { isolateText } from '@/src/lib/bidi';

import { selectCategory } from '../menu-navigation';
import type { MenuFilter } from './menu-items';

export function NoSearchResults({ search, categoryId, onClearSearch }: MenuFilter & { onClearSearch(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('menu.noResults.title', { search: isolateText(search.trim()) })}
      detail={t('menu.noResults.detail')}
      action={
        categoryId
          ? { label: t('menu.noResults.searchAll'), onPress: () => selectCategory(undefined) }
          : { label: t('menu.noResults.showAll'), onPress: onClearSearch }
      }
    />
  );
}
