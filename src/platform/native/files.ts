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

export async function removePath(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Lets `write` fill a temporary file, then moves that to `path`, so no reader sees partial content. */
export async function replaceFile(
  path: string,
  write: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = path + PARTIAL_SUFFIX;
  await mkdir(path.slice(0, path.lastIndexOf('/')));
  await write(temporaryPath);
  // On iOS, `moveFile` rejects when the destination exists.
  await removePath(path);
  await moveFile(temporaryPath, path);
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
    readText: path =>
      enqueue(async () =>
        (await exists(resolvePath(path)))
          ? readFile(resolvePath(path), 'utf8')
          : null,
      ),
    writeText: (path, text) =>
      enqueue(() =>
        replaceFile(resolvePath(path), temporaryPath =>
          writeFile(temporaryPath, text, 'utf8'),
        ),
      ),
    remove: path => enqueue(() => removePath(resolvePath(path))),
    listNames: directory =>
      enqueue(async () => {
        const path = resolvePath(directory);
        const names = (await exists(path)) ? await readdir(path) : [];
        return names.filter(name => !name.endsWith(PARTIAL_SUFFIX));
      }),
  };
}
