import type { BrowserContext, Page, Request } from '@playwright/test';
import type { AppDriver } from './AppDriver';
import { expect } from './test';

const HEALTH_TERM = /heart|bpm|pulse|strain|avg_?hr/i;

/** Pairs the simulator's chest strap through Settings. */
export async function pairStrap(app: AppDriver, heartRateBpm: number) {
  await app.configureSimulator({ heartRateBpm });
  await app.openTab('Settings');
  await app.pressButton(/^Watch or strap/);
  await app.pressButton('Search for devices');
  await app.pressButton('Chest strap');
  await expect(app.page.getByText(`${heartRateBpm} bpm`)).toBeVisible();
  await app.pressButton('Back');
}

function serializeRequest(request: Request): string {
  // The preview's source files have names such as heartRateStore.ts; their query strings are still inspected.
  const url =
    request.resourceType() === 'script'
      ? new URL(request.url()).search
      : request.url();
  return `${request.method()} ${url} ${JSON.stringify(request.headers())} ${request.postData() ?? ''}`;
}

/** Returns a list that grows with every HTTP request and every WebSocket frame, sent or received, of `context`. */
export function recordTraffic(context: BrowserContext): string[] {
  const messages: string[] = [];
  function recordFrames(page: Page) {
    page.on('websocket', socket => {
      messages.push(`WEBSOCKET ${socket.url()}`);
      socket.on('framesent', ({ payload }) =>
        messages.push(`FRAME ${payload}`),
      );
      socket.on('framereceived', ({ payload }) =>
        messages.push(`FRAME ${payload}`),
      );
    });
  }
  context.on('request', request => messages.push(serializeRequest(request)));
  context.pages().forEach(recordFrames);
  context.on('page', recordFrames);
  return messages;
}

/** Returns the messages that name a health figure, or hold one of `bpmValues` as a number of its own. */
export function findHeartRateLeaks(
  messages: string[],
  bpmValues: number[],
): string[] {
  const bpmPattern = new RegExp(`(?<![\\w.])(${bpmValues.join('|')})(?!\\w)`);
  return messages.filter(message => {
    // Random identifiers and encoded polylines can spell a short term by chance.
    const text = message.replace(/"polyline":"[^"]*"|[\w-]{22,}/g, '');
    return HEALTH_TERM.test(text) || bpmPattern.test(text);
  });
}
