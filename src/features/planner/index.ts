export { BestHourCard } from './components/BestHourCard';
export { BetterHourButton, BetterHourHint } from './components/BetterHour';
export { HourPlanProblemNotice } from './components/HourPlanProblemNotice';
export { isDailyNotice, startDailyNotice } from './dailyNotice';
export type { LoadedHourPlan } from './hourPlanSource';
export { HourPlannerScreen } from './screens/HourPlannerScreen';
export { useHourPlan, type HourPlanState } from './useHourPlan';
