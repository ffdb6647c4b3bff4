export { encodeWayAhead, type ActiveWalk } from './controller/activeWalk';
export {
  getWalkController,
  loadWalks,
  useWalkController,
  type WalkController,
} from './controller/walkController';
export type { AddedStop, ReturnPreview } from './controller/walkRouting';
export {
  getActiveWalk,
  getWalkStore,
  useActiveWalk,
} from './controller/walkStore';
export type { LegRoute } from './core/course';
export type { ReturnTarget, Stop, TrackPoint } from './core/types';
export type { NearestAmenity } from './corridor/corridorRouter';
export { getAmenityStop } from './controller/amenityStop';
export { getHistoryStore, useWalkEntries } from './history/historyStore';
export { decodeTrack, encodeTrack } from './history/track';
export type { WalkEntry, WalkRecord } from './history/walkRecord';
export { StartWalkButton } from './components/StartWalkButton';
export { WalkerMarker } from './components/WalkerMarker';
export { NavigationScreen } from './screens/NavigationScreen';
export { WalkSummaryScreen } from './screens/WalkSummaryScreen';
