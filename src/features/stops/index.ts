export { requestStop, type StopOutcome } from './addStop';
export type { StopRequest } from './request/parseStopRequest';
export { AddStopButton } from './components/AddStopButton';
export { AddStopSheet } from './screens/AddStopSheet';
