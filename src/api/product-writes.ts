import { useMutation } from '@tanstack/react-query';

import { hasErrorStatus } from '@/src/lib/request-errors';

import { useApi } from './api-context';
import { getBody } from './client';
import { useListCache } from './list-cache';
import { queryKeys } from './query-keys';
import type { NewProductRequest, Product, ProductUpdateRequest } from './schema';
import { useWorkspace } from './workspaces';

function useProductCache() {
  return useListCache<Product>(queryKeys.products(useWorkspace().id));
}

export function useCreateProduct() {
  const api = useApi();
  const { id } = useWorkspace();
  const productCache = useProductCache();
  return useMutation({
    mutationFn: (body: NewProductRequest) =>
      getBody(api.POST('/workspaces/{id}/products', { params: { path: { id } }, body })),
    onSuccess: productCache.saveItem,
    // A request that timed out may have created the product.
    onError: productCache.refetch,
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
