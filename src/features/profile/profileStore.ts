import { createStore, useStore } from 'zustand';
import { createId } from '../../lib/createId';
import type { Units } from '../../lib/format';
import { memoizePerServices, useServices, type Services } from '../../services';
import { getRecordStorage, subscribeToLocalDataDeletion } from '../../storage';
import {
  DEFAULT_PROFILE_SETTINGS,
  PROFILE_FORMAT,
  PROFILE_KEY,
  type Profile,
  type ProfileChanges,
} from './profile';

function createProfile(): Profile {
  return { id: createId(), ...DEFAULT_PROFILE_SETTINGS };
}

/** The store's state is the profile. Change it through `updateProfile`, which also saves it. */
export const getProfileStore = memoizePerServices(services => {
  const store = createStore(createProfile);
  // The session is in the keychain and outlives the local data, so its account does too.
  subscribeToLocalDataDeletion(services, () =>
    store.setState(({ accountId }) => ({ ...createProfile(), accountId })),
  );
  return store;
});

export async function loadProfile(services: Services): Promise<void> {
  const profile = await getRecordStorage(services).readRecord(
    PROFILE_KEY,
    PROFILE_FORMAT,
  );
  if (profile) {
    getProfileStore(services).setState(profile);
  }
}

export function getProfile(services: Services): Profile {
  return getProfileStore(services).getState();
}

/** Applies `changes` at once, and resolves to whether they were saved. */
export function updateProfile(
  services: Services,
  changes: ProfileChanges,
): Promise<boolean> {
  getProfileStore(services).setState(changes);
  return getRecordStorage(services).writeRecord(
    PROFILE_KEY,
    PROFILE_FORMAT,
    getProfile(services),
  );
}

export function useProfile(): Profile {
  return useStore(getProfileStore(useServices()));
}

export function useUnits(): Units {
  return useStore(getProfileStore(useServices()), profile => profile.units);
}
