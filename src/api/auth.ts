import { useMutation, useQueryClient } from '@tanstack/react-query';

import { TransportError } from '@/src/lib/request-errors';
import { useServices } from '@/src/services/services-context';
import { useSessionStore } from '@/src/stores/session-store';

import { useApi } from './api-context';
import { getBody } from './client';
import { queryKeys } from './query-keys';
import { endSession, startSession } from './session';

export function useRegister() {
  const api = useApi();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body: { displayName: string; email: string; password: string }) =>
      getBody(api.POST('/auth/register', { body })),
    onSuccess: (session) => startSession(services, queryClient, session),
  });
}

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

/** Reloads the account. A mutation, so that its caller gets the outcome of this one request without a retry. */
export function useCheckVerification() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => getBody(api.GET('/me')),
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}

export function useResendVerification() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.POST('/auth/verify/resend'),
    // The account carries the end of the new cooldown.
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.me }),
  });
}

export function useConfirmEmail() {
  const api = useApi();
  const checkVerification = useCheckVerification();
  return useMutation({
    mutationFn: (code: string) => api.POST('/auth/verify/confirm', { body: { code } }),
    onSettled: async (_response, error) => {
      if (error instanceof TransportError || !useSessionStore.getState().token) return;
      // The route guards read the cached account. If this reload fails, the Verify screen offers it again.
      await Promise.allSettled([checkVerification.mutateAsync()]);
    },
  });
}

export function useRequestPasswordReset() {
  const api = useApi();
  return useMutation({ mutationFn: (body: { email: string }) => api.POST('/auth/forgot', { body }) });
}

export function useResetPassword() {
  const api = useApi();
  const signOut = useSignOut();
  return useMutation({
    mutationFn: (body: { code: string; password: string }) => api.POST('/auth/reset', { body }),
    onSuccess: async () => {
      // The code can belong to another account than the one signed in here, whose session the reset leaves active.
      if (useSessionStore.getState().token) await Promise.allSettled([signOut.mutateAsync()]);
    },
  });
}
