import { format } from 'date-fns/format';
import { showToast } from '../../components/ui';
import { t } from '../../i18n';
import type { SharedFile } from '../../platform';
import type { Services } from '../../services';
import { decodeTrack, getHistoryStore, type WalkRecord } from '../walk';
import { buildGpx } from './gpx';

/** Reads a walk's full record. Tells the user and returns null when it is unreadable. */
export async function readWalkOrReport(
  services: Services,
  walkId: string,
): Promise<WalkRecord | null> {
  const record = await getHistoryStore(services)
    .getState()
    .readWalk(walkId)
    .catch(() => null);
  if (!record) {
    showToast({ message: t('library:unreadableWalk'), isError: true });
  }
  return record;
}

/** Opens the share sheet with `file`, and tells the user when that fails. */
export async function shareExport(
  services: Services,
  file: SharedFile,
): Promise<void> {
  try {
    await services.shareSheet.shareFile(file);
  } catch {
    showToast({ message: t('library:exportFailed'), isError: true });
  }
}

export async function exportWalkGpx(
  services: Services,
  walkId: string,
): Promise<void> {
  const record = await readWalkOrReport(services, walkId);
  if (record) {
    await shareExport(services, {
      // The walk's name can hold any character, so the file is named by its start.
      fileName: `dapple-walk-${format(record.startedAtMs, 'yyyy-MM-dd-HHmm')}.gpx`,
      mimeType: 'application/gpx+xml',
      text: buildGpx(record.name, decodeTrack(record.track)),
    });
  }
}
