import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import {
  changeDevice,
  getCell,
  getTopCardId,
  getVisibleCellIds,
  launchApp,
  openMonth,
  pressButton,
  pressElement,
} from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';
import type { Point } from '@/types/ui.types';

/** The grid has 5 columns of 145 pt in Jest's window. */
const SECOND_CELL = { x: 220, y: 80 };
const EIGHTH_CELL = { x: 370, y: 220 };

async function openGrid(device: FakeServices): Promise<void> {
  await launchApp(device);
  await openMonth();
  await pressButton('Show as grid');
}

async function dragAcrossCells(start: Point, end: Point): Promise<void> {
  const events = [
    { state: State.BEGAN, ...start },
    { state: State.ACTIVE, ...start },
    end,
    { state: State.END, ...end },
  ];
  await changeDevice(() => fireGestureHandler(getByGestureTestId('drag-selection'), events));
}

test('a kept item shows its choice and can be set aside', async () => {
  const [asset] = createAssets(1);
  const device = createDevice([asset]);
  await storeChoice(device, [asset], 'keep');
  await openGrid(device);
  expect(getCell(asset.id)).toHaveAccessibleName(/Kept$/);

  await pressElement(getCell(asset.id));
  await pressButton('Set aside');

  expect(getStoredChoices(device)).toEqual({ [asset.id]: 'aside' });
});

test('a drag selects every cell between its ends', async () => {
  await openGrid(createDevice(createAssets(12)));

  await dragAcrossCells(SECOND_CELL, EIGHTH_CELL);

  expect(screen.getByText(/^7 of 12 selected/)).toBeOnTheScreen();
});

test('a drag that starts on a selected cell deselects', async () => {
  await openGrid(createDevice(createAssets(12)));
  await pressButton('Select all');

  await dragAcrossCells(EIGHTH_CELL, SECOND_CELL);

  expect(screen.getByText(/^5 of 12 selected/)).toBeOnTheScreen();
});

test('Select all skips favorites and kept items', async () => {
  const [plainAsset, keptAsset] = createAssets(2);
  const device = createDevice([plainAsset, keptAsset, ...createAssets(1, { isFavorite: true })]);
  await storeChoice(device, [keptAsset], 'keep');
  await openGrid(device);

  await pressButton('Select all');
  await pressButton('Set aside');

  expect(getStoredChoices(device)).toEqual({ [plainAsset.id]: 'aside', [keptAsset.id]: 'keep' });
});

test('a bulk action is one undo step', async () => {
  const device = createDevice(createAssets(5));
  await openGrid(device);
  await pressButton('Select all');
  await pressButton('Keep');

  await pressButton('Undo');

  expect(getStoredChoices(device)).toEqual({});
});

test('the Sorter skips an item that was decided in the grid', async () => {
  const assets = createAssets(2);
  await openGrid(createDevice(assets));
  await pressElement(getCell(assets[0].id));
  await pressButton('Keep');

  await pressButton('Back');

  expect(getTopCardId()).toBe(assets[1].id);
});

test('Sort this month again clears that month only, as one undo step', async () => {
  const juneAssets = createAssets(2);
  const [mayAsset] = createAssets(1, { creationTime: Date.UTC(2025, 4, 15) });
  const device = createDevice([...juneAssets, mayAsset]);
  await storeChoice(device, [...juneAssets, mayAsset], 'keep');
  await openGrid(device);

  await pressButton('Sort this month again');
  await pressElement(screen.getByRole('menuitem'));
  expect(getStoredChoices(device)).toEqual({ [mayAsset.id]: 'keep' });

  await pressButton('Undo');
  expect(Object.values(getStoredChoices(device))).toEqual(['keep', 'keep', 'keep']);
});

test('after Sort this month again the Sorter starts at the oldest item', async () => {
  const assets = createAssets(4);
  const device = createDevice(assets);
  await storeChoice(device, assets.slice(0, 2), 'keep');
  await openGrid(device);
  await pressButton('Sort this month again');
  await pressElement(screen.getByRole('menuitem'));

  await pressButton('Back');

  expect(getTopCardId()).toBe(assets[0].id);
});

describe('a grid of 10,000 items', () => {
  test('mounts only the visible cells', async () => {
    await openGrid(createDevice(createAssets(10_000)));

    expect(getVisibleCellIds().length).toBeGreaterThan(0);
    expect(getVisibleCellIds().length).toBeLessThan(100);
  });

  test('is set aside with at most one write to each shard', async () => {
    const device = createDevice(createAssets(10_000));
    await openGrid(device);
    await pressButton('Select all');
    device.keyValue.writtenEntries = [];

    await pressButton('Set aside');

    const writtenKeys = device.keyValue.writtenEntries.map(([key]) => key);
    expect(new Set(writtenKeys).size).toBe(writtenKeys.length);
    expect(Object.keys(getStoredChoices(device))).toHaveLength(10_000);
  });
});
