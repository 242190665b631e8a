import { advanceDeck, createDeck, getPinnedCards } from '@/lib/decisions/deck';
import { createItems } from '@/test/lib/library/createItems';
import type { ChoiceLookup } from '@/types/decision.types';

const items = createItems(4);
const [asideItem, ...undecidedItems] = items;
const getChoice: ChoiceLookup = (item) => (item === asideItem ? 'aside' : null);

test('a deck has cards for the undecided items and counts all items', () => {
  const deck = createDeck(items, [], getChoice);

  expect(deck.cards.map((card) => card.item)).toEqual(undecidedItems);
  expect(deck.progress).toEqual({ totalCount: 4, keepCount: 0, asideCount: 1 });
});

test('a pinned card comes first and is not repeated', () => {
  const deck = createDeck(items, [{ item: items[3], choice: null }], getChoice);

  expect(deck.cards.map((card) => card.item)).toEqual([items[3], items[1], items[2]]);
});

test('the pinned cards that are not yet decided stay pinned', () => {
  const pinnedCards = undecidedItems.map((item) => ({ item, choice: null }));

  const deck = advanceDeck(createDeck(items, pinnedCards, getChoice), 'keep');

  expect(getPinnedCards(deck)).toMatchObject(pinnedCards.slice(1));
});

test('deciding a card that had a choice moves its count', () => {
  const deck = createDeck(items, [{ item: asideItem, choice: 'aside' }], getChoice);

  expect(advanceDeck(deck, 'keep').progress).toEqual({ totalCount: 4, keepCount: 1, asideCount: 0 });
});

test('deciding a card from outside the collection leaves the progress unchanged', () => {
  const deck = createDeck(items, [{ item: createItems(1)[0], choice: null }], getChoice);

  expect(advanceDeck(deck, 'keep').progress).toEqual(deck.progress);
});
