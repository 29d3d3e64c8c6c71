import { create } from 'zustand';

import type { BannerContent } from './banner';

interface ToastState {
  toast: (BannerContent & { id: number }) | null;
  /** Mounted `ToastHost` instances, lowest first. The last one displays `toast`. */
  hostIds: string[];
}

export const useToastStore = create<ToastState>(() => ({ toast: null, hostIds: [] }));

export function clearToast() {
  useToastStore.setState({ toast: null });
}

/** Returns the function that unregisters `hostId`. A toast does not outlive the last host. */
export function registerToastHost(hostId: string, isInModal: boolean) {
  useToastStore.setState(({ hostIds }) => ({ hostIds: isInModal ? [...hostIds, hostId] : [hostId, ...hostIds] }));
  return () =>
    useToastStore.setState((state) => {
      const hostIds = state.hostIds.filter((id) => id !== hostId);
      return { hostIds, toast: hostIds.length > 0 ? state.toast : null };
    });
}
