import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from './api-context';
import { getBody } from './client';
import { queryKeys } from './query-keys';
import type { UserUpdateRequest } from './schema';

export function useMe() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.me, queryFn: () => getBody(api.GET('/me')) });
}

export function useUpdateMe() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: UserUpdateRequest) => getBody(api.PATCH('/me', { body })),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}
