import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import App from '@/app/App';
import * as monthProgress from '@/hooks/useMonthProgress';
import * as mediaItems from '@/lib/library/mediaItems';
import {
  advanceTime,
  dragTopCard,
  getMonthRow,
  launchApp,
  openMonth,
  openTab,
  pressButton,
  pressElement,
  returnToForeground,
  swipeTopCard,
} from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import { storeChoice } from '@/test/support/launchStores';
import { createPhotoDevice, createRetakes, openSimilarShots } from './similar/similarDriver';

const MAY_2025 = Date.UTC(2025, 4, 15);
const APRIL_2025 = Date.UTC(2025, 3, 15);
/** The exiting card and the three mounted after it. */
const SWIPE_CARD_COUNT = 4;

afterEach(() => jest.restoreAllMocks());

/** Returns a set that collects the id of each item whose fields the app reads. Call it before the launch. */
function trackItemReads(): Set<string> {
  const readIds = new Set<string>();
  const { createMediaItem } = mediaItems;
  jest.spyOn(mediaItems, 'createMediaItem').mockImplementation(
    (asset, monthKey) =>
      new Proxy(createMediaItem(asset, monthKey), {
        get(item, field) {
          readIds.add(item.id);
          return Reflect.get(item, field);
        },
      }),
  );
  return readIds;
}

test('a drag causes no React render', async () => {
  const onRender = jest.fn();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App services={createDevice(createAssets(3))} />
    </Profiler>,
  );
  await advanceTime();
  await openMonth();
  expect(onRender).toHaveBeenCalled();
  onRender.mockClear();

  await dragTopCard(150);
  await advanceTime();

  expect(onRender).not.toHaveBeenCalled();
});

test("a swipe re-renders no other month's row", async () => {
  await launchApp(createDevice([...createAssets(3), ...createAssets(3, { creationTime: MAY_2025 })]));
  expect(getMonthRow('2025-05')).toBeOnTheScreen();
  await openMonth('2025-06');
  // A row calls this hook once in each render.
  const hookSpy = jest.spyOn(monthProgress, 'useMonthProgress');

  await swipeTopCard('left');

  expect(new Set(hookSpy.mock.calls.map(([month]) => month.monthKey))).toEqual(new Set(['2025-06']));
});

test('a swipe reads only displayed items, with Months, Review and Similar shots under the Sorter', async () => {
  const mayAssets = createAssets(20, { creationTime: MAY_2025 });
  const asideAssets = createAssets(5, { creationTime: APRIL_2025, isScreenCapture: true, byteCount: 50_000_000 });
  const device = createPhotoDevice([...createRetakes(), ...mayAssets, ...asideAssets]);
  await storeChoice(device, asideAssets, 'aside');
  const readIds = trackItemReads();
  await launchApp(device);
  await openTab('Review');
  await openTab('Months');
  const mayRow = getMonthRow('2025-05');
  await openSimilarShots();
  await pressButton('Find similar shots');
  await pressElement(mayRow);
  for (const testId of ['months', 'review', 'similar-shots']) {
    expect(screen.getByTestId(testId, { includeHiddenElements: true })).toBeOnTheScreen();
  }
  readIds.clear();

  await swipeTopCard('left');

  expect(readIds).toEqual(new Set(mediaItems.getItemIds(mayAssets.slice(0, SWIPE_CARD_COUNT))));
});

test('a return to the foreground re-renders no month row when the library is unchanged', async () => {
  const device = createDevice(createAssets(3));
  await launchApp(device);
  const listingCount = device.mediaLibrary.calls.listAssets.count;
  const hookSpy = jest.spyOn(monthProgress, 'useMonthProgress');

  await returnToForeground(device);

  expect(device.mediaLibrary.calls.listAssets.count).toBeGreaterThan(listingCount);
  expect(hookSpy).not.toHaveBeenCalled();
});
