import Share from 'react-native-share';
import {
  resetFileSystem,
  storedFiles,
} from '../../../../test/native/fileSystem';
import { systemShareSheet } from '../shareSheet';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../../../../test/native/fileSystem'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  fileName: 'River / park.gpx',
  mimeType: 'application/gpx+xml',
  text: '<gpx/>',
};

beforeEach(resetFileSystem);

test('shares text without failing on dismissal', async () => {
  await systemShareSheet.shareText('Follow my walk');
  expect(Share.open).toHaveBeenLastCalledWith({
    message: 'Follow my walk',
    failOnCancel: false,
  });
});

test('shares a file from the cache directory under a sanitised name', async () => {
  await systemShareSheet.shareFile(FILE);
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///caches/exports/River-park.gpx',
    type: 'application/gpx+xml',
    failOnCancel: false,
  });
});

test('removes the previous export', async () => {
  await systemShareSheet.shareFile(FILE);
  await systemShareSheet.shareFile({ ...FILE, fileName: 'data.json' });
  expect([...storedFiles.keys()]).toEqual(['/caches/exports/data.json']);
});

test('removeSharedFiles deletes the last export', async () => {
  await systemShareSheet.shareFile(FILE);
  await systemShareSheet.removeSharedFiles();
  expect([...storedFiles.keys()]).toEqual([]);
});
