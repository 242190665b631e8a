import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import DirectionalView from '@/components/common/DirectionalView';
import { COMPACT_FONT_SCALE, IconButton, ScalePressable, Text, type IconName } from '@/components/ui';
import { layout, palette, radius, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { usePreferencesStore } from '@/hooks/storeSelectors';
import type { MessageKey } from '@/locales/messages.types';
import type { PlaybackStatus, PlaybackStore } from '@/stores/playbackStore';
import Scrubber from './Scrubber';

const TOGGLE_BUTTONS: Record<PlaybackStatus, { icon: IconName; labelKey: MessageKey }> = {
  playing: { icon: 'pause', labelKey: 'playback.pause' },
  paused: { icon: 'play', labelKey: 'playback.play' },
  ended: { icon: 'refresh', labelKey: 'playback.replay' },
};

/** Left-to-right in every language, like the timeline that it controls. */
export default function VideoControls({ store }: { store: PlaybackStore }) {
  const { formatMessage } = useLocalization();
  const isSoundEnabled = usePreferencesStore((state) => state.preferences.isSoundEnabled);
  const updatePreferences = usePreferencesStore((state) => state.updatePreferences);
  const { icon, labelKey } = useStore(store, (state) => TOGGLE_BUTTONS[state.status]);
  const rate = useStore(store, (state) => state.rate);
  const { togglePlayback, toggleRate } = store.getState();

  return (
    <DirectionalView testID="video-controls" direction="ltr" style={styles.bar}>
      <IconButton icon={icon} label={formatMessage(labelKey)} onPress={togglePlayback} style={styles.button} />
      <Scrubber store={store} />
      <ScalePressable aria-label={formatMessage('playback.speed', { rate })} onPress={toggleRate} style={styles.button}>
        <Text
          variant="labelSmall"
          color={rate === 1 ? palette.white : palette.gold}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {formatMessage('playback.rate', { rate })}
        </Text>
      </ScalePressable>
      <IconButton
        icon={isSoundEnabled ? 'volume-high' : 'volume-mute'}
        label={formatMessage(isSoundEnabled ? 'playback.soundOff' : 'playback.soundOn')}
        onPress={() => updatePreferences({ isSoundEnabled: !isSoundEnabled })}
        style={styles.button}
      />
    </DirectionalView>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: palette.mediaScrim,
  },
  button: {
    width: layout.minTouchTarget,
    height: layout.minTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.transparent,
  },
});
