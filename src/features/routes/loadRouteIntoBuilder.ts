import { t } from '../../i18n';
import { clamp } from '../../lib/clamp';
import { decodePolyline, type LatLng } from '../../lib/geo';
import type { Services } from '../../services';
import { getBuilderStore, type Endpoint } from './builderStore';
import { MAX_LOOP_DISTANCE_M, MIN_LOOP_DISTANCE_M } from './loopSteps';
import type { PlannedRoute } from './plannedRoute';
import { getPreviewStore } from './previewStore';

function createEndpoint(position: LatLng, name: string): Endpoint {
  return { kind: 'place', name: name || t('routes:pick.pin'), position };
}

/** A route keeps its destination only in a name such as "To Linden Park". Otherwise its last street is used. */
function getDestinationName({ name, route }: PlannedRoute): string {
  const prefix = t('routes:names.toPlace', { place: '' });
  return name.startsWith(prefix)
    ? name.slice(prefix.length)
    : route.segments[route.segments.length - 1].streetName;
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
  const points = decodePolyline(route.polyline);
  const start = createEndpoint(points[0], route.segments[0].streetName);
  store.setState({ mode, persona, start, lastPlanned: planned });
  if (mode === 'ab') {
    store.setState({
      end: createEndpoint(
        points[points.length - 1],
        getDestinationName(planned),
      ),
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
