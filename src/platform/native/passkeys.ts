import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import {
  PasskeyError,
  type PasskeyErrorCode,
  type Passkeys,
  type WebAuthnJson,
} from '../passkeys';

const ERROR_CODES: Record<string, PasskeyErrorCode> = {
  UserCancelled: 'cancelled',
  NoCredentials: 'no_credential',
  NotSupported: 'unsupported',
  NoCreateOption: 'unsupported',
};

async function completeCeremony(
  ceremony: Promise<object>,
): Promise<WebAuthnJson> {
  try {
    // The library's result can lack `type`, which the server requires.
    return { type: 'public-key', ...(await ceremony) };
  } catch (failure) {
    // The library throws plain objects: `{ error, message }`.
    throw new PasskeyError(
      ERROR_CODES[(failure as { error: string }).error] ?? 'failed',
    );
  }
}

export const devicePasskeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    completeCeremony(
      Passkey.create(options as unknown as PasskeyCreateRequest),
    ),
  getAssertion: options =>
    completeCeremony(Passkey.get(options as unknown as PasskeyGetRequest)),
};
