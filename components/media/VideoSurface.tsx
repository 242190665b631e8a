import { VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import type { Playback } from '@/hooks/media/usePlayback';

/** The picture of a playing clip. It is transparent until the first frame, so the image under it is the poster. */
export default function VideoSurface({ playback }: { playback: Playback }) {
  const player = useStore(playback.store, (state) => state.player);
  if (!playback.isEnabled || !player) return null;
  return (
    <VideoView
      testID="video-view"
      player={player}
      contentFit="contain"
      // Android's default `surfaceView` follows neither the card's rotation nor its rounded corners.
      surfaceType="textureView"
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      accessibilityIgnoresInvertColors
      style={styles.video}
    />
  );
}

const styles = StyleSheet.create({
  video: { position: 'absolute', width: '100%', height: '100%' },
});
