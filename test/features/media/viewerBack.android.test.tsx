import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { changeDevice, pressButton } from '@/test/support/appDriver';
import { launchInSorter, PHOTO } from './mediaDriver';

test('the system back button returns from the viewer to the Sorter', async () => {
  await launchInSorter(PHOTO);
  await pressButton('Expand');

  await changeDevice(() => DeviceEventEmitter.emit('hardwareBackPress'));

  expect(screen.queryByTestId('viewer')).toBeNull();
  expect(screen.getByTestId('sorter')).toBeOnTheScreen();
});
