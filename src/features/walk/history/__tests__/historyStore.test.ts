import { simulateWalk } from '../../../../../test/fixtures/walkData';
import {
  createTestServices,
  type TestServices,
} from '../../../../../test/services';
import { buildWalkRecord } from '../buildWalkRecord';
import { getHistoryStore } from '../historyStore';

const DATA = simulateWalk('summer', navigation =>
  navigation.walkPlanned(0, 300),
);
const RECORD = buildWalkRecord(DATA, { reason: 'ended', atMs: DATA.nowMs });

let services: TestServices;

const getHistory = () => getHistoryStore(services).getState();
const listIds = () => getHistory().entries.map(entry => entry.id);

async function restartApp() {
  services = createTestServices({ storage: services.storage });
  await getHistory().load();
}

beforeEach(async () => {
  services = createTestServices();
  for (const [index, id] of ['a1', 'a2', 'b3'].entries()) {
    await getHistory().saveWalk({ ...RECORD, id, startedAtMs: index });
  }
});

it('lists the walks newest first after a restart', async () => {
  await restartApp();
  expect(listIds()).toEqual(['b3', 'a2', 'a1']);
});

it('reads only the index at start', async () => {
  const getItem = jest.spyOn(services.storage, 'getItem');
  await restartApp();
  expect(getItem.mock.calls).toEqual([['walkIndex/a'], ['walkIndex/b']]);
});

it('keeps tracks and health figures out of the index', async () => {
  expect(await services.storage.getItem('walkIndex/a')).not.toMatch(
    /"(track|planned|avgHr|maxStrain)"/,
  );
});

it('rebuilds a corrupt index from the walks', async () => {
  await services.storage.setItem('walkIndex/a', 'not JSON');
  await restartApp();
  expect(listIds()).toEqual(['b3', 'a2', 'a1']);
});

it('hides no other walk behind a corrupt one', async () => {
  await services.storage.removeItem('walkIndex/a');
  await services.storage.setItem('walk/a1', '{}');
  await restartApp();
  expect(listIds()).toEqual(['b3', 'a2']);
});

it('renames the entry and the record', async () => {
  await getHistory().renameWalk('a1', 'Sunday stroll');
  await restartApp();
  expect([
    getHistory().entries[2].name,
    (await getHistory().readWalk('a1'))?.name,
  ]).toEqual(['Sunday stroll', 'Sunday stroll']);
});

it('removes a walk for good', async () => {
  await getHistory().removeWalk('a2');
  await restartApp();
  expect(listIds()).toEqual(['b3', 'a1']);
});

it('restores a removed walk to its position', async () => {
  const removed = await getHistory().removeWalk('a2');
  await (removed && getHistory().saveWalk(removed));
  expect(listIds()).toEqual(['b3', 'a2', 'a1']);
});
