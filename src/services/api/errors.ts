import type { ApiSchemas } from './types';

export type ApiErrorCode = ApiSchemas['ErrorCode'];

/** No usable answer: a timeout, no network, or a server that is down. A retry may succeed. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** The API understood the request and rejected it. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly code: ApiErrorCode;
  readonly retryAfterSeconds: number | null;

  constructor(body: ApiSchemas['ErrorResponse']) {
    super(`${body.code}: ${body.message}`);
    this.code = body.code;
    this.retryAfterSeconds = body.retryAfterSeconds;
  }
}

const OUTAGE_CODES: ApiErrorCode[] = ['internal_error', 'database_unavailable'];

function isErrorResponse(body: unknown): body is ApiSchemas['ErrorResponse'] {
  return typeof body === 'object' && body !== null && 'code' in body && 'fields' in body;
}

/** Converts the body of a failed response. A proxy's or a captive portal's page is an outage. */
export function convertErrorBody(body: unknown): ApiError | ConnectionError {
  return isErrorResponse(body) && !OUTAGE_CODES.includes(body.code)
    ? new ApiError(body)
    : new ConnectionError('The API is unavailable', { cause: body });
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** Whether `error` is a 401, after which the token is void. */
export function isTokenRejection(error: unknown): boolean {
  return hasErrorCode(error, 'unauthorized') || hasErrorCode(error, 'account_deleted');
}
