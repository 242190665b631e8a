import { act, fireEvent, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/constants/theme';
import { launchApp, openMonth } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** Presses Keep and returns the card halfway through its exit. */
async function getExitingCard(isMotionReduced: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await launchApp(createDevice(createAssets(2)));
  await openMonth();
  const card = screen.getByTestId(/^card-/);

  await fireEvent.press(screen.getByRole('button', { name: 'Keep' }));
  await act(() => jest.advanceTimersByTimeAsync(motion.cardTransitionMs / 2));

  return card;
}

const RESTING_TRANSFORM = [{ translateX: 0 }, { rotate: '0deg' }, { scale: 1 }];

test('a kept card travels and stays opaque', async () => {
  const card = await getExitingCard(false);

  expect(card).not.toHaveAnimatedStyle({ transform: RESTING_TRANSFORM });
  expect(card).toHaveAnimatedStyle({ opacity: 1 });
});

test('under reduced motion a kept card fades where it is', async () => {
  const card = await getExitingCard(true);

  expect(card).toHaveAnimatedStyle({ transform: RESTING_TRANSFORM });
  expect(card).not.toHaveAnimatedStyle({ opacity: 1 });
});
