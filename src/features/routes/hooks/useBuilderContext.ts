import type { LatLng } from '../../../lib/geo';
import {
  useCurrentPosition,
  useIsOnline,
  useLocationPermission,
} from '../../../services';
import type { Endpoint, RouteDraft } from '../builderStore';
import type { BuilderStatus } from '../components/BuilderStatusBanner';
import {
  formatRegionName,
  isInRegion,
  sortRegionsByDistance,
} from '../regions';
import { useRegions } from './usePlaceQueries';

const MAX_LISTED_REGION_COUNT = 3;

/** Combines the stored draft with what the device and the server allow. */
export function useBuilderContext(storedDraft: RouteDraft) {
  const isOnline = useIsOnline();
  const permission = useLocationPermission();
  const position = useCurrentPosition();
  const regions = useRegions();

  const isLocationOff = permission.isOff;
  const keepUsable = (endpoint: Endpoint | null) =>
    isLocationOff && endpoint?.kind === 'currentLocation' ? null : endpoint;
  const draft = {
    ...storedDraft,
    start: keepUsable(storedDraft.start),
    end: keepUsable(storedDraft.end),
  };

  const nearbyRegions = position
    ? sortRegionsByDistance(regions ?? [], position)
    : (regions ?? []);
  const isOutsideCoverage =
    position !== null &&
    nearbyRegions.length > 0 &&
    !nearbyRegions.some(region => isInRegion(position, region));
  const coveredPosition = isOutsideCoverage ? null : position;
  const getPosition = (endpoint: Endpoint | null) =>
    endpoint?.kind === 'currentLocation'
      ? coveredPosition
      : (endpoint?.position ?? null);
  const startPosition = getPosition(draft.start);
  const endPosition = draft.mode === 'ab' ? getPosition(draft.end) : null;
  const mapCenter: LatLng | null =
    startPosition ??
    endPosition ??
    coveredPosition ??
    nearbyRegions[0]?.center ??
    null;

  function getStatus(): BuilderStatus | null {
    if (!isOnline) {
      return { kind: 'offline' };
    }
    if (isLocationOff && draft.mode === 'ab') {
      return { kind: 'locationOff' };
    }
    if (isOutsideCoverage && draft.start?.kind === 'currentLocation') {
      return {
        kind: 'outsideCoverage',
        regionNames: nearbyRegions
          .slice(0, MAX_LISTED_REGION_COUNT)
          .map(formatRegionName),
      };
    }
    return null;
  }

  return {
    draft,
    status: getStatus(),
    isLocationOff,
    requestLocation: permission.requestAccess,
    startPosition,
    endPosition,
    mapCenter,
  };
}
