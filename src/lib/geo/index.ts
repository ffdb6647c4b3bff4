export type { LatLng } from '../../platform/common';
export * from './line';
export * from './point';
export * from './polyline';
export * from './simplify';
