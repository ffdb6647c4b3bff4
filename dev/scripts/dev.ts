import concurrently from 'concurrently';
import { describeDevServer, describePreview, getPort } from './environment';

const server = describeDevServer(getPort('SERVER_PORT', 8080));
const preview = describePreview(
  getPort('PREVIEW_PORT', 5173),
  server.url,
  'sources',
);
const metroPort = getPort('METRO_PORT', 8081);

// Passkeys work only when the preview is opened by this host name.
console.log(`Browser preview: ${preview.url}`);

concurrently(
  [
    { name: 'server', ...server },
    {
      name: 'metro',
      command: `react-native start --port ${metroPort} --no-interactive`,
    },
    { name: 'preview', ...preview },
  ],
  {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['blue', 'magenta', 'green'],
  },
).result.catch(() => {
  process.exitCode = 1;
});
