import assert from 'node:assert/strict';
import { getItemMonthCollection, getMonthItems } from '@/lib/collections/collectionItems';
import { getTopCard } from '@/lib/decisions/deck';
import { createReviewSections, filterReviewSections, getSelectedItems } from '@/lib/review/reviewSections';
import type { Stores } from '@/stores/createStores';
import { createDeckStore } from '@/stores/deckStore';
import type { Choice } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import { areArraysIdentical } from '@/utils/arrays';
import { getFileKey, type DecisionModel } from './DecisionModel';
import type { ReviewState, SortingAction } from './scenario.types';
import { selectByIndex, selectByMask } from './selection';

/** Applies each sorting action of one launch to the stores, as the screens do, and to the model. */
export class SortingDriver {
  readonly deckStore: ReturnType<typeof createDeckStore>;

  private deckItems: MediaItem[] = [];

  constructor(
    private readonly stores: Stores,
    private readonly model: DecisionModel,
  ) {
    this.deckStore = createDeckStore(stores, { kind: 'month', monthKey: '2025-01', filter: 'all' });
    stores.libraryStore.subscribe(({ index }) => model.retainUndoEntries(index.items));
  }

  /** The Sorter and Review open only once the library and the decisions have loaded. */
  get isReady(): boolean {
    return this.stores.libraryStore.getState().status === 'complete' && this.stores.decisionStore.getState().isLoaded;
  }

  /** Supplies the deck's items as a render of the Sorter does, with the same array while they are unchanged. */
  refreshDeck(): void {
    const { collection, setItems } = this.deckStore.getState();
    assert.ok(collection.kind === 'month');
    const items = getMonthItems(this.stores.libraryStore.getState().index, collection.monthKey, collection.filter);
    if (!areArraysIdentical(items, this.deckItems)) this.deckItems = items;
    setItems(this.deckItems);
  }

  /** Returns what Review acts on, after asserting that those are exactly the aside, visible and selected items. */
  getReviewSelection({ monthIndex, mediaFilter, deselectedMask }: ReviewState): MediaItem[] {
    const { items } = this.stores.libraryStore.getState().index;
    const sections = createReviewSections(this.stores.decisionStore.getState().decisions.getAsideItems());
    const monthKey = monthIndex === null ? null : (selectByIndex(sections, monthIndex)?.monthKey ?? null);
    const deselectedIds = new Set(selectByMask(items, deselectedMask).map((item) => item.id));
    const visibleItems = filterReviewSections(sections, { monthKey, mediaFilter }).flatMap((section) => section.items);
    const selectedItems = getSelectedItems(visibleItems, deselectedIds);

    const expectedItems = items
      .filter((item) => this.model.getChoice(item) === 'aside' && !deselectedIds.has(item.id))
      .filter((item) => [null, item.monthKey].includes(monthKey) && ['all', item.mediaType].includes(mediaFilter));
    assert.deepEqual(selectedItems.map(getFileKey).sort(), expectedItems.map(getFileKey).sort());
    return selectedItems;
  }

  applyAction(action: SortingAction): void {
    if (!this.isReady) return;
    this.refreshDeck();
    const { index } = this.stores.libraryStore.getState();
    switch (action.kind) {
      case 'openMonth': {
        const monthKey = selectByIndex(index.months, action.monthIndex)?.monthKey;
        if (monthKey) this.deckStore.getState().openCollection({ kind: 'month', monthKey, filter: action.filter });
        return;
      }
      case 'swipe':
        return this.swipeTopCard(action.choice);
      case 'decideInBulk':
        return this.decideItems(selectByMask(index.items, action.itemMask), action.choice);
      case 'returnToKept':
        return this.decideItems(this.getReviewSelection(action.review), 'keep');
      case 'undoInSorter':
        return this.undoInSorter();
      case 'undoInToast':
        this.model.undoStep();
        this.stores.decisionStore.getState().undoLastStep();
        return;
      case 'reset':
        this.model.resetDecisions();
        return this.stores.decisionStore.getState().resetDecisions();
    }
  }

  private swipeTopCard(choice: Choice): void {
    const { deck, decideItem } = this.deckStore.getState();
    const item = getTopCard(deck)?.item;
    if (!item) return;
    this.model.recordStep([item], choice);
    assert.ok(decideItem(item, choice), `The swipe of the top card ${item.id} was refused`);
  }

  private decideItems(items: MediaItem[], choice: Choice | null): void {
    if (items.length === 0) return;
    this.model.recordStep(items, choice);
    const choices = items.map((item) => ({ item, choice }));
    this.stores.decisionStore.getState().recordDecisions(choices, getItemMonthCollection(items[0]));
  }

  private undoInSorter(): void {
    const [firstFile] = this.model.undoStep();
    this.deckStore.getState().undoLastStep();
    this.refreshDeck();
    if (firstFile) assert.equal(getTopCard(this.deckStore.getState().deck)?.item.id, firstFile.id);
  }
}
