import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { LatLng, PermissionStatus } from '../platform';
import { useServices } from './ServicesProvider';

const PERMISSION_KEY = ['locationPermission'];
const POSITION_STALE_TIME_MS = 60_000;

interface LocationPermission {
  /** Undefined until the system has answered. */
  status: PermissionStatus | undefined;
  /** True once the system has answered with anything but `granted`. */
  isOff: boolean;
  /** Shows the system prompt, or the system settings when the permission is blocked. */
  requestAccess(): Promise<PermissionStatus>;
}

/** The location permission, read again when the user returns from the system settings. */
export function useLocationPermission(): LocationPermission {
  const { location, links, appVisibility } = useServices();
  const queryClient = useQueryClient();
  const { data: status, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    staleTime: 0,
  });
  useEffect(
    () => appVisibility.subscribe(isVisible => isVisible && refetch()),
    [appVisibility, refetch],
  );

  async function requestAccess(): Promise<PermissionStatus> {
    if (status === 'blocked') {
      await links.openSettings();
      return status;
    }
    const newStatus = await location.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, newStatus);
    return newStatus;
  }

  return {
    status,
    isOff: status !== undefined && status !== 'granted',
    requestAccess,
  };
}

/** A recent position for centring a map or ranking places. Null without permission or a fix. */
export function useCurrentPosition(): LatLng | null {
  return usePositionQuery().position;
}

/** Like `useCurrentPosition`, for a screen that also shows why there is no position. */
export function usePositionQuery() {
  const { location, appVisibility } = useServices();
  const isGranted = useLocationPermission().status === 'granted';
  const { data, isError, refetch } = useQuery({
    queryKey: ['currentPosition'],
    queryFn: async () => {
      const { lat, lng } = await location.getCurrentFix();
      return { lat, lng };
    },
    enabled: isGranted,
    staleTime: POSITION_STALE_TIME_MS,
  });
  useEffect(
    () =>
      appVisibility.subscribe(
        isVisible =>
          isVisible && isGranted && refetch({ cancelRefetch: false }),
      ),
    [appVisibility, isGranted, refetch],
  );
  return {
    position: isGranted && data ? data : null,
    hasFailed: isError,
    retry: () => refetch(),
  };
}
