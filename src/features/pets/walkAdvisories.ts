import { showToast } from '../../components/ui';
import { t } from '../../i18n';
import { formatSpokenTemperature } from '../../lib/format';
import type { Services } from '../../services';
import { getProfile } from '../profile';
import { getActiveWalk, getWalkController, getWalkStore } from '../walk';
import { getPeakTempC, isAsphaltHot, isTooWarm } from './advisories';

/** A street can pass in and out of shade every few metres, so the asphalt advisory is rate-limited. */
const ASPHALT_REPEAT_INTERVAL_MS = 10 * 60_000;

function createAnnouncementState(walkId: string | null) {
  return {
    walkId,
    isTooWarm: false,
    isOnHotAsphalt: false,
    asphaltAnnouncedAtMs: -Infinity,
  };
}

/** During a Pet Owner walk, announces each advisory when it starts to apply. */
export function startPetAdvisories(services: Services): void {
  let state = createAnnouncementState(null);

  function announceAdvisory(advice: string) {
    const message = `${advice} ${t('ui:disclaimer')}`;
    if (getProfile(services).voiceOn) {
      getWalkController(services).speak(message, 'normal');
    } else {
      showToast({ message, isLong: true });
    }
  }

  getWalkStore(services).subscribe(() => {
    const walk = getActiveWalk(services);
    if (walk?.persona !== 'pet' || walk.state === 'paused' || !walk.weather) {
      return;
    }
    if (state.walkId !== walk.id) {
      state = createAnnouncementState(walk.id);
    }
    const { dogBreedId, units } = getProfile(services);
    const { segment, weather, updatedAtMs } = walk;
    const previous = state;
    const peakTempC = getPeakTempC([weather]);
    state = {
      ...state,
      isTooWarm: peakTempC !== null && isTooWarm(dogBreedId, peakTempC),
      isOnHotAsphalt:
        segment?.surface === 'asphalt' &&
        segment.exposure === 'exposed' &&
        isAsphaltHot(weather),
    };

    if (peakTempC !== null && state.isTooWarm && !previous.isTooWarm) {
      announceAdvisory(
        t('pets:spoken.heat', {
          temperature: formatSpokenTemperature(peakTempC, units),
        }),
      );
    }
    const isAsphaltAdvisoryDue =
      updatedAtMs - state.asphaltAnnouncedAtMs >= ASPHALT_REPEAT_INTERVAL_MS;
    if (
      state.isOnHotAsphalt &&
      !previous.isOnHotAsphalt &&
      isAsphaltAdvisoryDue
    ) {
      state.asphaltAnnouncedAtMs = updatedAtMs;
      announceAdvisory(t('pets:spoken.asphalt'));
    }
  });
}
