import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import type { AppDriver } from './AppDriver';
import { server } from './processes';
import { test as base, expect } from './test';

/** Adds `viewer`: a family member's page, in a browser context of its own with no session. */
export const test = base.extend<{ viewer: Page }>({
  async viewer({ browser }, runTest) {
    const context = await browser.newContext();
    const page = await context.newPage();
    const pageErrors: Error[] = [];
    page.on('pageerror', error => pageErrors.push(error));
    await runTest(page);
    await context.close();
    expect(pageErrors).toEqual([]);
  },
});

/** The server limits the mails to one address. */
export function createEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** From Sign-in to "Check your email". Returns the mail that the dev server received. */
export async function requestSignInMail(
  app: AppDriver,
  email: string,
): Promise<{ link: string; code: string }> {
  await app.page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await app.pressButton('Send the link');
  await expect(app.page.getByText('Check your email')).toBeVisible();
  const response = await app.page.request.get(`${server.url}/dev/mail`, {
    params: { to: email },
  });
  const [mail] = await response.json();
  return mail;
}

export async function signInWithCode(app: AppDriver, email = createEmail()) {
  const { code } = await requestSignInMail(app, email);
  await app.page.getByRole('textbox', { name: 'Six-digit code' }).fill(code);
  await expect(app.page.getByTestId('sign-in-screen')).toBeHidden();
}

/** Signs in and shares from the open consent form, returns to the screen below, and returns the link. */
export async function confirmShare(
  app: AppDriver,
  displayName = '',
  email = createEmail(),
): Promise<string> {
  await app.page.getByRole('textbox', { name: /^Who is it for/ }).fill('Anna');
  await app.page.getByRole('textbox', { name: /^Your name/ }).fill(displayName);
  await app.pressButton('Sign in to share');
  await signInWithCode(app, email);
  await app.pressButton('Start sharing');
  await app.pressButton('Done');
  const { sharedTexts } = await app.getDeviceOutput();
  return sharedTexts[0].slice(sharedTexts[0].indexOf('http'));
}
