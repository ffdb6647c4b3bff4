import {
  resetFileSystem,
  storedFiles,
} from '../../../../test/native/fileSystem';
import { createFileStore, replaceFile } from '../files';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../test/native/fileSystem'),
);

beforeEach(resetFileSystem);

test('reads a missing file as null', async () => {
  expect(await createFileStore().readText('corridors/a.json')).toBeNull();
});

test('keeps the last of two concurrent writes to one path', async () => {
  const files = createFileStore();
  await Promise.all([
    files.writeText('corridors/a', 'first'),
    files.writeText('corridors/a', 'second'),
  ]);
  expect(await files.readText('corridors/a')).toBe('second');
});

test('removes a directory tree, and ignores a missing one', async () => {
  const files = createFileStore();
  await files.writeText('corridors/a', 'text');
  await files.remove('corridors');
  await files.remove('corridors');
  expect(await files.listNames('corridors')).toEqual([]);
});

test('an interrupted write leaves the previous file, and no other name', async () => {
  const files = createFileStore();
  await files.writeText('corridors/a', 'complete');
  const interruptedWrite = replaceFile(
    '/documents/data/corridors/a',
    async temporaryPath => {
      storedFiles.set(temporaryPath, {
        text: 'part',
        size: 4,
        mtime: new Date(0),
      });
      throw new Error('ENOSPC');
    },
  );
  await expect(interruptedWrite).rejects.toThrow('ENOSPC');
  expect(await files.readText('corridors/a')).toBe('complete');
  expect(await files.listNames('corridors')).toEqual(['a']);
});
