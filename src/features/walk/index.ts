export {
  encodeWayAhead,
  type ActiveWalk,
  type GpsStatus,
} from './controller/activeWalk';
export {
  getActiveWalk,
  getWalkController,
  getWalkStore,
  loadWalks,
  useActiveWalk,
  useWalkController,
  type StartResult,
  type WalkController,
  type WalkEvent,
} from './controller/walkController';
export type { AddedStop, ReturnPreview } from './controller/walkRouting';
export type { LegRoute } from './core/course';
export type {
  EndReason,
  ReturnTarget,
  Stop,
  StopTarget,
  TrackPoint,
  WalkState,
} from './core/types';
export type { AmenityNeed } from './corridor/amenities';
export type { NearestAmenity } from './corridor/corridorRouter';
export { getAmenityStop } from './controller/amenityStop';
export { getHistoryStore, useWalkEntries } from './history/historyStore';
export { decodeTrack, encodeTrack } from './history/track';
export type { Vitals, WalkEntry, WalkRecord } from './history/walkRecord';
export { StartWalkButton } from './components/StartWalkButton';
export { WalkerMarker } from './components/WalkerMarker';
export { NavigationScreen } from './screens/NavigationScreen';
export { WalkSummaryScreen } from './screens/WalkSummaryScreen';
