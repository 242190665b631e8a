import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '@/components/ui';
import { palette, spacing } from '@/constants/theme';
import { HOUR_MS, MINUTE_MS } from '@/constants/time';
import { useLocalization, useStores } from '@/contexts';
import { useFocusedValue } from '@/hooks/focusedSelectors';
import type { FormatMessage } from '@/locales/messages.types';

function formatRemainingTime(remainingMs: number | null, formatMessage: FormatMessage): string | null {
  if (remainingMs === null) return null;
  return remainingMs < 2 * HOUR_MS
    ? formatMessage('scan.minutesLeft', { count: Math.max(1, Math.round(remainingMs / MINUTE_MS)) })
    : formatMessage('scan.hoursLeft', { count: Math.round(remainingMs / HOUR_MS) });
}

/** The only part of Similar shots that renders after every batch. */
export default function ScanProgressPanel({ status }: { status: 'scanning' | 'paused' | 'failed' }) {
  const { formatMessage } = useLocalization();
  const { checkedCount, totalCount, remainingMs } = useFocusedValue(useStores().scanStore, 'progress');
  const isScanning = status === 'scanning';

  return (
    <View style={styles.panel}>
      <ProgressBar
        total={totalCount}
        segments={[{ value: checkedCount, color: isScanning ? palette.gold : palette.steel }]}
      />
      <View accessible style={styles.figures}>
        <Text
          variant="caption"
          color={palette.steelPale}

          style={styles.count}
        >
          {formatMessage('scan.progress', { checkedCount, totalCount })}
        </Text>
        <Text variant="caption" color={palette.steelPale}>
          {isScanning ? formatRemainingTime(remainingMs, formatMessage) : formatMessage(`scan.${status}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.sm, paddingTop: spacing.xs },
  figures: { flexDirection: 'row', gap: spacing.md },
  count: { flex: 1, fontVariant: ['tabular-nums'] },
});
