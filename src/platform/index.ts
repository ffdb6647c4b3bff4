// Interfaces only, with no React Native import at run time. The adapters are in ./native.
export type * from './clock';
export type * from './common';
export type * from './device';
export type * from './heartRate';
export type * from './links';
export * from './location';
export type * from './mapView';
export type * from './notifications';
export * from './passkeys';
export type * from './platform';
export type * from './speech';
export type * from './storage';
export * from './tileCache';
export type * from './wearableLink';
export type * from './wearablePlatform';
