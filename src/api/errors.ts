import type { Problem } from './generated/api';

/** A failed request. `status` is null when no response arrived. */
export type ApiError = { status: number | null; problem: Problem | null };

function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'status' in error && 'problem' in error;
}

export function getProblem(error: unknown): Problem | null {
  return isApiError(error) ? error.problem : null;
}

export function isNetworkError(error: unknown): boolean {
  return isApiError(error) && error.status === null;
}

export function isRetryableError(error: unknown): boolean {
  if (!isApiError(error)) return false;
  return error.status === null || error.status === 429 || error.status >= 500;
}

/** Returns the server's explanation of a refusal, or `fallbackMessage` for any other failure. */
export function getErrorMessage(error: unknown, fallbackMessage: string): string {
  const problem = getProblem(error);
  return problem && problem.status < 500 ? problem.detail : fallbackMessage;
}
