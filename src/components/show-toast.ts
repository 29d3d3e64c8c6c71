import type { BannerContent } from './banner';
import { useToastStore } from './toast-store';

let nextToastId = 1;

/** Replaces the visible toast. Each call is announced to screen readers, even when `content` repeats. */
export function showToast(content: BannerContent) {
  useToastStore.setState({ toast: { ...content, id: nextToastId++ } });
}
