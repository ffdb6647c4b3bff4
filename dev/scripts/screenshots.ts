import { chromium, type Page } from '@playwright/test';
import concurrently, {
  type Command,
  type ConcurrentlyCommandInput,
} from 'concurrently';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import type {} from '../preview/stories/handle';
import {
  describeDevServer,
  describePreview,
  findChromium,
  getPort,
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

const runningCommands: Command[] = [];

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

async function isResponding(url: string): Promise<boolean> {
  const response = await fetch(url).catch(() => null);
  return response?.ok ?? false;
}

/** Runs a server's command, and resolves once `readyUrl` answers. */
async function startServer(server: ConcurrentlyCommandInput, readyUrl: string) {
  const { commands, result } = concurrently([server], { hide: [0] });
  const [command] = commands;
  runningCommands.push(command);
  const output: string[] = [];
  command.stderr.subscribe(chunk => output.push(chunk.toString()));
  // It rejects when the command is stopped. An early exit is reported below.
  result.catch(() => {});
  const deadlineMs = Date.now() + SERVER_START_TIMEOUT_MS;
  while (!(await isResponding(readyUrl))) {
    if (command.state !== 'started' || Date.now() > deadlineMs) {
      throw new Error(
        `"${command.command}" did not start:\n${output.join('')}`,
      );
    }
    await sleep(500);
  }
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
    await page.goto(`${previewUrl}/stories.html?${query}`);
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
  const server = describeDevServer(
    getPort('SERVER_PORT', 8280),
    'dapple_screenshots',
  );
  const preview = describePreview(
    getPort('PREVIEW_PORT', 5373),
    options['server-url'] ?? server.url,
    'build',
  );
  try {
    if (!options['server-url']) {
      await startServer(server, `${server.url}/healthz`);
    }
    await startServer(preview, preview.url);
    await captureStories(preview.url, positionals[0]);
  } finally {
    runningCommands.forEach(command => command.kill());
  }
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
