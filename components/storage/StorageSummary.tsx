import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, ScalePressable, Text } from '@/components/ui';
import { layout, palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useDiskUsage } from '@/hooks/storage/useDiskUsage';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { joinLabels } from '@/utils/text';

/** The storage bar in the Months header. */
export default function StorageSummary() {
  const { formatMessage, formatBytes, formatSizeTotal } = useLocalization();
  const { navigation } = useAppNavigation();
  const usage = useDiskUsage();
  if (!usage) return null;

  const librarySize = usage.libraryTotal && formatSizeTotal(usage.libraryTotal);
  const usedText = librarySize
    ? formatMessage('storage.libraryUses', { size: librarySize })
    : formatMessage('storage.used', { size: formatBytes(usage.usedByteCount) });
  const freeText = formatMessage('storage.free', { size: formatBytes(usage.freeByteCount) });

  return (
    <ScalePressable
      aria-label={joinLabels(formatMessage('storage.title'), usedText, freeText)}
      onPress={() => navigation.navigate('Storage')}
      style={styles.summary}
    >
      <ProgressBar height={8} total={usage.totalByteCount} segments={usage.segments} />
      <View style={styles.line}>
        <Text variant="caption" color={palette.steelPale}>
          {usedText}
        </Text>
        <View style={styles.freeSpace}>
          <Text variant="caption" color={palette.steelPale}>
            {freeText}
          </Text>
          <Icon name="chevron-forward" size={14} color={palette.steelPale} />
        </View>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: layout.minTouchTarget, justifyContent: 'center', gap: spacing.sm, marginBottom: -spacing.xs },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.sm },
  freeSpace: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
