import { ApiError, TransportError } from '@/src/lib/request-errors';

import { i18n } from './i18n';

/** The text to show for a failed request. The server writes its refusals in the language of the request. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError) return error.body.message;
  if (error instanceof TransportError) return i18n.t(`common.errors.${error.failure}`);
  return i18n.t('common.errors.unexpected');
}
