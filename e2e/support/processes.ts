import {
  describeDevServer,
  describePreview,
  getPort,
} from '../../dev/scripts/environment';

// These ports and this database differ from those of `npm run dev`, so both can run at once.
export const server = describeDevServer(
  getPort('SERVER_PORT', 8180),
  'dapple_e2e',
);
export const preview = describePreview(
  getPort('PREVIEW_PORT', 5273),
  server.url,
  'build',
);
