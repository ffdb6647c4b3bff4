/** WebAuthn options or credential in their JSON form, with binary fields in base64url. */
export type WebAuthnJson = Record<string, unknown>;

export type PasskeyErrorCode =
  'cancelled' | 'no_credential' | 'unsupported' | 'failed';

export class PasskeyError extends Error {
  constructor(readonly code: PasskeyErrorCode) {
    super(`Passkey request failed with code ${code}`);
    this.name = 'PasskeyError';
  }
}

/** `options` is the content of the ceremony's `publicKey` member. Requests reject with a `PasskeyError`. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: WebAuthnJson): Promise<WebAuthnJson>;
  getAssertion(options: WebAuthnJson): Promise<WebAuthnJson>;
}
