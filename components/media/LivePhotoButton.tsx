import { StyleSheet } from 'react-native';
import { Icon, ScalePressable, Text } from '@/components/ui';
import { layout, palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { Playback } from '@/hooks/media/usePlayback';

export default function LivePhotoButton({ playback: { store, isEnabled } }: { playback: Playback }) {
  const label = useLocalization().formatMessage(isEnabled ? 'playback.stopLive' : 'playback.playLive');
  const { playFromStart, pausePlayback } = store.getState();
  return (
    <ScalePressable aria-label={label} onPress={isEnabled ? pausePlayback : playFromStart} style={styles.button}>
      <Icon name={isEnabled ? 'stop' : 'play'} size={16} color={palette.white} />
      <Text variant="label" color={palette.white}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: layout.minTouchTarget,
    maxWidth: '100%',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
    backgroundColor: palette.mediaScrim,
  },
});
