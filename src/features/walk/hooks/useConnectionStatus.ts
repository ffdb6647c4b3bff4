import { useEffect, useState } from 'react';
import { useIsOnline, useServices } from '../../../services';
import type { ConnectionStatus } from '../components/StatusPills';
import { useOfflineState } from '../offline/offlineCache';

// "Ready offline" is good news that need not cover the map for the whole walk.
const READY_NOTICE_MS = 20_000;

export function useConnectionStatus(): ConnectionStatus | null {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const { status, graph } = useOfflineState();
  const [hasShownReady, setHasShownReady] = useState(false);
  useEffect(() => {
    if (status === 'ready') {
      return clock.setTimeout(() => setHasShownReady(true), READY_NOTICE_MS);
    }
  }, [clock, status]);

  if (!isOnline) {
    return graph ? 'offline' : 'offlineWithoutCorridor';
  }
  return status === 'idle' || (status === 'ready' && hasShownReady)
    ? null
    : status;
}
