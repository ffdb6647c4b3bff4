import type { LucideIcon } from 'lucide-react-native';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Compass from 'lucide-react-native/icons/compass';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Pause from 'lucide-react-native/icons/pause';
import Route from 'lucide-react-native/icons/route';
import Satellite from 'lucide-react-native/icons/satellite';
import Sun from 'lucide-react-native/icons/sun';
import Trees from 'lucide-react-native/icons/trees';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wind from 'lucide-react-native/icons/wind';
import { getManeuverIcon } from '../../../components/maneuverIcon';
import { t } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { describeManeuver, describeSide } from '../../../lib/guide';
import type { ColorName } from '../../../theme';
import { getConditions, type ActiveWalk } from '../controller/activeWalk';
import { describeComfort, describeHazard } from '../controller/cueText';
import { getGoal } from '../core/legs';
import {
  getNextHazard,
  getStretchAhead,
  getUpcomingManeuver,
  getWayBack,
  isAwayFromLeg,
  mustTurnAround,
} from '../core/progress';

// A hazard this near takes the place of the comfort line.
const HAZARD_NOTICE_M = 120;
// Further from a turn than this, the present stretch matters more than the one after it.
const TURN_NOTICE_M = 150;
const NOW_M = 8;

const EXPOSURE_STYLES = {
  shaded: { icon: Trees, color: 'primary' },
  partial: { icon: CloudSun, color: 'cold' },
  exposed: { icon: Sun, color: 'sun' },
} as const;

export interface GuidanceNote {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

/** The content of the card at the top of the navigation screen. */
export interface Guidance {
  kind: 'turn' | 'status' | 'alert';
  icon: LucideIcon;
  title: string;
  body: string;
  side?: string | null;
  note?: GuidanceNote | null;
}

function getHazardNote(
  { navigation, persona }: ActiveWalk,
  units: Units,
): GuidanceNote | null {
  const hazard = getNextHazard(navigation);
  if (hazard === null || hazard.distanceM > HAZARD_NOTICE_M) {
    return null;
  }
  const values = {
    hazard: describeHazard(hazard, persona),
    distance: formatDistance(hazard.distanceM, units),
  };
  const text = t(
    hazard.distanceM < NOW_M ? 'walk:card.hazardNow' : 'walk:card.hazard',
    values,
  );
  return { icon: TriangleAlert, color: 'danger', text };
}

function getOneWayNote({ navigation }: ActiveWalk): GuidanceNote | null {
  return navigation.legs[0].course.route.mayOpposeOneWay
    ? { icon: TriangleAlert, color: 'warning', text: t('walk:card.oneWay') }
    : null;
}

function getComfortNote(walk: ActiveWalk, units: Units): GuidanceNote | null {
  const upcoming = getUpcomingManeuver(walk.navigation);
  const isAfterTurn =
    upcoming.stretch !== null && upcoming.distanceM <= TURN_NOTICE_M;
  const stretch = isAfterTurn
    ? upcoming.stretch
    : getStretchAhead(walk.navigation.legs[0], walk.legProgressM);
  const conditions = getConditions(walk, units);
  const comfort = describeComfort(stretch, conditions, formatDistance);
  if (stretch === null || comfort === null) {
    return null;
  }
  return {
    ...(conditions.isSunDown
      ? { icon: Wind, color: 'cold' }
      : EXPOSURE_STYLES[stretch.exposure]),
    text: t(
      isAfterTurn ? 'walk:card.comfortAfterTurn' : 'walk:card.comfortNow',
      { comfort },
    ),
  };
}

function getStatusText(status: 'paused' | 'waiting' | 'denied' | 'rerouting') {
  return {
    title: t(`walk:status.${status}.title`),
    body: t(`walk:status.${status}.body`),
  };
}

export function getGuidance(walk: ActiveWalk, units: Units): Guidance {
  const { navigation } = walk;
  if (walk.gpsStatus === 'denied') {
    return { kind: 'alert', icon: LocateOff, ...getStatusText('denied') };
  }
  if (walk.state === 'paused') {
    return { kind: 'status', icon: Pause, ...getStatusText('paused') };
  }
  if (walk.gpsStatus === 'waiting') {
    return { kind: 'status', icon: Satellite, ...getStatusText('waiting') };
  }
  if (walk.isOffRoute && navigation.reroute.status === 'pending') {
    return { kind: 'status', icon: Route, ...getStatusText('rerouting') };
  }
  if (isAwayFromLeg(navigation)) {
    const { distanceM, direction } = getWayBack(navigation);
    return {
      kind: 'alert',
      icon: Compass,
      title: t('walk:status.offRoute.title'),
      body: t('walk:status.offRoute.body', {
        distance: formatDistance(distanceM, units),
        direction: t(`guide:compass.${direction}`),
      }),
    };
  }
  if (mustTurnAround(navigation)) {
    return {
      kind: 'turn',
      icon: Undo2,
      title: t('walk:card.now'),
      body: t('walk:card.turnAround'),
    };
  }
  const { maneuver, distanceM } = getUpcomingManeuver(navigation);
  return {
    kind: 'turn',
    icon: getManeuverIcon(maneuver),
    title:
      distanceM < NOW_M ? t('walk:card.now') : formatDistance(distanceM, units),
    body: describeManeuver(maneuver, getGoal(navigation)),
    side: describeSide(maneuver),
    note:
      getHazardNote(walk, units) ??
      getOneWayNote(walk) ??
      getComfortNote(walk, units),
  };
}
