import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import Dog from 'lucide-react-native/icons/dog';
import Footprints from 'lucide-react-native/icons/footprints';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Zap from 'lucide-react-native/icons/zap';
import type { Persona } from '../../api';

export const PERSONA_ICONS: Record<Persona, LucideIcon> = {
  walker: Footprints,
  runner: Zap,
  cyclist: Bike,
  senior: PersonStanding,
  pet: Dog,
  stroller: Baby,
};
