export { getAwards, startAchievements } from './awardStore';
export { NewBadges } from './components/NewBadges';
export { RingsCard } from './components/RingsCard';
export { ProgressScreen } from './screens/ProgressScreen';
