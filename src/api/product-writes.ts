import { useMutation } from '@tanstack/react-query';

import { hasErrorStatus } from '@/src/lib/request-errors';

import { useApi } from './api-context';
import { getBody } from './client';
import { useListCache } from './list-cache';
import { fetchProducts } from './products';
import { queryKeys } from './query-keys';
import type { NewProductRequest, Product, ProductUpdateRequest } from './schema';
import { hasSameNames, useCreateMutation } from './use-create-mutation';
import { useWorkspace } from './workspaces';

function useProductCache() {
  return useListCache<Product>(queryKeys.products(useWorkspace().id));
}

export function useCreateProduct() {
  const api = useApi();
  const { id } = useWorkspace();
  return useCreateMutation<Product, NewProductRequest>({
    queryKey: queryKeys.products(id),
    fetchItems: () => fetchProducts(api, id),
    createItem: (body) => getBody(api.POST('/workspaces/{id}/products', { params: { path: { id } }, body })),
    updateItem: (product, body) => getBody(api.PATCH('/products/{id}', { params: { path: { id: product.id } }, body })),
    isCreatedFrom: (product, body) => product.categoryId === body.categoryId && hasSameNames(product, body),
  });
}

export function useUpdateProduct(id: string) {
  const api = useApi();
  const productCache = useProductCache();
  return useMutation({
    mutationFn: (body: ProductUpdateRequest) =>
      getBody(api.PATCH('/products/{id}', { params: { path: { id } }, body })),
    onSuccess: productCache.saveItem,
    onError: (error) => (hasErrorStatus(error, 404) ? productCache.removeItem(id) : productCache.refetch()),
  });
}

export function useDeleteProduct(id: string) {
  const api = useApi();
  const productCache = useProductCache();
  return useMutation({
    mutationFn: () => api.DELETE('/products/{id}', { params: { path: { id } } }),
    onSuccess: () => productCache.removeItem(id),
    onError: productCache.refetch,
  });
}
