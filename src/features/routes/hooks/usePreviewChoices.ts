import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getApiErrorCode, type ApiErrorCode } from '../../../api';
import { useServices } from '../../../services';
import type { PreviewSource } from '../previewStore';
import { fetchChoices, removeWeather } from '../refreshChoices';

/** Whether the figures on screen are for the departure time. */
export type Freshness =
  | { status: 'current' | 'updating' }
  | { status: 'stored'; storedAtMs: number; errorCode: ApiErrorCode };

/** Returns fresh choices when the server can give them, and until then the ones in hand. */
export function usePreviewChoices(source: PreviewSource) {
  const services = useServices();
  const { refreshAtMs } = source;
  const [first] = source.choices.candidates;
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['routeChoices', first.id, refreshAtMs],
    queryFn:
      refreshAtMs === null
        ? skipToken
        : ({ signal }) => fetchChoices(services, source, refreshAtMs, signal),
    // The candidates must not change while the user compares them, nor outlive the screen.
    staleTime: Infinity,
    gcTime: 0,
  });
  const storedChoices = useMemo(
    () =>
      refreshAtMs === null
        ? source.choices
        : removeWeather(source.choices, refreshAtMs),
    [source.choices, refreshAtMs],
  );

  function getFreshness(): Freshness {
    if (data || refreshAtMs === null) {
      return { status: 'current' };
    }
    return error && !isFetching
      ? {
          status: 'stored',
          storedAtMs: Date.parse(first.departureAt),
          errorCode: getApiErrorCode(error),
        }
      : { status: 'updating' };
  }

  return {
    choices: data ?? storedChoices,
    freshness: getFreshness(),
    retry: refetch,
  };
}
