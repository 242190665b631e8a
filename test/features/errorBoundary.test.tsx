import { screen } from '@testing-library/react-native';
import PrivacySection from '@/components/settings/PrivacySection';
import { getMonthRow, launchApp, openTab, pressButton } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';

jest.mock('@/components/settings/PrivacySection', () => jest.fn());

beforeEach(async () => {
  // React reports each caught render error to the console.
  jest.spyOn(console, 'error').mockImplementation();
  jest.mocked(PrivacySection).mockImplementation(() => {
    throw new Error('Render failed');
  });
  await launchApp(createDevice(createAssets(1)));
  await openTab('Settings');
});

test('a render error in one screen leaves the other screens working', async () => {
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await openTab('Months');

  expect(getMonthRow()).toBeOnTheScreen();
});

test('Retry renders the screen again', async () => {
  jest.mocked(PrivacySection).mockReset();

  await pressButton('Retry');

  expect(screen.getByText('Photo access')).toBeOnTheScreen();
});
