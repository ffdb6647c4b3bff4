export { createAccounts, type Accounts } from './accounts';
export { ApiError, getApiErrorCode, type ApiErrorCode } from './apiError';
export { createHttpClient, postJson } from './httpClient';
export {
  createGeocoder,
  createPlaceSearch,
  type Geocoder,
  type PlaceSearch,
} from './places';
export { createRouter, type Router } from './router';
export { createShares, type Shares, type ShareStreamListener } from './shares';
export { getBaseTiles, getShadowTiles } from './tiles';
export type * from './types';
export { createWeatherSource, type WeatherSource } from './weather';
