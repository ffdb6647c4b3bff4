import type { Session } from '../../api';
import { memoizePerServices, type Services } from '../../services';
import { callWithSession, setSession } from './sessionStore';

/** A feature that keeps data on the server under the account. */
export interface AccountListener {
  /** Runs while the session is still valid. Resolving to false cancels the sign-out. */
  prepareSignOut(): Promise<boolean>;
  onAccountDeleted(): void;
}

const getAccountListeners = memoizePerServices(
  () => new Set<AccountListener>(),
);

export function subscribeToAccount(
  services: Services,
  listener: AccountListener,
): void {
  getAccountListeners(services).add(listener);
}

export async function loginWithPasskey({
  accounts,
  passkeys,
}: Services): Promise<Session> {
  const { ceremonyId, options } = await accounts.beginPasskeyLogin();
  const credential = await passkeys.getAssertion(options);
  return accounts.finishPasskeyLogin({ ceremonyId, credential });
}

export function registerPasskey(services: Services): Promise<void> {
  const { accounts, passkeys } = services;
  return callWithSession(services, async sessionToken => {
    const { ceremonyId, options } =
      await accounts.beginPasskeyRegistration(sessionToken);
    const credential = await passkeys.createCredential(options);
    await accounts.finishPasskeyRegistration(sessionToken, {
      ceremonyId,
      credential,
    });
  });
}

/** Resolves to false when a listener still needs the session. */
export async function signOut(services: Services): Promise<boolean> {
  const results = await Promise.all(
    [...getAccountListeners(services)].map(listener =>
      listener.prepareSignOut(),
    ),
  );
  if (!results.every(Boolean)) {
    return false;
  }
  // Offline, the server keeps the session until it expires, but its only token is erased below.
  await callWithSession(services, services.accounts.signOut).catch(() => {});
  await setSession(services, null);
  return true;
}

export async function deleteAccount(services: Services): Promise<void> {
  await callWithSession(services, services.accounts.deleteAccount);
  getAccountListeners(services).forEach(listener =>
    listener.onAccountDeleted(),
  );
  await setSession(services, null);
}
