import {
  getDuplicateResult,
  hasErrorCode,
  NetworkError,
} from '../../api/errors';
import type { Redemption } from '../../api/types';

export type DeskStatus =
  | 'handedOver'
  | 'undone'
  | 'alreadyUsed'
  | 'expired'
  | 'unknown'
  | 'rateLimited'
  | 'noConnection'
  | 'failed';

export interface DeskResult {
  status: DeskStatus;
  /** Absent when the scanned text is not a code. */
  code?: string;
  redemption?: Redemption;
  /** What the camera has read since, without replacing this result. */
  laterScan?: 'sameCode' | 'notACode';
}

function getFailureStatus(error: unknown): DeskStatus {
  if (hasErrorCode(error, 'redemption_expired')) {
    return 'expired';
  }
  if (hasErrorCode(error, 'not_found')) {
    return 'unknown';
  }
  if (hasErrorCode(error, 'rate_limited')) {
    return 'rateLimited';
  }
  return error instanceof NetworkError ? 'noConnection' : 'failed';
}

export function convertErrorToResult(error: unknown, code: string): DeskResult {
  const redemption = getDuplicateResult(error, 'already_fulfilled');
  const status = redemption ? 'alreadyUsed' : getFailureStatus(error);
  return { status, code, redemption };
}

/** True when the server has not decided on the code, so a retry may succeed. */
export function isUndecided({ status }: DeskResult): boolean {
  return ['rateLimited', 'noConnection', 'failed'].includes(status);
}
