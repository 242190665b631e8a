import * as fc from 'fast-check';
import { getDeletedTotal } from '@/lib/deletion/deletionRecords';
import { createMediaItem } from '@/lib/library/mediaItems';
import { AssetCache } from '@/lib/persistence/AssetCache';
import { encodeCacheFile } from '@/lib/persistence/cacheFileFormat';
import { DECISION_FORMAT } from '@/lib/persistence/decisionFormat';
import { DELETION_RECORD_FORMAT } from '@/lib/persistence/deletionRecordFormat';
import { PersistentStorage } from '@/lib/persistence/PersistentStorage';
import { DEFAULT_PREFERENCES, parsePreferences } from '@/lib/persistence/preferencesFormat';
import { ShardedMap, type ShardFormat } from '@/lib/persistence/ShardedMap';
import { SIZE_CACHE_FORMAT } from '@/lib/sizes/sizeCacheFormat';
import { FakeCacheService } from '@/test/fakes/FakeCacheService';
import { FakeKeyValueService } from '@/test/fakes/FakeKeyValueService';
import { createAssets } from '@/test/support/device';
import type { Decision } from '@/types/decision.types';
import type { DeletionRecord } from '@/types/deletion.types';
import { PROPERTY_PARAMETERS, PROPERTY_TIMEOUT_MS } from './propertyParameters';

jest.setTimeout(PROPERTY_TIMEOUT_MS);

const JSON_SCALAR_PATTERN = /"(?:[^"\\]|\\.)*"|-?\d+|true|false|null/g;

const anyText = fc.string({ unit: 'binary' });

const decision = fc.record<Decision>({
  choice: fc.constantFrom('keep', 'aside'),
  monthKey: anyText,
  decidedAt: fc.maxSafeInteger(),
  fingerprint: fc.option(anyText),
  missingSince: fc.option(fc.maxSafeInteger()),
});

const deletionRecord = fc.record<DeletionRecord>({
  status: fc.constantFrom('pending', 'completed'),
  deletedAt: fc.maxSafeInteger(),
  accessState: fc.constantFrom('full', 'limited'),
  assets: fc.array(fc.record({ assetId: anyText, fingerprint: fc.option(anyText), byteCount: fc.option(fc.nat()) })),
  expiredTotal: fc.option(fc.record({ itemCount: fc.nat(), byteCount: fc.nat(), unknownCount: fc.nat() }), { freq: 2 }),
});

function createEntries<Value>(value: fc.Arbitrary<Value>): fc.Arbitrary<[string, Value][]> {
  return fc.uniqueArray(fc.tuple(anyText, value), { selector: ([key]) => key, maxLength: 4 });
}

/** Generates unrelated text, and `validText` cut short, with a span overwritten, or with one JSON scalar replaced. */
function createDamagedText(validText: fc.Arbitrary<string>): fc.Arbitrary<string> {
  const position = fc.noBias(fc.nat());
  const replacement = fc.oneof(fc.json(), fc.constantFrom('1e999', '-1e999', '-1', '0.5'));
  return fc.oneof(
    anyText,
    fc.json(),
    fc.tuple(validText, position).map(([text, index]) => text.slice(0, index % text.length)),
    fc.tuple(validText, position, anyText).map(([text, index, span]) => {
      const startIndex = index % text.length;
      return text.slice(0, startIndex) + span + text.slice(startIndex + span.length);
    }),
    {
      weight: 4,
      arbitrary: fc.tuple(validText, position, replacement).map(([text, index, json]) => {
        const scalars = [...text.matchAll(JSON_SCALAR_PATTERN)];
        const scalar = scalars.at(index % scalars.length);
        return scalar ? text.slice(0, scalar.index) + json + text.slice(scalar.index + scalar[0].length) : text;
      }),
    },
  );
}

function createDamagedShard<Value>(format: ShardFormat<Value>, value: fc.Arbitrary<Value>): fc.Arbitrary<string> {
  const encodedEntries = createEntries(value).map((entries) => entries.map((entry) => format.encodeEntry(...entry)));
  return createDamagedText(encodedEntries.map((entries) => JSON.stringify(entries)));
}

async function loadSingleShardMap<Value>(format: ShardFormat<Value>, keyValue: FakeKeyValueService) {
  const storage = new PersistentStorage(keyValue, jest.fn());
  const onCorruptData = jest.fn();
  const map = new ShardedMap(storage, { ...format, shardCount: 1 }, onCorruptData);
  await map.loadEntries();
  await storage.flushWrites();
  return { storage, map, onCorruptData };
}

