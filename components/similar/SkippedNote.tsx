import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Dialog, Icon, ScalePressable, Text } from '@/components/ui';
import { layout, palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useScanStore } from '@/hooks/storeSelectors';

/** Counts the photos that the scan could not read, and explains why when pressed. Renders nothing without any. */
export default function SkippedNote() {
  const { formatMessage } = useLocalization();
  const skippedCount = useScanStore((state) => state.progress.skippedCount);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (skippedCount === 0) return null;

  const label = formatMessage('scan.skippedCount', { count: skippedCount });
  return (
    <>
      <ScalePressable aria-label={label} onPress={() => setIsDialogOpen(true)} style={styles.note}>
        <Icon name="information-circle-outline" size={16} color={palette.steelPale} />
        <Text variant="caption" color={palette.steelPale}>
          {label}
        </Text>
      </ScalePressable>
      {isDialogOpen && (
        <Dialog
          icon="image-outline"
          title={label}
          message={formatMessage('scan.skippedMessage')}
          dismissAction={{ label: formatMessage('common.close'), onPress: () => setIsDialogOpen(false) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margins let the touch target extend into the header's gap and padding.
  note: {
    minHeight: layout.minTouchTarget,
    marginTop: -spacing.md,
    marginBottom: -spacing.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
