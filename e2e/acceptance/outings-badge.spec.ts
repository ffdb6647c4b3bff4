import { buildDailyWalks } from '../../test/fixtures/history';
import { encodeWalks } from '../support/history';
import { generateRoute } from '../support/planning';
import { expect, test } from '../support/test';
import { startWalk, walkToEnd } from '../support/walking';

test('the tenth completed walk shows the 10-outings badge in its summary', async ({
  app,
  page,
}) => {
  await app.launch({
    storageItems: encodeWalks(buildDailyWalks(9, { distanceM: 500 })),
  });
  await generateRoute(app, { to: 'River Museum' });

  await startWalk(app);
  await walkToEnd(app);

  await expect(page.getByTestId('new-badge')).toContainText('10 outings');
  await expect(page.getByTestId('new-badge')).toContainText(
    '40 more to your next one',
  );
});
