import { format } from 'date-fns/format';
import type { SharedFile } from '../../platform';
import type { Services } from '../../services';
import { getAwards } from '../achievements';
import { getProfile, type Profile } from '../profile';
import { getSavedRouteStore } from '../routes';
import { getHistoryStore, type WalkEntry, type WalkRecord } from '../walk';

const EXPORT_FORMAT_VERSION = 1;

// Fields are listed one by one, so that heart rate, strain and share ids stay out, also when a record gains a field.
const PROFILE_FIELDS: (keyof Profile)[] = [
  'persona',
  'dogBreedId',
  'units',
  'isDailyNoticeOn',
  'dailyNoticeHour',
  'voiceOn',
  'seasonOverride',
  'hasBikeLights',
  'birthYear',
  'contact',
];
const WALK_FIELDS: (keyof WalkEntry)[] = [
  'id',
  'routeId',
  'name',
  'persona',
  'state',
  'distanceM',
  'durationS',
  'movingS',
  'shadePct',
];

function pickFields<Source>(source: Source, fields: (keyof Source)[]) {
  return Object.fromEntries(fields.map(field => [field, source[field]]));
}

/** Without a readable `record`, the walk keeps the figures of its index entry. */
function exportWalk(entry: WalkEntry, record: WalkRecord | null) {
  return {
    ...pickFields(entry, WALK_FIELDS),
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
      profile: pickFields(getProfile(services), PROFILE_FIELDS),
      routes: getSavedRouteStore(services).getState().routes,
      walks,
      badges: getAwards(services).map(({ code, earnedAtMs }) => ({
        code,
        earnedAt: new Date(earnedAtMs).toISOString(),
      })),
    }),
  };
}
