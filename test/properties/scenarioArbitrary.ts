import * as fc from 'fast-check';
import { PLATFORM } from '@/test/support/device';
import type {
  AssetTemplate,
  DeviceChange,
  Interruption,
  Operation,
  ReviewState,
  Scenario,
  SortingAction,
  Step,
} from './scenario.types';

const ANDROID_WEIGHT = PLATFORM === 'android' ? 3 : 0;

function chooseByWeight<Value>(...options: [weight: number, arbitrary: fc.Arbitrary<Value>][]): fc.Arbitrary<Value> {
  return fc.oneof(...options.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const index = fc.nat(15);
const mask = fc.noBias(fc.nat(0xffff));
const sparseMask = fc.oneof(
  fc.constant(0),
  fc.tuple(mask, mask).map(([left, right]) => left & right),
);
const mediaFilter = fc.constantFrom('all', 'all', 'all', 'photo', 'video');

const template = fc.record<AssetTemplate>({
  mediaType: fc.constantFrom('photo', 'video'),
  creationTime: fc.constantFrom(
    Date.UTC(2025, 0, 15),
    Date.UTC(2024, 11, 15),
    // These two change month with the time zone.
    Date.UTC(2024, 11, 31, 20),
    Date.UTC(2025, 0, 1, 4),
    null,
  ),
  byteCount: fc.option(fc.integer({ min: 1, max: 1_000_000 })),
  isDeletable: chooseByWeight<boolean>([9, fc.constant(true)], [1, fc.constant(false)]),
});

const timeZone = fc.constantFrom(
  { name: 'UTC', offsetHours: 0 },
  { name: 'Asia/Tokyo', offsetHours: 9 },
  { name: 'Pacific/Honolulu', offsetHours: -10 },
);

const review = fc.record<ReviewState>({
  monthIndex: fc.option(index, { freq: 2 }),
  mediaFilter,
  deselectedMask: sparseMask,
});

const accessState = fc.constantFrom('full', 'full', 'full', 'limited', 'limited', 'limited', 'denied');
const change = chooseByWeight<DeviceChange>(
  [3, fc.record({ kind: fc.constant('addAsset'), template })],
  [3, fc.record({ kind: fc.constantFrom('trashAsset', 'removeAsset'), assetIndex: index })],
  [3, fc.record({ kind: fc.constant('restoreAsset'), assetIndex: index })],
  [1, fc.record({ kind: fc.constant('redateAsset'), assetIndex: index, template })],
  [ANDROID_WEIGHT, fc.record({ kind: fc.constant('reuseAssetId'), assetIndex: index, template })],
  [4, fc.record({ kind: fc.constant('setAccess'), state: accessState })],
  [2, fc.record({ kind: fc.constant('setSelection'), assetMask: mask })],
  [2, fc.record({ kind: fc.constant('setTimeZone'), timeZone })],
  [3, fc.record({ kind: fc.constant('setDiskFull'), isFull: fc.boolean() })],
);

const bulkChoice = fc.constantFrom('aside', 'aside', 'aside', 'keep', null);
const action = chooseByWeight<SortingAction>(
  [8, fc.record({ kind: fc.constant('swipe'), choice: fc.constantFrom('aside', 'keep') })],
  [8, fc.record({ kind: fc.constant('decideInBulk'), itemMask: mask, choice: bulkChoice })],
  [2, fc.record({ kind: fc.constant('openMonth'), monthIndex: index, filter: mediaFilter })],
  [2, fc.record({ kind: fc.constant('returnToKept'), review })],
  [4, fc.record({ kind: fc.constantFrom('undoInSorter', 'undoInToast') })],
  [1, fc.record({ kind: fc.constant('reset') })],
);

const interruptionEvent = chooseByWeight<Interruption['event']>(
  [3, fc.record({ kind: fc.constantFrom('kill', 'rejectCall') })],
  [2, fc.record({ kind: fc.constant('changeDevice'), change })],
  [1, fc.record({ kind: fc.constant('sort'), action })],
);

/** `checkpointCount` is about the most checkpoints that `operation` passes. Half of the indexes are early ones. */
function createStep(operation: fc.Arbitrary<Operation>, checkpointCount: number): fc.Arbitrary<Step> {
  const checkpointIndex = fc.noBias(fc.oneof(fc.nat(Math.floor(checkpointCount / 4)), fc.nat(checkpointCount - 1)));
  const interruption = fc.option(fc.record({ checkpointIndex, event: interruptionEvent }), { freq: 2 });
  return fc.record({ operation, interruption });
}

const deletion = fc.record({
  kind: fc.constant('delete'),
  review,
  promptAnswers: fc.array(fc.constantFrom('confirmed', 'confirmed', 'cancelled'), { maxLength: 3 }),
  retainedMask: sparseMask,
  retriesInSmallerBatches: fc.boolean(),
});
const trashAction = fc.record({
  kind: fc.constant('applyTrashAction'),
  action: fc.constantFrom('restore', 'deletePermanently'),
  assetMask: mask,
});
const notification = fc.constantFrom('event', 'foreground', 'none');

const deletionStep = createStep(deletion, 64);
const step = chooseByWeight<Step>(
  [14, createStep(fc.record({ kind: fc.constant('sort'), action }), 8)],
  [2, deletionStep],
  [ANDROID_WEIGHT, createStep(trashAction, 24)],
  [9, createStep(fc.record({ kind: fc.constant('changeDevice'), change, notification }), 24)],
  [2, createStep(fc.record({ kind: fc.constant('relaunch') }), 56)],
  [2, createStep(fc.record({ kind: fc.constantFrom('enterForeground', 'retryRead', 'waitForWriteRetry') }), 24)],
);

const bulkAsideStep = mask.map<Step>((itemMask) => ({
  operation: { kind: 'sort', action: { kind: 'decideInBulk', itemMask, choice: 'aside' } },
  interruption: null,
}));

/** Review is often empty at a random moment, so most deletions come with items to delete. */
const stepGroup = chooseByWeight<Step[]>([5, fc.tuple(step)], [1, fc.tuple(bulkAsideStep, deletionStep)]);

export const scenarioArbitrary = fc.record<Scenario>({
  templates: fc.array(template, { minLength: 1, maxLength: 16, size: 'max' }),
  isWriteOrderReversed: fc.boolean(),
  steps: fc.array(stepGroup, { maxLength: 60, size: 'max' }).map((groups) => groups.flat()),
});
