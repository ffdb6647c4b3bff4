import { chromium } from '@playwright/test';
import { findChromium } from '../../dev/scripts/environment';
import { preview } from './processes';

const FIRST_LOAD_TIMEOUT_MS = 300_000;

/** Loads the app once, so that Vite's first compilation does not count against a test's timeout. */
export default async function warmPreview() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage();
  await page.goto(`${preview.url}/phone.html`, {
    timeout: FIRST_LOAD_TIMEOUT_MS,
  });
  await browser.close();
}
