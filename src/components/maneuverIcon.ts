import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { Maneuver, TurnDirection } from '../lib/guide';

const TURN_ICONS: Record<TurnDirection, LucideIcon> = {
  straight: ArrowUp,
  slightLeft: ArrowUpLeft,
  left: CornerUpLeft,
  sharpLeft: CornerUpLeft,
  slightRight: ArrowUpRight,
  right: CornerUpRight,
  sharpRight: CornerUpRight,
  uTurn: Undo2,
};

const ACTION_ICONS = {
  depart: Navigation,
  cross: ArrowLeftRight,
  changeSide: ArrowLeftRight,
  continue: ArrowUp,
  arrive: Flag,
};

export function getManeuverIcon(maneuver: Maneuver): LucideIcon {
  if (maneuver.type === 'keep') {
    return maneuver.side === 'left' ? ArrowUpLeft : ArrowUpRight;
  }
  return maneuver.type === 'turn'
    ? TURN_ICONS[maneuver.direction]
    : ACTION_ICONS[maneuver.type];
}
