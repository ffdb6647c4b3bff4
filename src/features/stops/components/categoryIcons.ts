import type { LucideIcon } from 'lucide-react-native';
import Armchair from 'lucide-react-native/icons/armchair';
import Baby from 'lucide-react-native/icons/baby';
import Bus from 'lucide-react-native/icons/bus';
import Coffee from 'lucide-react-native/icons/coffee';
import Droplet from 'lucide-react-native/icons/droplet';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pill from 'lucide-react-native/icons/pill';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Toilet from 'lucide-react-native/icons/toilet';
import Trees from 'lucide-react-native/icons/trees';
import Utensils from 'lucide-react-native/icons/utensils';
import type { PlaceCategory } from '../../../api';

const CATEGORY_ICONS: Record<PlaceCategory, LucideIcon> = {
  coffee: Coffee,
  water: Droplet,
  toilets: Toilet,
  bench: Armchair,
  food: Utensils,
  pharmacy: Pill,
  grocery: ShoppingBasket,
  park: Trees,
  playground: Baby,
  transit: Bus,
};

export function getCategoryIcon(category?: PlaceCategory): LucideIcon {
  return category ? CATEGORY_ICONS[category] : MapPin;
}
