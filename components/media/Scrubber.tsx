import Slider from '@react-native-community/slider';
import { I18nManager, Platform, StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';
import DirectionalView from '@/components/common/DirectionalView';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui';
import { layout, palette, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import type { PlaybackStore } from '@/stores/playbackStore';

/** iOS sends both for any adjustable view, and would list declared ones under their English names. */
const ACCESSIBILITY_ACTIONS = Platform.OS === 'ios' ? [] : [{ name: 'increment' }, { name: 'decrement' }];
const ACCESSIBILITY_STEP_COUNT = 10;

/** The elapsed time and the slider. It is the only component that renders on a time update. */
export default function Scrubber({ store }: { store: PlaybackStore }) {
  const { formatMessage, formatDuration } = useLocalization();
  const { positionSec, durationSec, isScrubbing, setScrubbing, seekToPosition } = useStore(store);
  const position = formatDuration(positionSec);

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    const stepSec = durationSec / ACCESSIBILITY_STEP_COUNT;
    seekToPosition(positionSec + (actionName === 'increment' ? stepSec : -stepSec));
  }

  function finishScrub(targetSec: number): void {
    seekToPosition(targetSec);
    setScrubbing(false);
  }

  return (
    <View
      accessible
      // iOS derives no adjustable trait from `role="slider"`.
      accessibilityRole="adjustable"
      aria-label={formatMessage('playback.position')}
      aria-valuetext={formatMessage('playback.positionValue', { position, duration: formatDuration(durationSec) })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={handleAccessibilityAction}
      style={styles.scrubber}
    >
      <Text
        variant="captionStrong"
        color={palette.white}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.time}
      >
        {position}
      </Text>
      {/* The native slider follows the app's direction on iOS and its parent's on Android, so both get the app's. */}
      <DirectionalView
        aria-hidden
        direction={I18nManager.isRTL ? 'rtl' : 'ltr'}
        style={[styles.track, I18nManager.isRTL && styles.mirrored]}
      >
        <Slider
          testID="scrubber-slider"
          tapToSeek
          value={positionSec}
          maximumValue={durationSec}
          minimumTrackTintColor={palette.gold}
          maximumTrackTintColor={palette.steel}
          thumbTintColor={palette.white}
          onSlidingStart={() => setScrubbing(true)}
          onValueChange={isScrubbing ? seekToPosition : undefined}
          onSlidingComplete={finishScrub}
          style={styles.slider}
        />
      </DirectionalView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  track: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
  // This styles a wrapper. Android's thin native slider takes the wrapper's height only in a row.
  slider: { height: layout.minTouchTarget, flexDirection: Platform.OS === 'android' ? 'row' : 'column' },
});
