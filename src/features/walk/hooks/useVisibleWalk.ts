import { useEffect, useState } from 'react';
import { useServices } from '../../../services';
import type { ActiveWalk } from '../controller/activeWalk';
import { getActiveWalk, getWalkStore } from '../controller/walkStore';

/** The active walk, frozen while the app is hidden so that a phone in a pocket draws nothing. */
export function useVisibleWalk(): ActiveWalk | null {
  const services = useServices();
  const [walk, setWalk] = useState(() => getActiveWalk(services));
  useEffect(() => {
    function updateWalk() {
      if (services.appVisibility.isVisible()) {
        setWalk(getActiveWalk(services));
      }
    }
    updateWalk();
    const subscriptions = [
      getWalkStore(services).subscribe(updateWalk),
      services.appVisibility.subscribe(updateWalk),
    ];
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [services]);
  return walk;
}
