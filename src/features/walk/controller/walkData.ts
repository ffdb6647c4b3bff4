import type { WeatherHour } from '../../../api';
import type { PlannedRoute } from '../../routes';
import type { NavigationState, TrackPoint } from '../core/types';
import type { Vitals } from '../history/walkRecord';

/** The parts of a walk that change now and then, outside navigation. */
export interface WalkDetails {
  forecast: { hours: WeatherHour[]; fetchedAtMs: number };
  vitals: Vitals;
  shareId: string | null;
}

/** Everything that is stored about a walk in progress. */
export interface WalkData {
  id: string;
  planned: PlannedRoute;
  navigation: NavigationState;
  /** Appended to in place, because copying it would make each fix slower as the walk grows. */
  track: TrackPoint[];
  details: WalkDetails;
}
