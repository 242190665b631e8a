import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useDiskUsage } from '@/hooks/storage/useDiskUsage';

/** Free space, the usage bar and its legend, for the Storage header. */
export default function DiskOverview() {
  const { formatMessage, formatBytes } = useLocalization();
  const usage = useDiskUsage();
  if (!usage) return <Text color={palette.steelPale}>{formatMessage('storage.unavailable')}</Text>;

  return (
    <>
      <View accessible style={styles.headline}>
        <Text variant="title" color={palette.white}>
          {formatMessage('storage.free', { size: formatBytes(usage.freeByteCount) })}
        </Text>
        <Text color={palette.steelPale}>
          {formatMessage('storage.ofTotal', { size: formatBytes(usage.totalByteCount) })}
        </Text>
      </View>
      <ProgressBar height={8} total={usage.totalByteCount} segments={usage.segments} />
      <View style={styles.legend}>
        {usage.segments.map(({ labelKey, color, value }) => (
          <View key={labelKey} style={styles.legendEntry}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <Text
              variant="caption"
              color={palette.steelPale}
            >{`${formatMessage(labelKey)} ${formatBytes(value)}`}</Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
});
