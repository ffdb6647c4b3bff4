import { useState } from 'react';
import { t } from '../../../i18n';
import type { LatLng } from '../../../lib/geo';
import type { Endpoint, EndpointField } from '../builderStore';
import type { MapPick } from '../components/MapPicker';
import { useNearestPlace } from './usePlaceQueries';

interface PickState {
  field: EndpointField;
  /** Where the camera was last sent. Dragging changes only `position`, so the camera does not fight it. */
  cameraCenter: LatLng | null;
  position: LatLng | null;
}

/** The state of choosing an endpoint by moving the map under a pin. */
export function useMapPick(
  onPicked: (field: EndpointField, endpoint: Endpoint) => void,
) {
  const [state, setState] = useState<PickState | null>(null);
  const { data: place, isLoading } = useNearestPlace(state?.position ?? null);
  const name = place?.name || t('routes:pick.pin');
  const pick: MapPick | null = state && {
    field: state.field,
    name: isLoading ? null : name,
  };
  return {
    pick,
    cameraCenter: state?.cameraCenter ?? null,
    startPick: (field: EndpointField, center: LatLng | null) =>
      setState({ field, cameraCenter: center, position: center }),
    movePin: (position: LatLng) =>
      setState(current => current && { ...current, position }),
    centerPin: (position: LatLng) =>
      setState(
        current => current && { ...current, position, cameraCenter: position },
      ),
    cancelPick: () => setState(null),
    confirmPick() {
      if (state?.position) {
        onPicked(state.field, {
          kind: 'place',
          name,
          position: state.position,
        });
      }
      setState(null);
    },
  };
}
