import assert from 'node:assert/strict';
import { getDeletedTotal } from '@/lib/deletion/deletionRecords';
import type { Stores } from '@/stores/createStores';
import type { DeckStoreState } from '@/stores/deckStore';
import type { SortingProgress } from '@/types/decision.types';
import type { MediaFilter, MediaItem } from '@/types/media.types';
import { formatDecision, getFileKey, type DecisionModel } from './DecisionModel';
import { getRecordedAssets, type DeviceModel } from './DeviceModel';

function filterListedItems({ libraryStore }: Stores, monthKey: string, filter: MediaFilter): MediaItem[] {
  const { items } = libraryStore.getState().index;
  return items.filter((item) => item.monthKey === monthKey && ['all', item.mediaType].includes(filter));
}

function recountProgress(items: MediaItem[], model: DecisionModel): SortingProgress {
  return {
    totalCount: items.length,
    keepCount: items.filter((item) => model.getChoice(item) === 'keep').length,
    asideCount: items.filter((item) => model.getChoice(item) === 'aside').length,
  };
}

/** The app lists exactly the accessible assets, each in its local month. */
export function assertListing({ libraryStore }: Stores, device: DeviceModel): void {
  const { items } = libraryStore.getState().index;
  const assets = device.library.listAccessibleAssets();
  assert.deepEqual(
    items.map((item) => `${getFileKey(item)} in ${item.monthKey}`).sort(),
    assets.map((asset) => `${getFileKey(asset)} in ${device.getMonthKey(asset)}`).sort(),
  );
}

/** Every listed item has its expected choice, and every count equals a recount. */
export function assertDecisions(stores: Stores, model: DecisionModel): void {
  const { items, months } = stores.libraryStore.getState().index;
  const { decisions, asideCount } = stores.decisionStore.getState();
  for (const item of items) assert.equal(decisions.getChoice(item), model.getChoice(item), `Choice of ${item.id}`);

  const asideKeys = items.filter((item) => model.getChoice(item) === 'aside').map(getFileKey);
  assert.deepEqual(decisions.getAsideItems().map(getFileKey).sort(), asideKeys.sort());
  assert.equal(asideCount, asideKeys.length);

  for (const month of months) {
    for (const filter of ['all', 'photo', 'video'] as const) {
      const expectedProgress = recountProgress(filterListedItems(stores, month.monthKey, filter), model);
      assert.deepEqual(decisions.getMonthProgress(month, filter), expectedProgress);
    }
  }
}

/** The undo stack is the model's, which holds listed items only. */
export function assertUndoStack({ decisionStore }: Stores, model: DecisionModel): void {
  const { undoStack } = decisionStore.getState();
  assert.deepEqual(
    undoStack.map((step) =>
      step.entries.map((entry) => formatDecision({ ...entry.item, choice: entry.previousChoice })),
    ),
    model.undoStack.map((step) => step.map(formatDecision)),
  );
}

/** The deck has one current card for each undecided item of its month, and its progress equals a recount. */
export function assertDeck(stores: Stores, { deck, collection }: DeckStoreState, model: DecisionModel): void {
  assert.ok(deck && collection.kind === 'month');
  const items = filterListedItems(stores, collection.monthKey, collection.filter);
  assert.deepEqual(deck.progress, recountProgress(items, model));

  const cards = deck.cards.slice(deck.topIndex);
  for (const { item, choice } of cards) {
    assert.ok(stores.libraryStore.getState().index.items.includes(item), `The card of ${item.id} is stale`);
    assert.equal(choice, model.getChoice(item), `Choice on the card of ${item.id}`);
  }
  for (const item of items.filter((candidate) => model.getChoice(candidate) === null)) {
    assert.equal(cards.filter((card) => card.item === item).length, 1, `Card count of ${item.id}`);
  }
}

/** The records hold each asset that the app deleted once, with its true size or none, and the total is their sum. */
export function assertDeletionRecords({ deletionStore }: Stores, device: DeviceModel): void {
  const { records } = deletionStore.getState();
  const recordedAssets = getRecordedAssets(records);
  const isObserved = ({ id }: { id: string }) => !device.unobservedIds.has(id);
  assert.deepEqual(
    recordedAssets.filter(isObserved).map(getFileKey).sort(),
    [...device.deletedAssets.values()].filter(isObserved).map(getFileKey).sort(),
  );
  if (device.unobservedIds.size > 0) return;

  const measuredAssets = recordedAssets.filter((asset) => asset.byteCount !== null);
  const trueSizes = measuredAssets.map((asset) => device.deletedAssets.get(getFileKey(asset))?.byteCount ?? 0);
  assert.deepEqual(getDeletedTotal(records), {
    itemCount: device.deletedAssets.size,
    byteCount: trueSizes.reduce((sum, byteCount) => sum + byteCount, 0),
    unknownCount: device.deletedAssets.size - measuredAssets.length,
  });
}
