import {
  createFakeServices,
  type FakeServices,
  type FakeServicesOptions,
} from '../dev/fakes/services';
import { getQueryClient } from '../src/services';

export type TestServices = FakeServices;

/** The dev fakes, with the clock at 15 July 2026, 13:00 UTC. Override a method with `jest.spyOn`. */
export function createTestServices(
  options?: FakeServicesOptions,
): TestServices {
  const services = createFakeServices(options);
  const queryClient = getQueryClient(services);
  const { queries, mutations } = queryClient.getDefaultOptions();
  // A pending garbage-collection timer would keep Jest running.
  queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return services;
}
