import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getApiErrorCode } from '../../../api';
import { useServices } from '../../../services';
import { getStoredCause, isPlanOutdated, type Freshness } from '../freshness';
import type { PreviewSource } from '../previewStore';
import { fetchChoices, removeWeather } from '../refreshChoices';

/** Returns fresh choices when the server can give them, and until then the ones in hand. */
export function usePreviewChoices(source: PreviewSource, nowMs: number) {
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
  const choices = data ?? storedChoices;

  function getFreshness(): Freshness {
    if (data || refreshAtMs === null) {
      const departureAtMs = Date.parse(choices.candidates[0].departureAt);
      return {
        status: isPlanOutdated(departureAtMs, nowMs) ? 'outdated' : 'current',
      };
    }
    return error && !isFetching
      ? {
          status: 'stored',
          storedAtMs: Date.parse(first.departureAt),
          cause: getStoredCause(getApiErrorCode(error)),
        }
      : { status: 'updating' };
  }

  return {
    choices,
    freshness: getFreshness(),
    retry: refetch,
  };
}
