import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  launchApp,
  launchInReview,
  openMonth,
  openTab,
  pressButton,
  pressElement,
} from '@/test/support/appDriver';
import { createAssets, createDevice, getStoredChoices } from '@/test/support/device';
import { getAnnouncements, getFocusedLabels, resetScreenReader } from '@/test/support/screenReader';

/** Runs a custom action as a screen reader does: chosen by its label from those that `element` offers. */
async function performAction(element: ReturnType<typeof screen.getByRole>, actionLabel: string): Promise<void> {
  const actions = element.props.accessibilityActions as { name: string; label: string }[];
  const actionName = actions.find((action) => action.label === actionLabel)?.name;
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

const getCard = () => screen.getByRole('img', { name: /^Photo/ });

beforeEach(resetScreenReader);

test('a month is sorted, reviewed and deleted through accessibility actions alone', async () => {
  const assets = createAssets(4);
  const device = createDevice(assets, 'notDetermined');
  await launchApp(device);
  await pressButton('Allow access');
  await pressButton(/^June 2025, 4 items/);

  for (const actionLabel of ['Keep', 'Aside', 'Aside', 'Aside']) await performAction(getCard(), actionLabel);
  await pressButton('Review this month');
  await performAction(screen.getAllByRole('checkbox', { checked: true })[0], 'Return to kept');
  await pressElement(screen.getAllByRole('checkbox', { checked: true })[0]);
  await pressButton('Delete 1 item');

  expect([...device.library.trash.keys()]).toEqual([assets[3].id]);
  expect(getStoredChoices(device)).toEqual({ [assets[0].id]: 'keep', [assets[1].id]: 'keep', [assets[2].id]: 'aside' });
});

test('a decision and its Undo are announced', async () => {
  await launchApp(createDevice(createAssets(2)));
  await openMonth();

  await performAction(getCard(), 'Aside');
  await pressButton('Undo');

  expect(getAnnouncements()).toEqual(['Set aside', 'Choice undone']);
});

test('the result of a deletion is announced once', async () => {
  await launchInReview(createAssets(2));

  await pressButton('Delete 2 items');
  await openTab('Months');

  expect(getAnnouncements()).toEqual([expect.stringMatching(/^2 items moved to/)]);
});

test('an action on a card moves the focus to the next card', async () => {
  await launchApp(createDevice(createAssets(2)));
  await openMonth();

  await performAction(getCard(), 'Keep');

  expect(getFocusedLabels()).toEqual([getCard().props['aria-label']]);
});

test('the Keep button keeps the focus', async () => {
  await launchApp(createDevice(createAssets(2)));
  await openMonth();

  await pressButton('Keep');

  expect(getFocusedLabels()).toEqual([]);
});

test('a menu moves the focus to its first item', async () => {
  await launchInReview(createAssets(2));

  await pressButton('All months');

  expect(getFocusedLabels()).toEqual(['All months']);
});
