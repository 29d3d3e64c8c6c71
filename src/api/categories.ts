import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './api-context';
import { getBody, type ApiClient } from './client';
import { useListCache } from './list-cache';
import { queryKeys } from './query-keys';
import type { Category } from './schema';
import { hasSameNames, useCreateMutation } from './use-create-mutation';
import { useWorkspace } from './workspaces';

export type CategoryNames = Pick<Category, 'nameEn' | 'nameAr'>;

function fetchCategories(api: ApiClient, id: string): Promise<Category[]> {
  return getBody(api.GET('/workspaces/{id}/categories', { params: { path: { id } } }));
}

/** The categories of the selected workspace, in menu order. */
export function useCategories() {
  const api = useApi();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.categories(id),
    queryFn: () => fetchCategories(api, id),
  });
}

export function useCreateCategory() {
  const api = useApi();
  const { id } = useWorkspace();
  return useCreateMutation<Category, CategoryNames>({
    queryKey: queryKeys.categories(id),
    fetchItems: () => fetchCategories(api, id),
    createItem: (body) => getBody(api.POST('/workspaces/{id}/categories', { params: { path: { id } }, body })),
    updateItem: (category, body) =>
      getBody(api.PATCH('/categories/{id}', { params: { path: { id: category.id } }, body })),
    isCreatedFrom: hasSameNames,
  });
}

export function useRenameCategory() {
  const api = useApi();
  const categories = useListCache<Category>(queryKeys.categories(useWorkspace().id));
  return useMutation({
    mutationFn: ({ id, ...body }: CategoryNames & { id: string }) =>
      getBody(api.PATCH('/categories/{id}', { params: { path: { id } }, body })),
    onSuccess: categories.saveItem,
    onError: categories.refetch,
  });
}

export function useDeleteCategory(id: string) {
  const api = useApi();
  const categories = useListCache<Category>(queryKeys.categories(useWorkspace().id));
  return useMutation({
    mutationFn: () => api.DELETE('/categories/{id}', { params: { path: { id } } }),
    onSuccess: () => categories.removeItem(id),
    onError: categories.refetch,
  });
}

/** While a save is pending, `variables` holds the requested order. Saves run in sequence, so the last one wins. */
export function useReorderCategories() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { id } = useWorkspace();
  const queryKey = queryKeys.categories(id);
  return useMutation({
    scope: { id: `category-order:${id}` },
    mutationFn: (categories: Category[]) => {
      const body = { ids: categories.map((category) => category.id) };
      return getBody(api.PUT('/workspaces/{id}/categories/order', { params: { path: { id } }, body }));
    },
    onSuccess: (categories) => queryClient.setQueryData(queryKey, categories),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
