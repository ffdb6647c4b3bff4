import { millisecondsInHour } from 'date-fns/constants';
import {
  ApiError,
  type Geocoder,
  type PlaceSearch,
  type RoutePlan,
  type Router,
  type WeatherHour,
  type WeatherSource,
} from '../../../src/api';
import type { ApiServices } from '../../../src/services';
import { createFakeAccounts } from './accounts';
import {
  createWeatherHour,
  FIXED_PLACES,
  FIXED_PLAN,
  FIXED_REGION,
} from './records';
import { createFakeShares } from './shares';

export {
  createApiError,
  FIXED_CODE,
  FIXED_SESSION,
  FIXED_TOKEN,
} from './accounts';
export {
  createWeatherHour,
  FIXED_PLACES,
  FIXED_PLAN,
  FIXED_REGION,
} from './records';

function createWeatherHours(startAt: string, hourCount: number): WeatherHour[] {
  const firstHourMs =
    Math.floor(Date.parse(startAt) / millisecondsInHour) * millisecondsInHour;
  return Array.from({ length: hourCount }, (_, index) =>
    createWeatherHour(firstHourMs + index * millisecondsInHour),
  );
}

async function getFixedPlan({
  departureAt,
}: {
  departureAt: string;
}): Promise<RoutePlan> {
  return { ...FIXED_PLAN, weatherHours: createWeatherHours(departureAt, 2) };
}

function findPlacesByText(text: string) {
  return FIXED_PLACES.filter(place =>
    place.name.toLowerCase().includes(text.trim().toLowerCase()),
  );
}

/** It has no corridor, so a walk behaves as it does when that download fails. */
export function createFakeRouter(): Router {
  return {
    listRegions: async () => [FIXED_REGION],
    planRoutes: getFixedPlan,
    evaluateRoute: getFixedPlan,
    buildCorridor: () => Promise.reject(new ApiError()),
  };
}

export function createFakeGeocoder(): Geocoder {
  return {
    autocompletePlaces: async ({ text }) => findPlacesByText(text),
    reverseGeocode: async () => FIXED_PLACES[0],
  };
}

export function createFakePlaceSearch(): PlaceSearch {
  return {
    findNearbyPlaces: async ({ category, text = '' }) =>
      category
        ? FIXED_PLACES.filter(place => place.category === category)
        : findPlacesByText(text),
  };
}

/** Every hour is a sunny 22 °C, and the hours rank in time order. */
export function createFakeWeatherSource(): WeatherSource {
  return {
    getForecast: async ({ startAt }) => ({
      hours: createWeatherHours(startAt, 48),
      weighting: 'summer',
      fetchedAt: startAt,
      isStale: false,
    }),
    rankHours: async ({ startAt }) => ({
      hours: createWeatherHours(startAt, 24).map((weather, index) => ({
        time: weather.time,
        rank: index + 1,
        score: 0.9 - index / 100,
        shadePct: 80 - index,
        isDaylight: true,
        weighting: 'summer',
        weather,
      })),
      weighting: 'summer',
      notices: [],
      forecastFetchedAt: startAt,
    }),
  };
}

/** API services that return fixed records. `serverUrl` is used only for tile addresses. */
export function createFakeApiServices(serverUrl = 'http://localhost:8080') {
  return {
    serverUrl,
    router: createFakeRouter(),
    geocoder: createFakeGeocoder(),
    placeSearch: createFakePlaceSearch(),
    weatherSource: createFakeWeatherSource(),
    accounts: createFakeAccounts(),
    shares: createFakeShares(),
  } satisfies ApiServices;
}
