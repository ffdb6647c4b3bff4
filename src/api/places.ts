import type { AxiosInstance } from 'axios';
import { postJson } from './httpClient';
import type {
  AutocompleteRequest,
  NearbyRequest,
  Place,
  Schemas,
} from './types';

export interface Geocoder {
  autocompletePlaces(
    request: AutocompleteRequest,
    signal?: AbortSignal,
  ): Promise<Place[]>;
  /** Returns null when nothing is mapped near `location`. */
  reverseGeocode(
    location: Schemas['LatLng'],
    signal?: AbortSignal,
  ): Promise<Place | null>;
}

export interface PlaceSearch {
  /** Returns the matches, nearest by walking distance first. */
  findNearbyPlaces(
    request: NearbyRequest,
    signal?: AbortSignal,
  ): Promise<Place[]>;
}

async function fetchPlaces(
  http: AxiosInstance,
  path: string,
  body: object,
  signal?: AbortSignal,
): Promise<Place[]> {
  const list = await postJson<Schemas['PlaceList']>(http, path, body, signal);
  return list.places;
}

export function createGeocoder(http: AxiosInstance): Geocoder {
  return {
    autocompletePlaces: (request, signal) =>
      fetchPlaces(http, '/places/autocomplete', request, signal),
    async reverseGeocode({ lat, lng }, signal) {
      const places = await fetchPlaces(
        http,
        '/places/reverse',
        { lat, lng },
        signal,
      );
      return places[0] ?? null;
    },
  };
}

export function createPlaceSearch(http: AxiosInstance): PlaceSearch {
  return {
    findNearbyPlaces: (request, signal) =>
      fetchPlaces(http, '/places/nearby', request, signal),
  };
}
