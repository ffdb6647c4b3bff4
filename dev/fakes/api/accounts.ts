import {
  ApiError,
  type Accounts,
  type Problem,
  type ProblemCode,
  type Session,
} from '../../../src/api';

export const FIXED_TOKEN = 'fixed-token';
export const FIXED_CODE = '246810';

export const FIXED_SESSION: Session = {
  sessionToken: 'fixed-session',
  accountId: 'fixed-account',
  email: 'walker@example.com',
  expiresAt: '2099-01-01T00:00:00Z',
};

/** Callers branch on `code`, so the problem's HTTP status is arbitrary. */
export function createApiError(
  code: ProblemCode,
  fields?: Partial<Problem>,
): ApiError {
  return new ApiError({
    title: code,
    detail: code,
    status: 400,
    code,
    ...fields,
  });
}

/** Accepts `FIXED_TOKEN`, `FIXED_CODE` and any passkey. */
export function createFakeAccounts(): Accounts {
  const getChallenge = async () => ({
    ceremonyId: 'fixed-ceremony',
    options: { challenge: 'fixed-challenge' },
  });
  return {
    sendMagicLink: async () => {},
    verifyToken: async token =>
      token === FIXED_TOKEN
        ? FIXED_SESSION
        : Promise.reject(createApiError('token_invalid')),
    verifyCode: async (email, code) =>
      code === FIXED_CODE
        ? { ...FIXED_SESSION, email }
        : Promise.reject(createApiError('code_invalid')),
    beginPasskeyLogin: getChallenge,
    finishPasskeyLogin: async () => FIXED_SESSION,
    beginPasskeyRegistration: getChallenge,
    finishPasskeyRegistration: async () => {},
    signOut: async () => {},
    deleteAccount: async () => {},
  };
}
