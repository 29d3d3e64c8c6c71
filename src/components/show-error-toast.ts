import { getErrorMessage } from '@/src/i18n/get-error-message';
import { i18n } from '@/src/i18n/i18n';
import { hasErrorCode, hasErrorStatus, TransportError } from '@/src/lib/request-errors';

import { showToast } from './show-toast';

/** Reports a failed request. `retry` is offered only when repeating the request can succeed. */
export function showErrorToast(error: unknown, retry?: () => void): void {
  // A 401 ends the session, and the sign-in screen explains that.
  if (hasErrorStatus(error, 401)) return;
  showToast({
    tone: hasErrorCode(error, 'order_changed') ? 'warning' : 'error',
    title: getErrorMessage(error),
    action: retry && error instanceof TransportError ? { label: i18n.t('common.retry'), onPress: retry } : undefined,
  });
}
