import {
  limitChanges,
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

describe.each([1, 2, 3])(
  'after a kill at step %i of a replacement',
  changeCount => {
    async function interruptReplacement() {
      const files = createFileStore();
      await files.writeText('corridors/a', 'old');
      limitChanges(changeCount);
      await files.writeText('corridors/a', 'new').catch(() => {});
      limitChanges(Infinity);
      return createFileStore();
    }

    test('the file reads as the old text or the new', async () => {
      const files = await interruptReplacement();
      expect(['old', 'new']).toContain(await files.readText('corridors/a'));
    });

    test('the file is listed once', async () => {
      const files = await interruptReplacement();
      expect(await files.listNames('corridors')).toEqual(['a']);
    });

    test('the next write leaves one file on disk', async () => {
      const files = await interruptReplacement();
      await files.writeText('corridors/a', 'newest');
      expect([...storedFiles.values()].map(file => file.text)).toEqual([
        'newest',
      ]);
    });

    test('a removed file does not return', async () => {
      const files = await interruptReplacement();
      await files.remove('corridors/a');
      expect(await files.readText('corridors/a')).toBeNull();
    });
  },
);
