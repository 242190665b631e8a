import { act, fireEvent, screen } from '@testing-library/react-native';
import { getAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { motion } from '@/constants/theme';
import { launchApp, openMonth } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** Presses Keep and returns the card's style halfway through its exit. */
async function getExitStyle(isMotionReduced: boolean) {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  await launchApp(createDevice(createAssets(2)));
  await openMonth();
  const card = screen.getByTestId(/^card-/);

  await fireEvent.press(screen.getByRole('button', { name: 'Keep' }));
  await act(() => jest.advanceTimersByTimeAsync(motion.cardTransitionMs / 2));

  const { opacity, transform } = getAnimatedStyle(card) as { opacity: number; transform: { translateX: number }[] };
  return { opacity, translateX: transform[0].translateX };
}

test('a kept card travels to the right', async () => {
  const { opacity, translateX } = await getExitStyle(false);

  expect(translateX).toBeGreaterThan(0);
  expect(opacity).toBe(1);
});

test('under reduced motion a kept card fades instead', async () => {
  const { opacity, translateX } = await getExitStyle(true);

  expect(translateX).toBe(0);
  expect(opacity).toBeLessThan(1);
});
