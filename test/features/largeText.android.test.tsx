import { screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { COMPACT_FONT_SCALE } from '@/components/ui';
import { typography } from '@/constants/theme';
import { launchApp } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';

test('the line height of a tab label grows no more than its font size', async () => {
  const fontScale = 2;
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);

  await launchApp(createDevice(createAssets(1)));

  const { lineHeight } = StyleSheet.flatten(screen.getByText('Settings').props.style);
  expect(lineHeight * fontScale).toBeCloseTo(typography.tab.lineHeight * COMPACT_FONT_SCALE);
});
