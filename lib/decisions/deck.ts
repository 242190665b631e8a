import type { Choice, ChoiceLookup, ItemChoice, SortingProgress } from '@/types/decision.types';
import type { MediaItem } from '@/types/media.types';

/** The Sorter's queue of cards for one collection. Advancing it takes constant time. */
export interface Deck {
  cards: DeckCard[];
  topIndex: number;
  /** The first `pinnedCount` cards keep their position when the deck is rebuilt. */
  pinnedCount: number;
  progress: SortingProgress;
}

/** `choice` is not null only on a card that Undo restored to an earlier choice. */
export interface DeckCard extends ItemChoice {
  /** False for an item of another month that Undo of a bulk action brought back. */
  isInCollection: boolean;
}

/** Creates a deck of `pinnedCards` followed by the other undecided `items`. */
export function createDeck(items: MediaItem[], pinnedCards: ItemChoice[], getChoice: ChoiceLookup): Deck {
  const pinnedCardsById = new Map(pinnedCards.map((card) => [card.item.id, { ...card, isInCollection: false }]));
  const cards: DeckCard[] = [...pinnedCardsById.values()];
  const progress = { totalCount: items.length, keepCount: 0, asideCount: 0 };
  for (const item of items) {
    const choice = getChoice(item);
    if (choice === 'keep') progress.keepCount++;
    if (choice === 'aside') progress.asideCount++;

    const pinnedCard = pinnedCardsById.get(item.id);
    if (pinnedCard) pinnedCard.isInCollection = true;
    else if (choice === null) cards.push({ item, choice, isInCollection: true });
  }
  return { cards, topIndex: 0, pinnedCount: pinnedCardsById.size, progress };
}

export function getTopCard(deck: Deck | null): DeckCard | undefined {
  return deck?.cards[deck.topIndex];
}

export function getTopCards(deck: Deck, cardCount: number): DeckCard[] {
  return deck.cards.slice(deck.topIndex, deck.topIndex + cardCount);
}

/** Returns the cards that must stay on top when the deck is rebuilt: the displayed one and those that Undo returned. */
export function getPinnedCards(deck: Deck): DeckCard[] {
  return getTopCards(deck, Math.max(1, deck.pinnedCount - deck.topIndex));
}

/** Returns `deck` after its top card received `choice`. */
export function advanceDeck(deck: Deck, choice: Choice): Deck {
  const card = deck.cards[deck.topIndex];
  const progress = { ...deck.progress };
  if (card.isInCollection) {
    if (card.choice) progress[`${card.choice}Count`]--;
    progress[`${choice}Count`]++;
  }
  return { ...deck, topIndex: deck.topIndex + 1, progress };
}
