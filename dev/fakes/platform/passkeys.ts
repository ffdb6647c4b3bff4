import {
  PasskeyError,
  type PasskeyErrorCode,
  type Passkeys,
  type WebAuthnJson,
} from '../../../src/platform';

export interface FakePasskeys extends Passkeys {
  /** What each request resolves with. */
  credential: WebAuthnJson;
  /** While set, requests reject with this code. `unsupported` also makes `isSupported` false. */
  errorCode: PasskeyErrorCode | null;
  requests: {
    method: 'createCredential' | 'getAssertion';
    options: WebAuthnJson;
  }[];
}

export function createFakePasskeys(): FakePasskeys {
  async function handleRequest(request: FakePasskeys['requests'][number]) {
    passkeys.requests.push(request);
    if (passkeys.errorCode) {
      throw new PasskeyError(passkeys.errorCode);
    }
    return passkeys.credential;
  }

  const passkeys: FakePasskeys = {
    credential: { id: 'sample-credential', type: 'public-key' },
    errorCode: null,
    requests: [],
    isSupported: () => passkeys.errorCode !== 'unsupported',
    createCredential: options =>
      handleRequest({ method: 'createCredential', options }),
    getAssertion: options => handleRequest({ method: 'getAssertion', options }),
  };
  return passkeys;
}
