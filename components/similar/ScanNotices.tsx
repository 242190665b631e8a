import { StyleSheet, View } from 'react-native';
import LimitedAccessBanner from '@/components/common/LimitedAccessBanner';
import { Banner } from '@/components/ui';
import { layout, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useIsAccessLimited, useScanStore } from '@/hooks/storeSelectors';

/** The banners that say why the results do not cover the whole library. */
export default function ScanNotices({ showsFailure = false }: { showsFailure?: boolean }) {
  const { formatMessage } = useLocalization();
  const isAccessLimited = useIsAccessLimited();
  const hasFailed = useScanStore((state) => showsFailure && state.status === 'failed');
  const startScan = useScanStore((state) => state.startScan);
  if (!isAccessLimited && !hasFailed) return null;

  return (
    <View style={styles.notices}>
      {hasFailed && (
        <Banner
          tone="warning"
          icon="alert-circle-outline"
          message={formatMessage('scan.failedMessage')}
          actions={[{ label: formatMessage('common.retry'), onPress: startScan }]}
        />
      )}
      <LimitedAccessBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { ...layout.contentColumn, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
