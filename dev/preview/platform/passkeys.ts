import {
  PasskeyError,
  type Passkeys,
  type WebAuthnJson,
} from '../../../src/platform';

async function runCeremony(
  request: () => Promise<Credential | null>,
): Promise<WebAuthnJson> {
  try {
    return ((await request()) as PublicKeyCredential).toJSON();
  } catch (error) {
    const isCancelled =
      error instanceof DOMException && error.name === 'NotAllowedError';
    throw new PasskeyError(isCancelled ? 'cancelled' : 'failed');
  }
}

/** Runs real WebAuthn ceremonies in the browser, which accepts `localhost` but no IP address. */
export const browserPasskeys: Passkeys = {
  isSupported: () => true,
  createCredential: options =>
    runCeremony(() =>
      navigator.credentials.create({
        publicKey: PublicKeyCredential.parseCreationOptionsFromJSON(
          options as unknown as PublicKeyCredentialCreationOptionsJSON,
        ),
      }),
    ),
  getAssertion: options =>
    runCeremony(() =>
      navigator.credentials.get({
        publicKey: PublicKeyCredential.parseRequestOptionsFromJSON(
          options as unknown as PublicKeyCredentialRequestOptionsJSON,
        ),
      }),
    ),
};
