import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui';
import { layout, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { usePersistenceStore } from '@/hooks/storeSelectors';

export default function WriteFailureBanner() {
  const { formatMessage } = useLocalization();
  const hasWriteFailed = usePersistenceStore((state) => state.hasWriteFailed);
  if (!hasWriteFailed) return null;
  return (
    <View style={styles.container}>
      <Banner tone="warning" icon="warning-outline" message={formatMessage('errors.writeFailed')} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...layout.contentColumn, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