async function expectRoundTrip<Value>(format: ShardFormat<Value>, entries: [string, Value][]): Promise<void> {
  const keyValue = new FakeKeyValueService();
  const writer = await loadSingleShardMap(format, keyValue);
  writer.map.setEntries(entries);
  await writer.storage.flushWrites();

  const { map, onCorruptData } = await loadSingleShardMap(format, keyValue);
  expect([...map.entries]).toEqual(entries);
  expect(onCorruptData).not.toHaveBeenCalled();
}

async function parseShard<Value>(format: ShardFormat<Value>, storedText: string): Promise<[string, Value][]> {
  const keyValue = new FakeKeyValueService();
  keyValue.values.set(`${format.keyPrefix}.0`, storedText);
  const { map } = await loadSingleShardMap(format, keyValue);
  return [...map.entries];
}

function assertForAll<Value>(arbitrary: fc.Arbitrary<Value>, checkValue: (value: Value) => void | Promise<void>) {
  return fc.assert(
    fc.asyncProperty(arbitrary, async (value) => checkValue(value)),
    PROPERTY_PARAMETERS,
  );
}

test('damaged preferences parse to valid ones that survive a round trip', async () => {
  await assertForAll(createDamagedText(fc.constant(JSON.stringify(DEFAULT_PREFERENCES))), (storedText) => {
    const preferences = parsePreferences(storedText);

    expect(Object.keys(preferences)).toEqual(Object.keys(DEFAULT_PREFERENCES));
    expect(['all', 'photo', 'video']).toContain(preferences.filter);
    expect(parsePreferences(JSON.stringify(preferences))).toEqual(preferences);
  });
});

test('any decisions survive a round trip', async () => {
  await assertForAll(createEntries(decision), (entries) => expectRoundTrip(DECISION_FORMAT, entries));
});

test('a damaged decision shard yields only valid decisions', async () => {
  await assertForAll(createDamagedShard(DECISION_FORMAT, decision), async (storedText) => {
    const entries = await parseShard(DECISION_FORMAT, storedText);

    for (const [, { choice }] of entries) expect(['keep', 'aside']).toContain(choice);
    await expectRoundTrip(DECISION_FORMAT, entries);
  });
});

test('any deletion records survive a round trip', async () => {
  await assertForAll(createEntries(deletionRecord), (entries) => expectRoundTrip(DELETION_RECORD_FORMAT, entries));
});

test('a damaged deletion shard yields only records with a finite, non-negative total', async () => {
  await assertForAll(createDamagedShard(DELETION_RECORD_FORMAT, deletionRecord), async (storedText) => {
    const entries = await parseShard(DELETION_RECORD_FORMAT, storedText);

    const counts = entries.flatMap(([, record]) => Object.values(getDeletedTotal([record])));
    expect(counts.filter((count) => !Number.isFinite(count) || count < 0)).toEqual([]);
    await expectRoundTrip(DELETION_RECORD_FORMAT, entries);
  });
});

test('a damaged cache file yields only valid sizes and leaves the other files readable', async () => {
  const [intactItem, ...items] = createAssets(4).map((asset) => createMediaItem(asset, '2025-06'));
  const encodeSizes = (fileItems: typeof items) =>
    encodeCacheFile(
      fileItems.map((item) => ({ ...item, assetId: item.id, value: 1234 })),
      SIZE_CACHE_FORMAT,
    );
  const validBytes = encodeSizes(items);
  const byteIndex = fc.noBias(fc.nat(validBytes.length - 1));
  const damagedBytes = fc.oneof(
    fc.uint8Array(),
    byteIndex.map((index) => validBytes.slice(0, index)),
    byteIndex.map((index) => validBytes.slice(index)),
    fc.tuple(byteIndex, fc.nat(255)).map(([index, byte]) => validBytes.with(index, byte)),
  );

  await assertForAll(damagedBytes, async (bytes) => {
    const cache = new FakeCacheService();
    cache.files.set('sizes/damaged', bytes).set('sizes/intact', encodeSizes([intactItem]));
    const sizeCache = new AssetCache(cache, 'sizes', SIZE_CACHE_FORMAT);

    await sizeCache.loadValues(new Map([intactItem, ...items].map((item) => [item.id, item])));

    const byteCounts = items.map((item) => sizeCache.getValue(item) ?? 0);
    expect(byteCounts.filter((byteCount) => !Number.isSafeInteger(byteCount) || byteCount < 0)).toEqual([]);
    expect(sizeCache.getValue(intactItem)).toBe(1234);
  });
});
