export {
  startBackgroundRefresh,
  subscribeToBackgroundRefresh,
} from './backgroundRefresh';
export { memoizePerServices } from './memoizePerServices';
export { getQueryClient } from './queryClient';
export { createApiServices, type ApiServices, type Services } from './services';
export { ServicesProvider, useServices } from './ServicesProvider';
export { useNow } from './useNow';
export { useIsOnline } from './useIsOnline';
export {
  useCurrentPosition,
  useLocationPermission,
  usePositionQuery,
} from './useLocation';
