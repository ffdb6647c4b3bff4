export * from './forks';
export * from './maneuvers';
export * from './measuredRoute';
export * from './stretch';
export * from './text';
export * from './way';
