export { GuardianChip } from './components/GuardianChip';
export { GuardianSettingsSection } from './components/GuardianSettingsSection';
export { HeartRateStat } from './components/HeartRateStat';
export { ReturnPrompt } from './components/ReturnPrompt';
export { StrainSummary } from './components/StrainSummary';
export { StrainWarning } from './components/StrainWarning';
export { getGuardianStore, selectIsPromptOpen } from './guardianStore';
export {
  getHeartRateStore,
  reportWearableHeartRate,
} from './heartRate/heartRateStore';
export {
  acceptReturnPrompt,
  dismissReturnPrompt,
  startPromptActions,
} from './returnPrompt';
export { GuardianProfileScreen } from './screens/GuardianProfileScreen';
export { SensorPairingScreen } from './screens/SensorPairingScreen';
export { startGuardian } from './startGuardian';
export type { GuardianLevel, Strain } from './strain/strain';
