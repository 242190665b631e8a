import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useLocalization } from '@/contexts';

/** Absorbs every touch while mounted, so that a selection cannot change under the deletion that uses it. */
export default function InputBlocker() {
  const { formatMessage } = useLocalization();
  return (
    <Portal>
      <View
        accessible
        aria-busy
        accessibilityViewIsModal
        aria-label={formatMessage('common.loading')}
        style={StyleSheet.absoluteFill}
      />
    </Portal>
  );
}
