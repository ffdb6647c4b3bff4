import {
  findHeartRateLeaks,
  pairStrap,
  recordTraffic,
} from '../support/heartRate';
import { generateRoute } from '../support/planning';
import { server } from '../support/processes';
import { confirmShare, test } from '../support/sharing';
import { expect } from '../support/test';
import { followRoute, startWalk, walkToEnd } from '../support/walking';

// No tile coordinate of the sample town has this value.
const HEART_RATE_BPM = 113;

test('a whole shared walk with a heart rate sends no heart rate', async ({
  app,
  page,
  context,
  viewer,
}) => {
  const traffic = recordTraffic(context);
  const viewerTraffic = recordTraffic(viewer.context());
  await app.launch({ profile: { birthYear: 1980 }, weather: 'mild' });
  await pairStrap(app, HEART_RATE_BPM);
  await generateRoute(app, { to: 'Linden Park' });
  await app.pressButton('Share with watchers');
  await viewer.goto(await confirmShare(app));
  await expect(viewer.getByText('Not started yet')).toBeVisible();
  await startWalk(app);
  await followRoute(app, 200);
  await expect(page.getByLabel('Heart rate: 113 bpm')).toBeVisible();

  await walkToEnd(app);

  await expect(page.getByLabel('Avg heart rate: 113 bpm')).toBeVisible();
  expect(traffic).toContainEqual(
    expect.stringMatching(/^POST \S+\/corridors /),
  );
  await expect(viewer.getByText('They arrived.')).toBeVisible();
  expect(traffic).toContainEqual(expect.stringMatching(/^POST \S+\/pings /));
  expect(viewerTraffic).toContainEqual(
    expect.stringMatching(/^FRAME .*"type":"ping"/),
  );
  expect(
    findHeartRateLeaks([...traffic, ...viewerTraffic], [HEART_RATE_BPM]),
  ).toEqual([]);
});

const PLANTED_LEAKS: Record<string, (bpm: number) => void> = {
  'a request body': bpm =>
    fetch('/leak', { method: 'POST', body: JSON.stringify({ value: bpm }) }),
  'a query string': bpm => fetch(`/leak?value=${bpm}`),
  'a header': bpm => fetch('/leak', { headers: { 'X-Value': String(bpm) } }),
};

for (const [channel, sendLeak] of Object.entries(PLANTED_LEAKS)) {
  test(`the inspection finds a heart rate planted in ${channel}`, async ({
    app,
    page,
    context,
  }) => {
    const traffic = recordTraffic(context);
    await app.launch();

    await page.evaluate(sendLeak, HEART_RATE_BPM);

    await expect
      .poll(() => findHeartRateLeaks(traffic, [HEART_RATE_BPM]))
      .toHaveLength(1);
  });
}

test('the inspection finds a heart rate planted in a WebSocket frame', async ({
  app,
  page,
  context,
}) => {
  const traffic = recordTraffic(context);
  await app.launch();
  await generateRoute(app, { to: 'Linden Park' });
  await app.pressButton('Share with watchers');
  const shareId = (await confirmShare(app)).split('/').pop();
  const socketUrl = `${server.url.replace('http', 'ws')}/shares/${shareId}/live`;

  await page.evaluate(
    ({ url, bpm }) => {
      const socket = new WebSocket(url);
      socket.onopen = () => socket.send(JSON.stringify({ value: bpm }));
    },
    { url: socketUrl, bpm: HEART_RATE_BPM },
  );

  await expect
    .poll(() => findHeartRateLeaks(traffic, [HEART_RATE_BPM]))
    .toEqual(['FRAME {"value":113}']);
});
