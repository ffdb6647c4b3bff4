export { useRepeatWalk } from './hooks/useRepeatWalk';
export { formatLength, formatWalkStart } from './itemText';
export { LibraryScreen } from './screens/LibraryScreen';
export { exportWalkGpx, shareExport } from './walkActions';
