import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import type { Place, Region } from '../../../api';
import type { LatLng } from '../../../lib/geo';
import { useServices } from '../../../services';

const SEARCH_DEBOUNCE_MS = 200;
/** One letter matches too many places to be useful. */
const MIN_SEARCH_LENGTH = 2;

export type PlaceSuggestions =
  | { status: 'idle' | 'loading' | 'failed' }
  | { status: 'ready'; places: Place[] };

export function usePlaceSuggestions(text: string, near: LatLng | null) {
  const { geocoder } = useServices();
  const typedText = text.trim();
  const [searchText] = useDebounce(typedText, SEARCH_DEBOUNCE_MS);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['autocomplete', searchText, near],
    queryFn: ({ signal }) =>
      geocoder.autocompletePlaces(
        { text: searchText, near: near ?? undefined },
        signal,
      ),
    enabled: searchText.length >= MIN_SEARCH_LENGTH,
    placeholderData: keepPreviousData,
  });

  function getSuggestions(): PlaceSuggestions {
    const isSettled = searchText === typedText && !isFetching;
    if (typedText.length < MIN_SEARCH_LENGTH) {
      return { status: 'idle' };
    }
    if (isError && isSettled) {
      return { status: 'failed' };
    }
    // Earlier matches stay on screen while the user types, but "no matches" waits for the answer.
    return data && (isSettled || data.length > 0)
      ? { status: 'ready', places: data }
      : { status: 'loading' };
  }

  return { suggestions: getSuggestions(), retry: refetch };
}

export function useNearestPlace(position: LatLng | null) {
  const { geocoder } = useServices();
  return useQuery({
    queryKey: ['reverseGeocode', position],
    queryFn: position
      ? ({ signal }) => geocoder.reverseGeocode(position, signal)
      : skipToken,
  });
}

/** Undefined while the covered regions are unknown. */
export function useRegions(): Region[] | undefined {
  const { router } = useServices();
  return useQuery({
    queryKey: ['regions'],
    queryFn: ({ signal }) => router.listRegions(signal),
  }).data;
}
