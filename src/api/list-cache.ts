import { useQueryClient, type QueryKey } from '@tanstack/react-query';

/**
 * Applies the result of a write to the cached list at `queryKey`, so that the screen changes at once. The refetch
 * that follows restores the server's order and supersedes a request that started before the write.
 */
export function useListCache<Item extends { id: string }>(queryKey: QueryKey) {
  const queryClient = useQueryClient();

  function refetch(): void {
    void queryClient.invalidateQueries({ queryKey });
  }

  function updateItems(update: (items: Item[]) => Item[]): void {
    queryClient.setQueryData<Item[]>(queryKey, (items) => items && update(items));
    refetch();
  }

  function saveItem(item: Item): void {
    updateItems((items) =>
      items.some(({ id }) => id === item.id) ? items.map((old) => (old.id === item.id ? item : old)) : [...items, item],
    );
  }

  function removeItem(id: string): void {
    updateItems((items) => items.filter((item) => item.id !== id));
  }

  return { saveItem, removeItem, refetch };
}
