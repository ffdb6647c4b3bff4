import { t } from '../../i18n';
import { clamp } from '../../lib/clamp';
import { decodePolyline, type LatLng } from '../../lib/geo';
import type { Services } from '../../services';
import { getBuilderStore, type Endpoint } from './builderStore';
import { MAX_LOOP_DISTANCE_M, MIN_LOOP_DISTANCE_M } from './loopSteps';
import type { PlannedRoute } from './plannedRoute';
import { getPreviewStore } from './previewStore';

/** A route keeps no names for its ends, so each takes the name of its street. */
function createEndpoint(position: LatLng, streetName: string): Endpoint {
  return { kind: 'place', name: streetName || t('routes:pick.pin'), position };
}

/** Gives the builder the mode, persona, ends and length of `planned`, unless its draft generated that route. */
export function loadRouteIntoBuilder(
  services: Services,
  planned: PlannedRoute,
): void {
  const store = getBuilderStore(services);
  const { lastPlanned, loopTarget } = store.getState();
  const isRepeat = !getPreviewStore(services).getState().source?.origin;
  if (lastPlanned?.id === planned.id && !isRepeat) {
    return;
  }
  const { mode, persona, route } = planned;
  const { segments } = route;
  const points = decodePolyline(route.polyline);
  const start = createEndpoint(points[0], segments[0].streetName);
  store.setState({ mode, persona, start, lastPlanned: planned });
  if (mode === 'ab') {
    const { streetName } = segments[segments.length - 1];
    store.setState({
      end: createEndpoint(points[points.length - 1], streetName),
    });
  } else {
    const distanceM = clamp(
      route.distanceM,
      MIN_LOOP_DISTANCE_M,
      MAX_LOOP_DISTANCE_M,
    );
    store.setState({
      loopTarget: { ...loopTarget, kind: 'distance', distanceM },
    });
  }
}
