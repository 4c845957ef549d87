import { translateErrorCode } from '@/i18n/translateErrorCode';
import { isRetryableStatus } from '@/lib/backoff';

import type { ErrorBody } from './schema';

/** A failure whose `code` has a translation in the `errors` of an i18n area. */
export class CodedError extends Error {
  readonly code: string;

  constructor(code: string, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}

/** A response with a status outside 2xx. */
export class ApiError extends CodedError {
  readonly status: number;
  readonly fields: Record<string, string>;

  constructor(status: number, body: Partial<ErrorBody>) {
    // A proxy answers 502 to 504 without a code when the server is down.
    super(body.code ?? (status > 501 ? 'network' : 'unknown'), body.message ?? `HTTP ${status}`);
    this.status = status;
    this.fields = body.fields ?? {};
  }
}

export function getErrorCode(error: unknown): string {
  return error instanceof CodedError ? error.code : 'unknown';
}

export function isNetworkError(error: unknown): boolean {
  return getErrorCode(error) === 'network';
}

export function isUnauthorizedError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}

/** A 401 is retried too: queued work continues after the user's next sign-in. */
export function isRetryableError(error: unknown): boolean {
  return error instanceof ApiError
    ? error.status === 401 || isRetryableStatus(error.status)
    : isNetworkError(error);
}

/** Returns the sentence to show for `error`, in the current language. */
export function getErrorMessage(error: unknown): string {
  return translateErrorCode(getErrorCode(error));
}
