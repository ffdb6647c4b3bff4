import {
  getProfileStore,
  type ProfileChanges,
} from '../../src/features/profile';
import type { Services } from '../../src/services';
import { createFakeApiServices } from './api';
import { createFakePlatform, type FakePlatform } from './platform';

export type FakeServices = FakePlatform &
  ReturnType<typeof createFakeApiServices>;

export interface FakeServicesOptions extends Partial<FakeServices> {
  /** Changes to the default profile of a user who has completed onboarding. */
  profile?: ProfileChanges;
}

/** Fakes for every service. Pass an earlier object's `storage` and `files` to simulate a restart. */
export function createFakeServices({
  profile,
  ...overrides
}: FakeServicesOptions = {}): FakeServices {
  const services = {
    ...createFakePlatform({ clock: overrides.clock }),
    ...createFakeApiServices(),
    ...overrides,
  } satisfies Services;
  getProfileStore(services).setState({
    hasCompletedOnboarding: true,
    ...profile,
  });
  return services;
}
