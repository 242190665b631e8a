import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Keeps the scrolling content of a screen without a fixed header clear of the status bar. */
export default function StatusBarSpacer({ backgroundColor }: { backgroundColor?: string }) {
  return <View style={{ height: useSafeAreaInsets().top, backgroundColor }} />;
}
