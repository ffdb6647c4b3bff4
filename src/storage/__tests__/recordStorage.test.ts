import fc from 'fast-check';
import { z } from 'zod';
import { createFakeStorage } from '../../../dev/fakes/platform/storage';
import { decodeRecord, type RecordFormat } from '../recordFormat';
import { createRecordStorage } from '../recordStorage';

const NOTE_FORMAT: RecordFormat<{ text: string }> = {
  version: 2,
  schema: z.object({ text: z.string() }),
  migrate: data => ({ text: data }),
};

function createStorage(items: Record<string, string> = {}) {
  const device = createFakeStorage();
  device.items = new Map(Object.entries(items));
  return { device, records: createRecordStorage(device) };
}

const VALID_NOTE = '{"version":2,"data":{"text":"valid"}}';

test('a record is stored with its version', async () => {
  const { device, records } = createStorage();

  await records.writeRecord('note/1', NOTE_FORMAT, { text: 'valid' });

  expect(device.items.get('note/1')).toBe(VALID_NOTE);
});

test('a record of an earlier version is migrated', async () => {
  const { records } = createStorage({ 'note/1': '{"version":1,"data":"old"}' });

  expect(await records.readRecord('note/1', NOTE_FORMAT)).toEqual({
    text: 'old',
  });
});

test.each([
  ['truncated JSON', '{"version":2,"da'],
  ['a field of the wrong type', '{"version":2,"data":{"text":7}}'],
  ['a later version', '{"version":3,"data":{"text":"new"}}'],
])('a record with %s hides no other', async (_description, text) => {
  const { records } = createStorage({ 'note/1': text, 'note/2': VALID_NOTE });

  expect(await records.readRecords('note/', NOTE_FORMAT)).toEqual([
    { text: 'valid' },
  ]);
});

test('a record that the device cannot read hides no other', async () => {
  const { device, records } = createStorage({
    'note/1': VALID_NOTE,
    'note/2': VALID_NOTE,
  });
  jest.spyOn(device, 'getItem').mockRejectedValueOnce(new Error('Row too big'));

  expect(await records.readRecords('note/', NOTE_FORMAT)).toEqual([
    { text: 'valid' },
  ]);
});

test('an invalid record survives a later write to its key', async () => {
  const { device, records } = createStorage({ 'note/1': 'corrupt' });
  await records.readRecord('note/1', NOTE_FORMAT);

  await records.writeRecord('note/1', NOTE_FORMAT, { text: 'valid' });

  expect(device.items.get('quarantine/note/1')).toBe('corrupt');
});

describe('after a failed write', () => {
  async function createStorageWithFailedWrite() {
    const { device, records } = createStorage();
    device.writeError = new Error('Disk full');
    const isSaved = await records.writeRecord('note/1', NOTE_FORMAT, {
      text: 'valid',
    });
    device.writeError = null;
    return { device, records, isSaved };
  }

  test('the failure is reported', async () => {
    const { records, isSaved } = await createStorageWithFailedWrite();

    expect([isSaved, records.status.getState().hasFailedWrites]).toEqual([
      false,
      true,
    ]);
  });

  test('the record is still readable', async () => {
    const { records } = await createStorageWithFailedWrite();

    expect(await records.readRecords('note/', NOTE_FORMAT)).toEqual([
      { text: 'valid' },
    ]);
  });

  test('a retry stores the record and clears the failure', async () => {
    const { device, records } = await createStorageWithFailedWrite();

    await records.retryFailedWrites();

    expect([
      device.items.get('note/1'),
      records.status.getState().hasFailedWrites,
    ]).toEqual([VALID_NOTE, false]);
  });
});

test('after any writes, removals and failures, a retry leaves the last operation on each key', async () => {
  const operationArbitrary = fc.record({
    key: fc.constantFrom('a', 'b', 'c'),
    text: fc.option(fc.string()),
    isFailing: fc.boolean(),
    isAwaited: fc.boolean(),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(operationArbitrary), async operations => {
      const { device, records } = createStorage();
      const expectedTexts = new Map<string, string | null>();
      const attempts = [];
      for (const { key, text, isFailing, isAwaited } of operations) {
        device.writeError = isFailing ? new Error('Disk full') : null;
        const attempt =
          text === null
            ? records.removeRecord(key)
            : records.writeRecord(key, NOTE_FORMAT, { text });
        attempts.push(isAwaited ? await attempt : attempt);
        expectedTexts.set(key, text);
      }
      await Promise.all(attempts);
      device.writeError = null;
      await records.retryFailedWrites();

      for (const [key, text] of expectedTexts) {
        expect(
          decodeRecord(NOTE_FORMAT, device.items.get(key) ?? '')?.text ?? null,
        ).toBe(text);
      }
    }),
    { seed: 1 },
  );
});
