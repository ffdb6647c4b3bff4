import { achievements } from './achievements';
import { auth } from './auth';
import { common } from './common';
import { guardian } from './guardian';
import { guide } from './guide';
import { home } from './home';
import { library } from './library';
import { onboarding } from './onboarding';
import { pets } from './pets';
import { planner } from './planner';
import { platform } from './platform';
import { profile } from './profile';
import { routes } from './routes';
import { settings } from './settings';
import { sharing } from './sharing';
import { stops } from './stops';
import { ui } from './ui';
import { units } from './units';
import { walk } from './walk';
import { wearable } from './wearable';

export const en = {
  achievements,
  auth,
  common,
  guardian,
  guide,
  home,
  library,
  onboarding,
  pets,
  planner,
  platform,
  profile,
  routes,
  settings,
  sharing,
  stops,
  ui,
  units,
  walk,
  wearable,
};
