import type { ApiSchemas } from './client';
import { runWithTimeout } from './runWithTimeout';

/** `unreachable` covers a refused connection, a timeout and a body that is missing or is not JSON. */
export type ApiErrorCode = ApiSchemas['ErrorResponse']['code'] | 'unreachable';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly retryAfterSeconds: number | null = null,
    options?: ErrorOptions,
  ) {
    super(`The API request failed with code ${code}`, options);
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

/** The status decides, because a proxy's error body is not the API's. */
const CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  400: 'invalid_code',
  401: 'unauthorized',
  409: 'account_full',
  413: 'payload_too_large',
  422: 'invalid_request',
  429: 'rate_limited',
};

const NO_CONTENT_STATUS = 204;

export function createAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

/** Runs one account or sync request with a timeout. Returns its body, or throws an ApiError. */
export async function sendRequest<Data>(
  request: (signal: AbortSignal) => Promise<{ data?: Data; response: Response }>,
): Promise<Data> {
  const { data, response } = await runWithTimeout(request).catch((cause: unknown) => {
    throw new ApiError('unreachable', null, { cause });
  });
  if (response.ok) {
    // On Android, a connection that drops after the headers yields an empty body and no error.
    if (data === undefined && response.status !== NO_CONTENT_STATUS) throw new ApiError('unreachable');
    return data as Data;
  }
  const retryAfterSeconds = Number(response.headers.get('Retry-After')) || null;
  throw new ApiError(CODES_BY_STATUS[response.status] ?? 'unavailable', retryAfterSeconds);
}
