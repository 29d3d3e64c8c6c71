import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/src/services/services-context';

import { useApi } from './api-context';
import { getBody } from './client';
import { endSession, startSession } from './session';

export function useSignIn() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { email: string; password: string }) => getBody(api.POST('/auth/login', { body })),
    onSuccess: (session) => startSession(services, queryClient, session),
  });
}

export function useSignOut() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.POST('/auth/logout'),
    // A shared phone must be able to drop its token and cache even when the server cannot be reached.
    onSettled: () => endSession(services, queryClient, 'signed_out'),
  });
}
