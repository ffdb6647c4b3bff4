import { getApiErrorCode, type ApiErrorCode } from '../../api';
import type { auth } from '../../i18n/en/auth';
import { PasskeyError, type PasskeyErrorCode } from '../../platform';

export type AuthFailure = keyof typeof auth.failures;

const API_FAILURES: Partial<Record<ApiErrorCode, AuthFailure>> = {
  code_invalid: 'codeInvalid',
  token_invalid: 'linkExpired',
  passkey_invalid: 'passkeyFailed',
  mail_unavailable: 'mailUnavailable',
  rate_limited: 'rateLimited',
  unreachable: 'unreachable',
};

const PASSKEY_FAILURES: Record<PasskeyErrorCode, AuthFailure | null> = {
  cancelled: null,
  no_credential: 'passkeyMissing',
  unsupported: 'passkeyFailed',
  failed: 'passkeyFailed',
};

/**
 * Returns null when `error` is null or the user cancelled.
 * The server validates addresses and tokens: `invalidRequestFailure` names the input that it refused.
 */
export function getAuthFailure(
  error: unknown,
  invalidRequestFailure: AuthFailure = 'unknown',
): AuthFailure | null {
  if (error === null) {
    return null;
  }
  if (error instanceof PasskeyError) {
    return PASSKEY_FAILURES[error.code];
  }
  const code = getApiErrorCode(error);
  return code === 'invalid_request'
    ? invalidRequestFailure
    : (API_FAILURES[code] ?? 'unknown');
}
