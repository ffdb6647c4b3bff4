import { format } from 'date-fns/format';
import type { SharedFile } from '../../platform';
import type { Services } from '../../services';
import { getAwards } from '../achievements';
import { getProfile, type Profile } from '../profile';
import { getSavedRouteStore } from '../routes';
import { getHistoryStore, type WalkEntry, type WalkRecord } from '../walk';

const EXPORT_FORMAT_VERSION = 1;

// Fields are listed one by one, so that heart rate, strain and share ids stay out, also when a record gains a field.

function exportProfile(profile: Profile) {
  const {
    persona,
    dogBreedId,
    units,
    isDailyNoticeOn,
    dailyNoticeHour,
    voiceOn,
    seasonOverride,
    hasBikeLights,
    birthYear,
    contact,
  } = profile;
  return {
    persona,
    dogBreedId,
    units,
    isDailyNoticeOn,
    dailyNoticeHour,
    voiceOn,
    seasonOverride,
    hasBikeLights,
    birthYear,
    contact,
  };
}

/** Without a readable `record`, the walk keeps the figures of its index entry. */
function exportWalk(entry: WalkEntry, record: WalkRecord | null) {
  const {
    id,
    routeId,
    name,
    persona,
    state,
    distanceM,
    durationS,
    movingS,
    shadePct,
  } = entry;
  return {
    id,
    routeId,
    name,
    persona,
    state,
    distanceM,
    durationS,
    movingS,
    shadePct,
    startedAt: new Date(entry.startedAtMs).toISOString(),
    endedAt: new Date(entry.endedAtMs).toISOString(),
    plannedPolyline: record?.planned.route.polyline ?? null,
    trackPolyline: record?.track.polyline ?? null,
    trackOffsetsS: record?.track.offsetsS ?? null,
    stops: record?.stops ?? null,
  };
}

export async function buildDataExport(services: Services): Promise<SharedFile> {
  const nowMs = services.clock.now();
  const { entries, readWalk } = getHistoryStore(services).getState();
  const walks = [];
  // One record at a time, so that a long history is never in memory in full.
  for (const entry of entries) {
    walks.push(exportWalk(entry, await readWalk(entry.id).catch(() => null)));
  }
  return {
    fileName: `dapple-${format(nowMs, 'yyyy-MM-dd')}.json`,
    mimeType: 'application/json',
    text: JSON.stringify({
      version: EXPORT_FORMAT_VERSION,
      exportedAt: new Date(nowMs).toISOString(),
      profile: exportProfile(getProfile(services)),
      routes: getSavedRouteStore(services).getState().routes,
      walks,
      badges: getAwards(services).map(({ code, earnedAtMs }) => ({
        code,
        earnedAt: new Date(earnedAtMs).toISOString(),
      })),
    }),
  };
}
