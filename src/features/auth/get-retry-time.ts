import { hasErrorStatus } from '@/src/lib/request-errors';

/** The instant in epoch milliseconds from which a rate-limited request may be repeated; 0 for any other `error`. */
export function getRetryTime(error: unknown): number {
  return hasErrorStatus(error, 429) && error.body.retryAt ? Date.parse(error.body.retryAt) : 0;
}
