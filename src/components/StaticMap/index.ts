export { StaticMap, type StaticMapProps } from './StaticMap';
