export { startWearableSync } from './phone/startWearableSync';
