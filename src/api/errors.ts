import { DownloadStatusError } from '../services/files.service';
import type { ErrorCode, FieldError, Problem, Schemas } from './types';

/** The server answered with a problem document. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly fieldErrors: FieldError[];
  /** Names that the message quotes, such as unsupported glTF extensions. */
  readonly values: string[];
  readonly result: Problem['result'];

  constructor(problem: Problem) {
    super(`${problem.status} ${problem.code}: ${problem.detail}`);
    this.name = 'ApiError';
    this.status = problem.status;
    this.code = problem.code;
    this.fieldErrors = problem.errors ?? [];
    this.values = problem.values ?? [];
    this.result = problem.result;
  }
}

/**
 * - `offline`: the device has no connection, so nothing was sent.
 * - `unexpectedResponse`: a proxy or captive portal answered instead of the API.
 */
type NetworkFailure =
  'offline' | 'unreachable' | 'timeout' | 'unexpectedResponse';

/** No answer of the API arrived. The server may still have processed the request. */
export class NetworkError extends Error {
  constructor(readonly failure: NetworkFailure) {
    super(`Network request failed: ${failure}`);
    this.name = 'NetworkError';
  }
}

/** The caller aborted the request through its `signal`. */
export class RequestAbortedError extends Error {
  constructor() {
    super('The request was aborted by its signal');
    this.name = 'RequestAbortedError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

/** Treats the error `code` as success: it means that an earlier attempt succeeded, and its response was lost. */
export async function ignoreErrorCode(
  code: ErrorCode,
  request: Promise<unknown>,
): Promise<void> {
  try {
    await request;
  } catch (error) {
    if (!hasErrorCode(error, code)) {
      throw error;
    }
  }
}

/** True when the same request may succeed later: no answer, 429 or 5xx. */
export function isRetryableError(error: unknown): boolean {
  if (error instanceof ApiError) {
    return error.status === 429 || error.status >= 500;
  }
  return error instanceof NetworkError;
}

interface DuplicateResults {
  already_claimed: Schemas['ClaimResult'];
  already_completed: Schemas['CompletionResult'];
  already_fulfilled: Schemas['Redemption'];
  already_imported: Schemas['ImportResult'];
  already_joined: Schemas['Membership'];
}

/** Returns the original outcome if `error` is the duplicate `code`. */
export function getDuplicateResult<Code extends keyof DuplicateResults>(
  error: unknown,
  code: Code,
): DuplicateResults[Code] | undefined {
  return error instanceof ApiError && error.code === code
    ? (error.result as DuplicateResults[Code] | undefined)
    : undefined;
}

/** Parses a JSON body of the API; any other body is a `NetworkError`. */
export function parseResponseBody<Body>(text: string): Body {
  try {
    return JSON.parse(text);
  } catch {
    throw new NetworkError('unexpectedResponse');
  }
}

/** Converts the body of a failed response to an error. */
export function parseErrorResponse(text: string): ApiError | NetworkError {
  try {
    const problem: Problem = JSON.parse(text);
    if (typeof problem.code === 'string' && problem.status >= 400) {
      return new ApiError(problem);
    }
  } catch {
    // Not JSON, so not from the API.
  }
  return new NetworkError('unexpectedResponse');
}

/** A download exposes only the status of a failed response. */
const downloadErrorCodes: Record<number, ErrorCode> = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  429: 'rate_limited',
};

export function convertDownloadError(error: unknown): ApiError | NetworkError {
  if (!(error instanceof DownloadStatusError)) {
    return new NetworkError('unreachable');
  }
  return new ApiError({
    status: error.statusCode,
    code: downloadErrorCodes[error.statusCode] ?? 'unavailable',
    title: error.name,
    detail: error.message,
  });
}
