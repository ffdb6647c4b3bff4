import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useBackHandler } from '../../../components/ui';
import { useIsOnline, useServices } from '../../../services';
import { updateProfile, useProfile } from '../../profile';
import { useWalkController } from '../controller/walkController';
import { useConnectionStatus } from '../hooks/useConnectionStatus';
import { useStopActions } from '../hooks/useStopActions';
import { useVisibleWalk } from '../hooks/useVisibleWalk';
import { useOfflineState } from '../offline/offlineCache';
import { NavigationView, type NavigationSlots } from './NavigationScreen.view';

// Older shadows point the wrong way, so the map is better without them.
const MAX_SHADOW_AGE_MS = 45 * 60_000;

/** Shows the walk in progress. The navigator leaves this screen when the walk finishes. */
export function NavigationScreen(slots: NavigationSlots) {
  const services = useServices();
  const controller = useWalkController();
  const walk = useVisibleWalk();
  const { units, voiceOn } = useProfile();
  const isOnline = useIsOnline();
  const { departureMs: cachedShadowMs } = useOfflineState();
  const connectionStatus = useConnectionStatus();
  const { goToBench, removeStop } = useStopActions();
  const [isConfirmingEnd, setIsConfirmingEnd] = useState(false);
  const [isSheetExpanded, setIsSheetExpanded] = useState(false);

  useBackHandler(useIsFocused() && walk !== null, () =>
    isSheetExpanded ? setIsSheetExpanded(false) : setIsConfirmingEnd(true),
  );
  const isGuiding = walk !== null && walk.state !== 'paused';
  useEffect(
    () => (isGuiding ? services.keepAwake.acquire() : undefined),
    [isGuiding, services],
  );

  if (walk === null) {
    return null;
  }
  const hasCachedShadows =
    walk.updatedAtMs - cachedShadowMs <= MAX_SHADOW_AGE_MS;
  const offlineShadowMs = hasCachedShadows ? cachedShadowMs : undefined;
  return (
    <NavigationView
      {...slots}
      walk={walk}
      units={units}
      isVoiceOn={voiceOn}
      connectionStatus={connectionStatus}
      shadowTimeMs={isOnline ? walk.updatedAtMs : offlineShadowMs}
      isConfirmingEnd={isConfirmingEnd}
      isSheetExpanded={isSheetExpanded}
      onSheetExpandedChange={setIsSheetExpanded}
      onRepeatCue={controller.repeatCue}
      onOpenSettings={() => services.links.openSettings()}
      onToggleVoice={() => updateProfile(services, { voiceOn: !voiceOn })}
      onPause={controller.pause}
      onResume={controller.resume}
      onRequestEnd={() => setIsConfirmingEnd(true)}
      onCancelEnd={() => {
        setIsConfirmingEnd(false);
        controller.dismissEarlyReturn();
      }}
      onEnd={() => {
        setIsConfirmingEnd(false);
        controller.end();
      }}
      onGoToBench={() => {
        setIsSheetExpanded(false);
        goToBench();
      }}
      onRemoveStop={removeStop}
    />
  );
}
