import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Toilet from 'lucide-react-native/icons/toilet';
import Umbrella from 'lucide-react-native/icons/umbrella';
import type { AmenityKind } from '../../../api';

export const AMENITY_ICONS: Record<AmenityKind, LucideIcon> = {
  bench: Armchair,
  shelter: Umbrella,
  picnic_table: Armchair,
  water: GlassWater,
  toilets: Toilet,
};
