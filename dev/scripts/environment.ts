import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PREVIEW_CONFIG_PATH = 'dev/preview/vite.config.mts';

/** A first start compiles the server, imports the sample town and builds the preview. */
export const SERVER_START_TIMEOUT_MS = 600_000;

export function getPort(variableName: string, defaultPort: number): number {
  return Number(process.env[variableName] ?? defaultPort);
}

/** The command and variables that run the dev server on `port`. With `databaseName`, it creates that database. */
export function describeDevServer(port: number, databaseName = '') {
  return {
    url: `http://localhost:${port}`,
    // The server embeds the web pages when it is compiled.
    command: 'npm run --silent build:web && go -C server run ./dev',
    env: {
      LISTEN_ADDRESS: `127.0.0.1:${port}`,
      DEV_DATABASE_NAME: process.env.DEV_DATABASE_NAME ?? databaseName,
    },
  };
}

/** The command and variables that serve the browser preview on `port`, from its sources or from a new build. */
export function describePreview(
  port: number,
  serverUrl: string,
  mode: 'sources' | 'build',
) {
  const config = `--config ${PREVIEW_CONFIG_PATH} --logLevel warn`;
  // Relative to the preview's root. Each port has its own, so that a build never replaces one that is being served.
  const buildOptions = `${config} --outDir ../../build/preview-${port}`;
  return {
    url: `http://localhost:${port}`,
    command:
      mode === 'sources'
        ? `vite ${config} --port ${port}`
        : `vite build ${buildOptions} && vite preview ${buildOptions} --port ${port}`,
    env: { VITE_SERVER_URL: serverUrl },
  };
}

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome']
      .flatMap(name => directories.map(directory => join(directory, name)))
      .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
