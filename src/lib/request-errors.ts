import type { ErrorBody } from '@/src/api/schema';

/** The server refused the request with a 4xx status. Callers decide by `body.code`, never by the message. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`Request refused with status ${status} and code ${body.code}`);
  }
}

export type TransportFailure = 'timeout' | 'network' | 'server';

/** The request got no usable answer, so a write may or may not have been applied. */
export class TransportError extends Error {
  constructor(
    readonly failure: TransportFailure,
    options?: ErrorOptions,
  ) {
    super(`Request failed with failure type ${failure}`, options);
  }
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.body.code === code;
}

export function hasErrorStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
