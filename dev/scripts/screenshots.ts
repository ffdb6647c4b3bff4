import { chromium, type Page } from '@playwright/test';
import concurrently from 'concurrently';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { build, preview, type InlineConfig } from 'vite';
import type {} from '../preview/stories/handle';
import {
  describeDevServer,
  findChromium,
  getPort,
  PREVIEW_CONFIG_PATH,
  SERVER_START_TIMEOUT_MS,
} from './environment';

const USAGE = `Usage: npm run screenshots -- DIRECTORY [options]
  --files PATTERN    only story files whose path matches this regular expression
  --stories PATTERN  only stories whose id matches this regular expression
  --width DP         default 390
  --height DP        default 844, or 640 when the width is 320
  --font-scale N     2 simulates 200% text
  --dark             use the dark scheme
  --server-url URL   take map tiles from this server instead of starting the dev server`;

/** Lets layout measurement and sheet positioning finish. Animations are skipped under reduced motion. */
const SETTLE_DELAY_MS = 400;
const PAGE_TIMEOUT_MS = 180_000;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    files: { type: 'string', default: '' },
    stories: { type: 'string', default: '' },
    width: { type: 'string', default: '390' },
    height: { type: 'string' },
    'font-scale': { type: 'string', default: '1' },
    dark: { type: 'boolean', default: false },
    'server-url': { type: 'string' },
  },
});

async function isHealthy(serverUrl: string): Promise<boolean> {
  const response = await fetch(`${serverUrl}/healthz`).catch(() => null);
  return response?.ok ?? false;
}

async function startDevServer() {
  const server = describeDevServer(
    getPort('SERVER_PORT', 8280),
    'dapple_screenshots',
  );
  const { commands, result } = concurrently([{ name: 'server', ...server }], {
    hide: ['server'],
  });
  const [command] = commands;
  const output: string[] = [];
  command.stderr.subscribe(chunk => output.push(chunk.toString()));
  result.catch(() => {});
  const deadlineMs = Date.now() + SERVER_START_TIMEOUT_MS;
  while (!(await isHealthy(server.url))) {
    if (command.state !== 'started' || Date.now() > deadlineMs) {
      command.kill();
      throw new Error(`The dev server did not start:\n${output.join('')}`);
    }
    await sleep(500);
  }
  return { url: server.url, stop: () => command.kill() };
}

async function startPreview() {
  const config: InlineConfig = {
    configFile: PREVIEW_CONFIG_PATH,
    logLevel: 'warn',
    build: { outDir: resolve('build/stories') },
    preview: { port: getPort('PREVIEW_PORT', 5373), strictPort: false },
  };
  await build(config);
  return preview(config);
}

async function captureStory(
  page: Page,
  storyId: string,
  outputDirectory: string,
) {
  await page.evaluate(id => window.stories.showStory(id), storyId);
  await sleep(SETTLE_DELAY_MS);
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every(image => image.complete),
  );
  await sleep(SETTLE_DELAY_MS);
  const path = join(outputDirectory, `${storyId}.png`);
  await page.screenshot({ path });
  console.log(path);
}

async function captureStories(previewUrl: string, outputDirectory: string) {
  const width = Number(options.width);
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--font-render-hinting=none'],
  });
  try {
    const page = await browser.newPage({
      viewport: {
        width,
        height: Number(options.height ?? (width <= 320 ? 640 : 844)),
      },
      deviceScaleFactor: 2,
      colorScheme: options.dark ? 'dark' : 'light',
      reducedMotion: 'reduce',
      locale: 'en-US',
      timezoneId: 'Europe/Berlin',
    });
    page.setDefaultTimeout(PAGE_TIMEOUT_MS);
    page.on('pageerror', error => {
      console.error(error);
      process.exitCode = 1;
    });
    const query = new URLSearchParams({
      files: options.files,
      fontScale: options['font-scale'],
    });
    await page.goto(`${previewUrl}stories.html?${query}`);
    const storyIds = await page.evaluate(() => window.stories.listIds());
    for (const storyId of storyIds.filter(id =>
      new RegExp(options.stories).test(id),
    )) {
      await captureStory(page, storyId, outputDirectory);
    }
  } finally {
    await browser.close();
  }
}

async function main() {
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const server = options['server-url']
    ? { url: options['server-url'], stop: () => {} }
    : await startDevServer();
  process.env.VITE_SERVER_URL = server.url;
  try {
    const previewServer = await startPreview();
    await captureStories(
      previewServer.resolvedUrls?.local[0] ?? '',
      positionals[0],
    ).finally(() => previewServer.close());
  } finally {
    server.stop();
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
