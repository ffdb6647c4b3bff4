import type { AxiosInstance } from 'axios';
import { authorizeRequest, postJson } from './httpClient';
import type { PasskeyChallenge, PasskeyResult, Session } from './types';

export interface Accounts {
  sendMagicLink(email: string): Promise<void>;
  verifyToken(token: string): Promise<Session>;
  verifyCode(email: string, code: string): Promise<Session>;
  beginPasskeyLogin(): Promise<PasskeyChallenge>;
  finishPasskeyLogin(result: PasskeyResult): Promise<Session>;
  beginPasskeyRegistration(sessionToken: string): Promise<PasskeyChallenge>;
  finishPasskeyRegistration(
    sessionToken: string,
    result: PasskeyResult,
  ): Promise<void>;
  signOut(sessionToken: string): Promise<void>;
  deleteAccount(sessionToken: string): Promise<void>;
}

export function createAccounts(http: AxiosInstance): Accounts {
  return {
    sendMagicLink: email => postJson(http, '/auth/magic', { email }),
    verifyToken: token => postJson(http, '/auth/verify', { token }),
    verifyCode: (email, code) =>
      postJson(http, '/auth/verify-code', { email, code }),
    beginPasskeyLogin: async () =>
      (await http.post('/auth/passkeys/login/begin')).data,
    finishPasskeyLogin: result =>
      postJson(http, '/auth/passkeys/login/finish', result),
    beginPasskeyRegistration: async sessionToken =>
      (
        await http.post(
          '/auth/passkeys/registration/begin',
          undefined,
          authorizeRequest(sessionToken),
        )
      ).data,
    finishPasskeyRegistration: (sessionToken, result) =>
      http.post(
        '/auth/passkeys/registration/finish',
        result,
        authorizeRequest(sessionToken),
      ),
    signOut: sessionToken =>
      http.delete('/auth/session', authorizeRequest(sessionToken)),
    deleteAccount: sessionToken =>
      http.delete('/account', authorizeRequest(sessionToken)),
  };
}
