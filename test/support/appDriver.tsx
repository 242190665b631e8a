import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import App from '@/app/App';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { createDevice } from './device';
import { SETTLE_TIME_MS, storeChoice } from './launchStores';

/** Past the distance threshold of the 648 pt card in Jest's window. */
const SWIPE_DISTANCE = 400;

/** Advances the fake clock in two steps, since a render in the first can start a timer. */
export async function advanceTime(durationMs = SETTLE_TIME_MS): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(SETTLE_TIME_MS));
}

export async function launchApp(device: FakeServices): Promise<void> {
  await render(<App services={device} />);
  await advanceTime();
}

export async function closeApp(): Promise<void> {
  await screen.unmount();
}

export async function relaunchApp(device: FakeServices): Promise<void> {
  await closeApp();
  await launchApp(device);
}

/** Runs `change`, which acts on the fake device, and lets the app react. */
export async function changeDevice(change: () => void): Promise<void> {
  await act(async () => change());
  await advanceTime();
}

export async function returnToForeground(device: FakeServices): Promise<void> {
  await changeDevice(() => device.system.setForeground(false));
  await changeDevice(() => device.system.setForeground(true));
}

export async function pressElement(element: Parameters<typeof fireEvent.press>[0]): Promise<void> {
  await fireEvent.press(element);
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressElement(screen.getByRole('button', { name }));
}

export async function openTab(name: 'Months' | 'Review' | 'Settings'): Promise<void> {
  await pressElement(screen.getByRole('tab', { name: new RegExp(`^${name}`) }));
}

export function getMonthRow(monthKey = '2025-06') {
  return screen.getByTestId(`month-row-${monthKey}`);
}

export async function openMonth(monthKey?: string): Promise<void> {
  await pressElement(getMonthRow(monthKey));
}

export function getCell(assetId: string) {
  return screen.getByTestId(`cell-${assetId}`);
}

export function getVisibleCellIds(): string[] {
  return screen.queryAllByTestId(/^cell-/).map((cell) => String(cell.props.testID).replace('cell-', ''));
}

export function getTopCardId(): string {
  return String(screen.getByTestId(/^card-/).props.testID).replace('card-', '');
}

/** Drags the top card horizontally and releases it, without waiting for the animation. */
export async function dragTopCard(translationX: number, velocityX = 0): Promise<void> {
  const gesture = getByGestureTestId(`swipe-${getTopCardId()}`);
  await act(async () => {
    fireGestureHandler(gesture, [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { translationX },
      { state: State.END, translationX, velocityX },
    ]);
    await jest.advanceTimersByTimeAsync(0);
  });
}

export async function swipeTopCard(direction: 'left' | 'right'): Promise<void> {
  await dragTopCard(direction === 'right' ? SWIPE_DISTANCE : -SWIPE_DISTANCE);
  await advanceTime();
}

/** Launches the app on a device where every one of `assets` is set aside, and opens Review. */
export async function launchInReview(assets: FakeAsset[]): Promise<FakeServices> {
  const device = createDevice(assets);
  await storeChoice(device, assets, 'aside');
  await launchApp(device);
  await openTab('Review');
  return device;
}

export async function openStorage(): Promise<void> {
  await openTab('Settings');
  await pressButton(/^Storage/);
}
