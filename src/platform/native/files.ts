import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import type { FileStore } from '../storage';

const PARTIAL_SUFFIX = '.partial';
const BACKUP_SUFFIX = '.backup';

export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/**
 * Lets `write` fill a temporary file, then moves that to `path`, so no reader sees partial content.
 * While `path` is absent, its previous content is at `path + BACKUP_SUFFIX`.
 */
export async function replaceFile(
  path: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = path + PARTIAL_SUFFIX;
  const backupPath = path + BACKUP_SUFFIX;
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  await write(temporaryPath);
  // On iOS, `moveFile` rejects when the destination exists.
  if (await exists(path)) {
    await removePath(backupPath);
    await moveFile(path, backupPath);
  }
  await moveFile(temporaryPath, path);
  await removePath(backupPath);
}

/** Falls back to the backup that an interrupted `replaceFile` left. */
async function readLatestText(path: string): Promise<string | null> {
  for (const candidatePath of [path, path + BACKUP_SUFFIX]) {
    if (await exists(candidatePath)) {
      return readFile(candidatePath, 'utf8');
    }
  }
  return null;
}

function removeBackupSuffix(name: string): string {
  return name.endsWith(BACKUP_SUFFIX)
    ? name.slice(0, -BACKUP_SUFFIX.length)
    : name;
}

const resolvePath = (path: string) => `${DocumentDirectoryPath}/data/${path}`;

export function createFileStore(): FileStore {
  // One operation at a time: `replaceFile` has several steps, which must not interleave.
  let queue: Promise<unknown> = Promise.resolve();
  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = queue.then(operation);
    queue = result.catch(() => {});
    return result;
  }

  return {
    readText: path => enqueue(() => readLatestText(resolvePath(path))),
    writeText: (path, text) =>
      enqueue(() =>
        replaceFile(resolvePath(path), temporaryPath =>
          writeFile(temporaryPath, text, 'utf8'),
        ),
      ),
    remove: path =>
      enqueue(async () => {
        // The backup goes first, or an interruption would restore older content.
        await removePath(resolvePath(path) + BACKUP_SUFFIX);
        await removePath(resolvePath(path));
      }),
    listNames: directory =>
      enqueue(async () => {
        const path = resolvePath(directory);
        const names = (await exists(path)) ? await readdir(path) : [];
        const completeNames = names.filter(
          name => !name.endsWith(PARTIAL_SUFFIX),
        );
        return [...new Set(completeNames.map(removeBackupSuffix))];
      }),
  };
}
