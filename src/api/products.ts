import { useQuery } from '@tanstack/react-query';

import { useApi } from './api-context';
import { getBody } from './client';
import { queryKeys } from './query-keys';
import { useWorkspace } from './workspaces';

/** Every product of the selected workspace, with its variant groups. */
export function useProducts() {
  const api = useApi();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: queryKeys.products(id),
    queryFn: () => getBody(api.GET('/workspaces/{id}/products', { params: { path: { id } } })),
  });
}
