import { getMonthItems } from '@/lib/collections/collectionItems';
import { getTopCard } from '@/lib/decisions/deck';
import { createDeckStore } from '@/stores/deckStore';
import { createAssets, createDevice } from '@/test/support/device';
import { launchStores, recordChoice } from '@/test/support/launchStores';
import type { Collection } from '@/types/decision.types';
import { getAsideIds, settleStores } from './storeDriver';

const JUNE: Collection = { kind: 'month', monthKey: '2025-06', filter: 'all' };

/** Opens a deck of 3 undecided items. */
async function openDeck() {
  const device = createDevice(createAssets(3));
  const stores = await launchStores(device);
  const getItems = () => getMonthItems(stores.libraryStore.getState().index, '2025-06', 'all');
  const items = getItems();
  const deckStore = createDeckStore(stores, JUNE);
  deckStore.getState().setItems(items);
  const getDeckTopCard = () => getTopCard(deckStore.getState().deck);
  return { device, stores, deckStore, items, getItems, getDeckTopCard };
}

test('a decision on the top card is recorded and shows the next card', async () => {
  const { stores, deckStore, items, getDeckTopCard } = await openDeck();

  deckStore.getState().decideItem(items[0], 'aside');

  expect(getAsideIds(stores)).toEqual([items[0].id]);
  expect(getDeckTopCard()?.item).toBe(items[1]);
});

test('a decision on any other card is refused', async () => {
  const { stores, deckStore, items } = await openDeck();

  expect(deckStore.getState().decideItem(items[1], 'aside')).toBe(false);
  expect(getAsideIds(stores)).toEqual([]);
});

test('a decision does not rebuild the cards', async () => {
  const { deckStore, items } = await openDeck();
  const cards = deckStore.getState().deck?.cards;

  deckStore.getState().decideItem(items[0], 'keep');
  deckStore.getState().setItems(items);

  expect(deckStore.getState().deck?.cards).toBe(cards);
});

test('the top card stays when an older asset is inserted', async () => {
  const { device, deckStore, items, getItems, getDeckTopCard } = await openDeck();
  device.library.addAssets(createAssets(1, { creationTime: Date.UTC(2025, 5, 10) }));
  await settleStores();

  deckStore.getState().setItems(getItems());

  expect(getDeckTopCard()?.item).toBe(items[0]);
  expect(deckStore.getState().deck?.progress.totalCount).toBe(4);
});

test('a decision made elsewhere just before a swipe still reaches the deck', async () => {
  const { stores, deckStore, items, getDeckTopCard } = await openDeck();
  await recordChoice(stores, [items[1]], 'keep');

  deckStore.getState().decideItem(items[0], 'aside');
  deckStore.getState().setItems(items);

  expect(getDeckTopCard()?.item).toBe(items[2]);
  expect(deckStore.getState().deck?.progress).toEqual({ totalCount: 3, keepCount: 1, asideCount: 1 });
});

describe('Undo', () => {
  test('puts the card back on top', async () => {
    const { deckStore, items, getDeckTopCard } = await openDeck();
    deckStore.getState().decideItem(items[0], 'aside');

    deckStore.getState().undoLastStep();

    expect(getDeckTopCard()).toMatchObject({ item: items[0], choice: null });
    expect(deckStore.getState().transition).toEqual({ kind: 'return', item: items[0], choice: 'aside' });
  });

  test('labels the card with the choice that it restored', async () => {
    const { stores, deckStore, items, getDeckTopCard } = await openDeck();
    deckStore.getState().decideItem(items[0], 'aside');
    await recordChoice(stores, [items[0]], 'keep');

    deckStore.getState().undoLastStep();

    expect(getDeckTopCard()).toMatchObject({ item: items[0], choice: 'aside' });
  });

  test('moves to the collection where the decision was made', async () => {
    const { deckStore, items, getDeckTopCard } = await openDeck();
    deckStore.getState().decideItem(items[0], 'aside');
    deckStore.getState().openCollection({ kind: 'screenshots' });
    deckStore.getState().setItems([]);

    deckStore.getState().undoLastStep();

    expect(deckStore.getState().collection).toEqual(JUNE);
    expect(getDeckTopCard()?.item).toBe(items[0]);
  });
});
