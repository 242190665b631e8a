import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { advanceDeck, createDeck, getPinnedCards, getTopCard, type Deck } from '@/lib/decisions/deck';
import { resolveListedItems } from '@/lib/library/libraryIndex';
import type { Choice, Collection, ItemChoice, UndoStep } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';
import type { DecisionReader, DecisionStore } from './decisionStore';
import type { LibraryStore } from './libraryStore';

/** A card on its way to the side of `choice` (`exit`), or coming back from it after Undo (`return`). */
export interface CardTransition {
  kind: 'exit' | 'return';
  item: MediaItem;
  choice: Choice;
}

/** The state of one Sorter screen. */
export interface DeckStoreState {
  collection: Collection;
  /** Null until `setItems` has supplied the items of `collection`. */
  deck: Deck | null;
  transition: CardTransition | null;
  /** The id of the top card once it has come to rest. */
  settledId: string | null;
  /** Rebuilds the deck under its top card if `items` or any decision changed outside this store. */
  setItems(items: MediaItem[]): void;
  openCollection(collection: Collection): void;
  /** Records `choice` and returns true, provided that `item` is still the top card. */
  decideItem(item: MediaItem, choice: Choice): boolean;
  /** Undoes the last step, moves to the collection where it was made, and puts its items on top. */
  undoLastStep(): UndoStep | null;
  settleTopCard(): void;
}

export function createDeckStore(
  { libraryStore, decisionStore }: { libraryStore: LibraryStore; decisionStore: DecisionStore },
  initialCollection: Collection,
): StoreApi<DeckStoreState> {
  let deckItems: MediaItem[] = [];
  let deckDecisions: DecisionReader | null = null;
  /** The id of the top undo step when the deck was built. */
  let deckStepId: number | undefined;

  const hasCurrentDecisions = () => decisionStore.getState().decisions === deckDecisions;
  const getLastStep = () => decisionStore.getState().undoStack.at(-1);

  /** True if "Sort this month again" has cleared choices since the deck was built. */
  function isRestartRequired(): boolean {
    const step = getLastStep();
    return step?.id !== deckStepId && step?.entries[0].newChoice === null;
  }

  function buildDeck(pinnedCards: ItemChoice[]): Deck {
    const { decisions } = decisionStore.getState();
    deckDecisions = decisions;
    deckStepId = getLastStep()?.id;
    const unchangedCards = resolveListedItems(libraryStore.getState().index, pinnedCards).filter(
      ({ item, choice }) => decisions.getChoice(item) === choice,
    );
    return createDeck(deckItems, unchangedCards, decisions.getChoice);
  }

  return createStore((set, get) => ({
    collection: initialCollection,
    deck: null,
    transition: null,
    settledId: null,

    setItems(items) {
      const { deck } = get();
      if (deck && items === deckItems && hasCurrentDecisions()) return;
      deckItems = items;
      set({ deck: buildDeck(deck && !isRestartRequired() ? getPinnedCards(deck) : []) });
    },

    openCollection(collection) {
      set({ collection, deck: null, transition: null, settledId: null });
    },

    decideItem(item, choice) {
      const { deck, collection } = get();
      const topItem = getTopCard(deck)?.item;
      if (!deck || topItem?.id !== item.id || topItem.fingerprint !== item.fingerprint) return false;
      const hadCurrentDecisions = hasCurrentDecisions();
      decisionStore.getState().recordDecisions([{ item, choice }], collection);
      if (hadCurrentDecisions) deckDecisions = decisionStore.getState().decisions;
      set({ deck: advanceDeck(deck, choice), transition: { kind: 'exit', item, choice }, settledId: null });
      return true;
    },

    undoLastStep() {
      const step = decisionStore.getState().undoLastStep();
      if (!step) return null;
      const { deck, collection } = get();
      const isSameCollection = shallow(step.collection, collection);
      const returnedCards = step.entries.map(({ item, previousChoice }) => ({ item, choice: previousChoice }));
      const [{ item, newChoice }] = step.entries;
      set({
        collection: isSameCollection ? collection : step.collection,
        deck: buildDeck([...returnedCards, ...(deck && isSameCollection ? getPinnedCards(deck) : [])]),
        transition: newChoice && { kind: 'return', item, choice: newChoice },
        settledId: null,
      });
      return step;
    },

    settleTopCard() {
      set({ transition: null, settledId: getTopCard(get().deck)?.item.id ?? null });
    },
  }));
}
