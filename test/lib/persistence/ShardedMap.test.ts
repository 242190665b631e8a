import { DECISION_FORMAT } from '@/lib/persistence/decisionFormat';
import { PersistentStorage } from '@/lib/persistence/PersistentStorage';
import { ShardedMap } from '@/lib/persistence/ShardedMap';
import { createAssetIdentity } from '@/test/fakes/createAssetIdentity';
import { FakeKeyValueService } from '@/test/fakes/FakeKeyValueService';
import { PLATFORM } from '@/test/support/device';
import type { Decision } from '@/types/decision.types';
import { yieldToEventLoop } from '@/utils/async';

const DECISION: Decision = {
  choice: 'aside',
  monthKey: '2025-06',
  decidedAt: Date.UTC(2026, 0, 1),
  fingerprint: null,
  missingSince: null,
};
/** The shards of the keys "a" and "b". */
const SHARD_KEY_A = 'decisions.44';
const SHARD_KEY_B = 'decisions.229';

function createMap(keyValue = new FakeKeyValueService(PLATFORM)) {
  const storage = new PersistentStorage(keyValue, jest.fn());
  const onCorruptData = jest.fn();
  return { keyValue, storage, onCorruptData, map: new ShardedMap(storage, DECISION_FORMAT, onCorruptData) };
}

async function loadMap(keyValue?: FakeKeyValueService) {
  const context = createMap(keyValue);
  await context.map.loadEntries();
  await context.storage.flushWrites();
  return context;
}

async function storeKeys(keys: string[]): Promise<FakeKeyValueService> {
  const { keyValue, storage, map } = await loadMap();
  map.setEntries(keys.map((key) => [key, DECISION]));
  await storage.flushWrites();
  keyValue.writtenEntries = [];
  return keyValue;
}

test('refuses a change before it has loaded', () => {
  expect(() => createMap().map.setEntries([['a', DECISION]])).toThrow('before loadEntries');
});

test('rewrites only the shard of a changed key', async () => {
  const { keyValue, storage, map } = await loadMap(await storeKeys(['a', 'b']));

  map.setEntries([['a', null]]);
  await storage.flushWrites();

  expect(keyValue.writtenEntries).toEqual([[SHARD_KEY_A, '[]']]);
});

test('stays unwritable when one shard cannot be read', async () => {
  const { keyValue, map } = createMap(await storeKeys(['a', 'b']));
  keyValue.failReads((key) => key === SHARD_KEY_B);

  await expect(map.loadEntries()).rejects.toThrow('cannot be read');
  expect(() => map.setEntries([['a', null]])).toThrow('before loadEntries');
});

test('a second load that overlaps the first does not overwrite a later change', async () => {
  const { keyValue, map } = createMap(await storeKeys(['a']));
  const firstReadHold = keyValue.calls.getValue.hold();
  const firstLoad = map.loadEntries();
  await yieldToEventLoop();
  firstReadHold.release();
  const secondReadHold = keyValue.calls.getValue.hold();
  const secondLoad = map.loadEntries();
  await firstLoad;

  keyValue.calls.setValues.hold();
  map.setEntries([['a', { ...DECISION, choice: 'keep' }]]);
  secondReadHold.release();
  await secondLoad;

  expect(map.entries.get('a')?.choice).toBe('keep');
});

describe('corrupt data', () => {
  test.each(['', '[["a","aside"', '{}', 'null'])('the shard text %p costs only that shard', async (storedText) => {
    const keyValue = await storeKeys(['a', 'b']);
    keyValue.values.set(SHARD_KEY_A, storedText);

    const { map, onCorruptData } = await loadMap(keyValue);

    expect([...map.entries.keys()]).toEqual(['b']);
    expect(onCorruptData).toHaveBeenCalledTimes(1);
  });

  test('an invalid entry costs only that entry', async () => {
    const keyValue = new FakeKeyValueService(PLATFORM);
    keyValue.values.set(SHARD_KEY_A, JSON.stringify([['c', 'delete'], DECISION_FORMAT.encodeEntry('a', DECISION)]));

    const { map } = await loadMap(keyValue);

    expect([...map.entries]).toEqual([['a', DECISION]]);
  });

  test('is reported on one launch only', async () => {
    const keyValue = new FakeKeyValueService(PLATFORM);
    keyValue.values.set(SHARD_KEY_A, '{');
    await loadMap(keyValue);

    const { onCorruptData } = await loadMap(keyValue);

    expect(onCorruptData).not.toHaveBeenCalled();
  });
});

test('with 100,000 decisions no shard exceeds 80 KB', async () => {
  const { keyValue, storage, map } = await loadMap();
  const capture = { mediaType: 'photo', isScreenCapture: true, creationTime: DECISION.decidedAt } as const;
  const identities = Array.from({ length: 100_000 }, (_, index) => createAssetIdentity(PLATFORM, index + 1, capture));

  map.setEntries(identities.map(({ id, fingerprint }) => [id, { ...DECISION, fingerprint }]));
  await storage.flushWrites();

  const byteCounts = [...keyValue.values.values()].map((value) => Buffer.byteLength(value));
  expect(byteCounts).toHaveLength(DECISION_FORMAT.shardCount);
  expect(Math.max(...byteCounts)).toBeLessThanOrEqual(81_920);
});
