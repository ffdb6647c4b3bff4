import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import { getManeuverIcon } from '../../../components/maneuverIcon';
import { IconButton, ListRow, SectionHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { capitalize, describeManeuver } from '../../../lib/guide';
import type { ActiveWalk } from '../controller/activeWalk';
import { listManeuversAhead } from '../core/progress';

const LISTED_MANEUVER_COUNT = 6;
// The list is mostly hidden and rounds its distances, so drawing it on every fix would waste battery.
const REDRAW_INTERVAL_M = 10;

interface WayAheadProps {
  walk: ActiveWalk;
  units: Units;
  onRemoveStop: (stopId: string) => void;
}

function WayAheadList({ walk, units, onRemoveStop }: WayAheadProps) {
  const { t } = useTranslation('walk');
  const pendingStops = walk.stops.filter(stop => stop.reachedAtMs === null);
  return (
    <>
      {pendingStops.length > 0 && (
        <View>
          <SectionHeader title={t('ahead.stops')} />
          {pendingStops.map(({ id, name }) => (
            <ListRow
              key={id}
              icon={MapPin}
              title={capitalize(name)}
              trailing={
                <IconButton
                  icon={X}
                  label={t('ahead.removeStop', { name })}
                  onPress={() => onRemoveStop(id)}
                />
              }
            />
          ))}
        </View>
      )}
      <View>
        <SectionHeader title={t('ahead.turns')} />
        {listManeuversAhead(walk.navigation, LISTED_MANEUVER_COUNT).map(
          ({ maneuver, goal, distanceM }, index) => (
            <ListRow
              key={index}
              icon={getManeuverIcon(maneuver)}
              title={describeManeuver(maneuver, goal)}
              subtitle={t('ahead.distance', {
                distance: formatDistance(distanceM, units),
              })}
            />
          ),
        )}
      </View>
    </>
  );
}

function isSameList(previous: WayAheadProps, next: WayAheadProps): boolean {
  return (
    previous.units === next.units &&
    previous.walk.navigation.legs === next.walk.navigation.legs &&
    Math.floor(previous.walk.legProgressM / REDRAW_INTERVAL_M) ===
      Math.floor(next.walk.legProgressM / REDRAW_INTERVAL_M)
  );
}

/** The pending stops and the next few turns. */
export const WayAhead = memo(WayAheadList, isSameList);
