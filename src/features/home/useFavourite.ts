import { skipToken, useQuery } from '@tanstack/react-query';
import { useNow, useServices } from '../../services';
import { useProfile } from '../profile';
import { evaluatePlannedRoute, useFavouriteRoute } from '../routes';
import type { Favourite } from './components/FavouriteCard';

/** Shadows move noticeably in a quarter of an hour. */
const REFRESH_INTERVAL_MS = 15 * 60_000;

/** The favourite route with its shade for now, or with its stored figures until those arrive. */
export function useFavourite(): Favourite | null {
  const services = useServices();
  const saved = useFavouriteRoute();
  const { seasonOverride } = useProfile();
  const nowMs = useNow();
  const { data } = useQuery({
    queryKey: [
      'favouriteNow',
      saved?.id,
      seasonOverride,
      Math.floor(nowMs / REFRESH_INTERVAL_MS),
    ],
    queryFn: saved
      ? ({ signal }) => evaluatePlannedRoute(services, saved, nowMs, signal)
      : skipToken,
  });
  return (
    saved && {
      planned: { ...(data ?? saved), name: saved.name },
      isCurrent: data !== undefined,
    }
  );
}
