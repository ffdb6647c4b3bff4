import {
  createAccounts,
  createGeocoder,
  createHttpClient,
  createPlaceSearch,
  createRouter,
  createShares,
  createWeatherSource,
  type Accounts,
  type Geocoder,
  type PlaceSearch,
  type Router,
  type Shares,
  type WeatherSource,
} from '../api';
import type { PlatformServices } from '../platform';

/** The server's resources. */
export interface ApiServices {
  /** The server's origin, with no trailing slash. */
  serverUrl: string;
  router: Router;
  geocoder: Geocoder;
  placeSearch: PlaceSearch;
  weatherSource: WeatherSource;
  accounts: Accounts;
  shares: Shares;
}

/** Everything outside the app's own logic. An entry point creates one object and passes it to the app. */
export interface Services extends PlatformServices, ApiServices {}

export function createApiServices(serverUrl: string): ApiServices {
  const http = createHttpClient(serverUrl);
  return {
    serverUrl,
    router: createRouter(http),
    geocoder: createGeocoder(http),
    placeSearch: createPlaceSearch(http),
    weatherSource: createWeatherSource(http),
    accounts: createAccounts(http),
    shares: createShares(http),
  };
}
