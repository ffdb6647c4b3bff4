// An in-memory @dr.pogodin/react-native-fs with the rules of its stricter platform: a write needs
// its directory, and a move fails when the destination exists.

interface StoredFile {
  text: string;
  size: number;
  mtime: Date;
}

export const DocumentDirectoryPath = '/documents';
export const CachesDirectoryPath = '/caches';
export const MainBundlePath = '/bundle';

export const storedFiles = new Map<string, StoredFile>();
const directories = new Set<string>();
let remainingChangeCount = Infinity;

/** Stands for a kill: after `changeCount` more writes, moves and deletions, each further one rejects. */
export function limitChanges(changeCount: number): void {
  remainingChangeCount = changeCount;
}

function countChange(): void {
  if (remainingChangeCount-- <= 0) {
    throw new Error('The limit of limitChanges was reached');
  }
}

export function resetFileSystem(): void {
  limitChanges(Infinity);
  storedFiles.clear();
  directories.clear();
}

const listPaths = () => [...storedFiles.keys(), ...directories];
const getParent = (path: string) => path.slice(0, path.lastIndexOf('/'));
const listChildren = (directory: string) =>
  listPaths().filter(path => getParent(path) === directory);

function getFile(path: string): StoredFile {
  const file = storedFiles.get(path);
  if (!file) {
    throw new Error(`ENOENT: ${path}`);
  }
  return file;
}

export const exists = async (path: string) => listPaths().includes(path);
export const readFile = async (path: string) => getFile(path).text;
export const readdir = async (directory: string) =>
  listChildren(directory).map(path => path.slice(directory.length + 1));
export const readDir = async (directory: string) =>
  listChildren(directory).map(path => ({
    ...storedFiles.get(path),
    path,
    isDirectory: () => directories.has(path),
  }));

export async function mkdir(path: string): Promise<void> {
  for (let directory = path; directory; directory = getParent(directory)) {
    directories.add(directory);
  }
}

export async function writeFile(path: string, text: string): Promise<void> {
  if (!directories.has(getParent(path))) {
    throw new Error(`ENOENT: ${getParent(path)}`);
  }
  countChange();
  storedFiles.set(path, { text, size: text.length, mtime: new Date(0) });
}

export async function moveFile(
  sourcePath: string,
  destinationPath: string,
): Promise<void> {
  if (storedFiles.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  countChange();
  storedFiles.set(destinationPath, getFile(sourcePath));
  storedFiles.delete(sourcePath);
}

export async function unlink(target: string): Promise<void> {
  const paths = listPaths().filter(
    path => path === target || path.startsWith(`${target}/`),
  );
  if (paths.length === 0) {
    throw new Error(`ENOENT: ${target}`);
  }
  countChange();
  for (const path of paths) {
    storedFiles.delete(path);
    directories.delete(path);
  }
}

/** Writes the source path as the content, so a test can tell where a copy came from. */
export const copyFile = (sourcePath: string, path: string) =>
  writeFile(path, sourcePath);
export const copyFileAssets = copyFile;

/** Writes the URL as the content. A URL that contains `/404/` gets that status and an error body. */
export function downloadFile({
  fromUrl,
  toFile,
}: {
  fromUrl: string;
  toFile: string;
}) {
  const statusCode = fromUrl.includes('/404/') ? 404 : 200;
  return { promise: writeFile(toFile, fromUrl).then(() => ({ statusCode })) };
}
