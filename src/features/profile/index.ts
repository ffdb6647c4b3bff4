export { PERSONA_ICONS } from './personaIcons';
export {
  DEFAULT_PROFILE_SETTINGS,
  PERSONAS,
  PROFILE_FORMAT,
  PROFILE_KEY,
  SEASON_OVERRIDES,
  UNIT_SYSTEMS,
  type Profile,
  type ProfileChanges,
} from './profile';
export {
  getProfile,
  getProfileStore,
  loadProfile,
  updateProfile,
  useProfile,
  useUnits,
} from './profileStore';
