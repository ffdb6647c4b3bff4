import { createStore, useStore } from 'zustand';
import {
  memoizePerServices,
  useServices,
  type Services,
} from '../../../services';
import type { ActiveWalk } from './activeWalk';

export const getWalkStore = memoizePerServices(() =>
  createStore<{ walk: ActiveWalk | null }>(() => ({ walk: null })),
);

export function getActiveWalk(services: Services): ActiveWalk | null {
  return getWalkStore(services).getState().walk;
}

/** Renders again on each fix. To follow one field, use `useStore` with `getWalkStore` and a selector. */
export function useActiveWalk(): ActiveWalk | null {
  return useStore(getWalkStore(useServices()), state => state.walk);
}
