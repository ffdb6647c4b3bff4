import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { ApiError, getApiErrorCode, type Session } from '../../api';
import { memoizePerServices, useServices, type Services } from '../../services';
import { decodeRecord, encodeRecord, type RecordFormat } from '../../storage';
import { updateProfile } from '../profile';

const SESSION_KEY = 'session';

const SESSION_FORMAT: RecordFormat<Session> = {
  version: 1,
  schema: z.object({
    sessionToken: z.string(),
    accountId: z.string(),
    email: z.string(),
    expiresAt: z.string(),
  }),
};

export const getSessionStore = memoizePerServices(() =>
  createStore<{ session: Session | null }>(() => ({ session: null })),
);

export function getSession(services: Services): Session | null {
  return getSessionStore(services).getState().session;
}

export function useSession(): Session | null {
  return useStore(getSessionStore(useServices()), state => state.session);
}

/** An unreadable keychain counts as signed out, because the app works without an account. */
export async function loadSession(services: Services): Promise<void> {
  const text = await services.secureStorage
    .getSecret(SESSION_KEY)
    .catch(() => null);
  getSessionStore(services).setState({
    session: text ? decodeRecord(SESSION_FORMAT, text) : null,
  });
}

/** Null signs out on this device. If the keychain write fails, the change lasts until the app closes. */
export async function setSession(
  services: Services,
  session: Session | null,
): Promise<void> {
  const { secureStorage } = services;
  getSessionStore(services).setState({ session });
  updateProfile(services, { accountId: session?.accountId ?? null });
  const write = session
    ? secureStorage.setSecret(
        SESSION_KEY,
        encodeRecord(SESSION_FORMAT, session),
      )
    : secureStorage.removeSecret(SESSION_KEY);
  await write.catch(error => console.warn('The keychain write failed', error));
}

/** Rejects with code `unauthorized` when there is no session, and discards a session that the server refuses. */
export async function callWithSession<Result>(
  services: Services,
  sendRequest: (sessionToken: string) => Promise<Result>,
): Promise<Result> {
  const session = getSession(services);
  if (!session) {
    throw new ApiError({
      title: 'Unauthorized',
      status: 401,
      code: 'unauthorized',
      detail: 'no stored session',
    });
  }
  try {
    return await sendRequest(session.sessionToken);
  } catch (error) {
    if (
      getApiErrorCode(error) === 'unauthorized' &&
      getSession(services) === session
    ) {
      await setSession(services, null);
    }
    throw error;
  }
}
