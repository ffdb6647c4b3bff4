import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { ShareSheet } from '../links';
import { removePath } from './files';

// The library's Android file provider exposes only the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

export const systemShareSheet: ShareSheet = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },
  async shareFile({ fileName, mimeType, text }) {
    // The receiving app can read the file after the sheet closes, so it stays until the next export.
    await removePath(EXPORT_DIRECTORY);
    await mkdir(EXPORT_DIRECTORY);
    // The name can come from a route, and must be valid in both a path and a URL.
    const path = `${EXPORT_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`;
    await writeFile(path, text, 'utf8');
    await Share.open({
      url: `file://${path}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  removeSharedFiles: () => removePath(EXPORT_DIRECTORY),
};
