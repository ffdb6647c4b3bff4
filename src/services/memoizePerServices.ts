import type { Services } from './services';

/**
 * Returns a getter that calls `create` once for each `Services` object. A store defined this way
 * lives as long as the app, with or without a mounted screen, and each test gets its own.
 */
export function memoizePerServices<Value>(
  create: (services: Services) => Value,
): (services: Services) => Value {
  const entries = new WeakMap<Services, { value: Value }>();
  return services => {
    const entry = entries.get(services) ?? { value: create(services) };
    entries.set(services, entry);
    return entry.value;
  };
}
