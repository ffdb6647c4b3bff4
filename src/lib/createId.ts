import { v4 } from 'uuid';

/** Returns a random UUID. On the phone, the entry point installs the random source that this needs. */
export function createId(): string {
  return v4();
}
