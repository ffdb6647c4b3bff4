import { createStore } from 'zustand';
import type { RouteRequest } from '../../api';
import { memoizePerServices, type Services } from '../../services';
import { subscribeToLocalDataDeletion } from '../../storage';
import type { RouteChoices } from './candidates';
import type { PlannedRoute } from './plannedRoute';

export interface PreviewSource {
  /** The figures in hand. They are shown until fresh ones arrive, or when none can. */
  choices: RouteChoices;
  /** How the choices were generated. Null for a repeat, which keeps its geometry. */
  origin: { request: RouteRequest; destinationName: string | null } | null;
  /** The departure time to fetch fresh figures for. Null when `choices` is current. */
  refreshAtMs: number | null;
}

/** What Route Preview shows. It is too large for navigation parameters. */
export const getPreviewStore = memoizePerServices(services => {
  const store = createStore<{ source: PreviewSource | null }>(() => ({
    source: null,
  }));
  subscribeToLocalDataDeletion(services, () =>
    store.setState({ source: null }),
  );
  return store;
});

/** Prepares Route Preview to show `planned` with fresh figures. Navigate to `RoutePreview` next. */
export function openRepeat(
  services: Services,
  planned: PlannedRoute,
  departureAtMs = services.clock.now(),
): void {
  getPreviewStore(services).setState({
    source: {
      choices: { candidates: [planned], flaggedShortest: null },
      origin: null,
      refreshAtMs: departureAtMs,
    },
  });
}
