import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  changeDevice,
  dragTopCard,
  getTopCardId,
  getVisibleCellIds,
  launchApp,
  launchInReview,
  openMonth,
  openTab,
  pressButton,
  pressElement,
  relaunchApp,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';

const MAY = Date.UTC(2025, 4, 15);
const JULY = Date.UTC(2025, 6, 15);

// The card is 648 pt wide in Jest's window, so the distance threshold is 226.8 pt.
test.each([
  { translationX: 228, velocityX: 0, expectedChoice: 'keep' },
  { translationX: -228, velocityX: 0, expectedChoice: 'aside' },
  { translationX: 226, velocityX: 800, expectedChoice: undefined },
  { translationX: -20, velocityX: -801, expectedChoice: 'aside' },
  { translationX: 300, velocityX: -900, expectedChoice: undefined },
])(
  'a release at $translationX pt and $velocityX pt/s records $expectedChoice',
  async ({ translationX, velocityX, expectedChoice }) => {
    const assets = createAssets(2);
    const device = createDevice(assets);
    await launchApp(device);
    await openMonth();

    await dragTopCard(translationX, velocityX);
    await advanceTime();

    expect(getStoredChoices(device)[assets[0].id]).toBe(expectedChoice);
  },
);

test('the two cards under the top one are mounted in advance', async () => {
  await launchApp(createDevice(createAssets(10)));

  await openMonth();

  expect(screen.getAllByTestId(/^card-/, { includeHiddenElements: true })).toHaveLength(3);
});

test('the swipe hint shows until the first decision and never again', async () => {
  const device = createDevice(createAssets(3));
  const queryHint = () => screen.queryByTestId('swipe-hint', { includeHiddenElements: true });
  await launchApp(device);
  await openMonth();
  expect(queryHint()).not.toBeNull();

  await swipeTopCard('right');
  await relaunchApp(device);
  await openMonth();

  expect(queryHint()).toBeNull();
});

test('a top card that is deleted in another app gives way to the next', async () => {
  const assets = createAssets(2);
  const device = createDevice(assets);
  await launchApp(device);
  await openMonth();

  await changeDevice(() => device.library.removeAssets([assets[0].id]));

  expect(getTopCardId()).toBe(assets[1].id);
});

describe('Undo', () => {
  test('moves to the month where the decision was made', async () => {
    const mayAssets = createAssets(2, { creationTime: MAY });
    await launchApp(createDevice([...mayAssets, ...createAssets(3)]));
    await openMonth('2025-05');
    await swipeTopCard('left');
    await pressButton('Back');
    await openMonth('2025-06');

    await pressButton('Undo');

    expect(screen.getByRole('heading', { name: 'May 2025' })).toBeOnTheScreen();
    expect(screen.getByText('0 of 2')).toBeOnTheScreen();
    expect(getTopCardId()).toBe(mayAssets[0].id);
  });

  test('labels a card whose previous choice it restored', async () => {
    await launchInReview(createAssets(1));
    await pressButton('Return to kept');
    await advanceTime(10_000);
    await openTab('Months');
    await openMonth();

    await pressButton('Undo');

    expect(screen.getByTestId('top-card')).toHaveAccessibleName(/Set aside$/);
  });
});

describe('a finished month', () => {
  test('shows its keep and aside counts', async () => {
    await launchApp(createDevice([...createAssets(3), ...createAssets(1, { creationTime: MAY })]));
    await openMonth();

    for (const direction of ['right', 'left', 'right'] as const) await swipeTopCard(direction);

    expect(screen.getByText('June is sorted')).toBeOnTheScreen();
    expect(screen.getByTestId('keep-total')).toHaveTextContent(/2Kept$/);
    expect(screen.getByTestId('aside-total')).toHaveTextContent(/1Set aside (up to )?3 MB$/);
  });

  test('opens Review for that month only', async () => {
    const [juneAsset] = createAssets(1);
    const mayAssets = createAssets(1, { creationTime: MAY });
    const device = createDevice([juneAsset, ...mayAssets]);
    await storeChoice(device, [juneAsset, ...mayAssets], 'aside');
    await launchApp(device);
    await openMonth();

    await pressButton('Review this month');

    expect(getVisibleCellIds()).toEqual([juneAsset.id]);
  });

  test('leads to the next month with undecided items, wrapping to the top', async () => {
    const sortedAssets = [...createAssets(1), ...createAssets(1, { creationTime: MAY })];
    const device = createDevice([...sortedAssets, ...createAssets(1, { creationTime: JULY })]);
    await storeChoice(device, sortedAssets, 'keep');
    await launchApp(device);
    await openMonth('2025-06');

    await pressButton('Next month');

    expect(screen.getByRole('heading', { name: 'July 2025' })).toBeOnTheScreen();
  });

  test('opens Review under the type filter that it was sorted with', async () => {
    const [video] = createAssets(1, { mediaType: 'video' });
    const assets = [video, ...createAssets(1)];
    const device = createDevice(assets);
    await storeChoice(device, assets, 'aside');
    await launchApp(device);
    await pressElement(screen.getByRole('radio', { name: 'Videos' }));
    await openMonth();

    await pressButton('Review this month');

    expect(getVisibleCellIds()).toEqual([video.id]);
  });

  test('says under limited access that it covers selected items only', async () => {
    const assets = createAssets(2);
    const device = createDevice(assets, 'limited');
    device.library.setSelection([assets[0].id]);
    await launchApp(device);
    await openMonth();

    await swipeTopCard('right');

    expect(screen.getByText('Showing selected items only')).toBeOnTheScreen();
  });

  test('says so when no month is left', async () => {
    await launchApp(createDevice(createAssets(1)));
    await openMonth();

    await swipeTopCard('right');

    expect(screen.getByText('Every month is sorted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next month' })).toBeNull();
  });
});
