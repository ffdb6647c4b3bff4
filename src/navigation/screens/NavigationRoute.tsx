import { useStore } from 'zustand';
import {
  GuardianChip,
  HeartRateStat,
  ReturnPrompt,
  getHeartRateStore,
} from '../../features/guardian';
import { ShareChip, ShareNotice } from '../../features/sharing';
import { AddStopButton, AddStopSheet } from '../../features/stops';
import { NavigationScreen } from '../../features/walk';
import { useServices } from '../../services';

export function NavigationRoute() {
  const hasHeartRateSource = useStore(
    getHeartRateStore(useServices()),
    ({ bpm, device }) => bpm !== null || device !== null,
  );
  return (
    <NavigationScreen
      statusChips={
        <>
          <GuardianChip />
          <ShareChip />
        </>
      }
      banners={<ShareNotice />}
      heartRateStat={hasHeartRateSource ? <HeartRateStat /> : undefined}
      addStopAction={<AddStopButton />}
      overlays={
        <>
          <AddStopSheet />
          <ReturnPrompt />
        </>
      }
    />
  );
}
