import type { Problem, ProblemCode } from './types';

/** `unreachable` covers a refused connection, a timeout and a response that is not the API's. */
export type ApiErrorCode = ProblemCode | 'unreachable';

/** The error that every failed API call rejects with, unless its caller aborted it. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;

  /** `problem` is the server's problem document, or null when the server was unreachable. */
  constructor(readonly problem: Problem | null = null) {
    const code = problem?.code ?? 'unreachable';
    super(`API request failed with code ${code}`);
    this.name = 'ApiError';
    this.code = code;
  }
}

/** Returns the code of an `ApiError`, and `internal_error` for any other thrown value. */
export function getApiErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : 'internal_error';
}
