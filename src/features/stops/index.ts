export { requestStop } from './addStop';
export type { StopRequest } from './request/parseStopRequest';
export { MIN_NOTABLE_DETOUR_S } from './stopText';
export { AddStopButton } from './components/AddStopButton';
export { AddStopSheet } from './screens/AddStopSheet';
