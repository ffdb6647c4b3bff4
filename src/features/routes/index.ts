export { RouteBuilderScreen } from './screens/RouteBuilderScreen';
export { RoutePreviewScreen } from './screens/RoutePreviewScreen';
export { AMENITY_ICONS } from './components/amenityIcons';
export { getBuilderStore, hasEnteredTrip, useBuilder } from './builderStore';
export { ExposureBar, ExposureLegend } from './components/ExposureBar';
export { buildEndpointMarkers, MapDot } from './components/mapMarkers';
export { PersonaPicker } from './components/PersonaPicker';
export { RouteMap } from './components/RouteMap';
export { RouteThumbnail } from './components/RouteThumbnail';
export { resolveDepartureMs } from './departure';
export { evaluatePlannedRoute } from './evaluateRoute';
export { loadRouteIntoBuilder } from './loadRouteIntoBuilder';
export {
  needsGentleRoute,
  plannedRouteSchema,
  routeSchema,
  noticeSchema,
  weatherHourSchema,
  weightingSchema,
  type PlannedRoute,
} from './plannedRoute';
export { getExposurePct } from './comparison';
export { hasSteepPart, hasSteps } from './terrain';
export { openRepeat } from './previewStore';
export { buildRoutePolylines, type RouteLine } from './routePolylines';
export {
  findFavouriteRoute,
  getSavedRouteStore,
  loadSavedRoutes,
  MAX_ROUTE_NAME_LENGTH,
  useFavouriteRoute,
  useSavedRoutes,
  type SavedRoute,
} from './savedRouteStore';
