import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { changeDevice, launchInReview, pressButton } from '@/test/support/appDriver';
import { createAssets } from '@/test/support/device';

test('the system back button closes a menu and stays on its screen', async () => {
  await launchInReview(createAssets(2));
  await pressButton('All months');

  await changeDevice(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryAllByRole('menuitem')).toEqual([]);
  expect(screen.getByRole('tab', { name: /^Review/ })).toBeSelected();
});
