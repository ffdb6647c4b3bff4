import type { LucideIcon } from 'lucide-react-native';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldHalf from 'lucide-react-native/icons/shield-half';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import type { ColorName, Tone } from '../theme';

/** Shared by the phone and the watch. */
export const GUARDIAN_LEVEL_STYLES: Record<
  'easy' | 'building' | 'high' | 'unavailable',
  { icon: LucideIcon; tone: Tone; accent: ColorName }
> = {
  easy: { icon: ShieldCheck, tone: 'success', accent: 'distance' },
  building: { icon: ShieldHalf, tone: 'warning', accent: 'exposed' },
  high: { icon: ShieldAlert, tone: 'danger', accent: 'heat' },
  unavailable: { icon: ShieldOff, tone: 'neutral', accent: 'borderStrong' },
};
