import { t } from '../../../i18n';
import type { StopTarget } from '../core/types';
import type { NearestAmenity } from '../corridor/corridorRouter';

/** Names an amenity from the corridor, for `addStop`. */
export function getAmenityStop({
  amenity: { kind, lat, lng },
}: NearestAmenity): StopTarget {
  return { name: t(`walk:amenities.${kind}`), kind: 'category', lat, lng };
}
