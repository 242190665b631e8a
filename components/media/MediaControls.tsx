import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '@/constants/theme';
import type { ItemMedia } from '@/hooks/media/useItemMedia';
import LivePhotoButton from './LivePhotoButton';
import LoadNotice, { hasLoadNotice } from './LoadNotice';
import VideoControls from './VideoControls';

function renderControls({ item, isActive, imageLoad, playback }: ItemMedia) {
  if (playback.isEnabled && hasLoadNotice(playback.load.state)) {
    return (
      <LoadNotice state={playback.load.state} subject="clip" isAnnounced={isActive} onRetry={playback.load.retryLoad} />
    );
  }
  if (item.mediaType === 'video') return isActive && <VideoControls store={playback.store} />;
  if (hasLoadNotice(imageLoad.state)) {
    return <LoadNotice state={imageLoad.state} subject="image" isAnnounced={isActive} onRetry={imageLoad.retryLoad} />;
  }
  return isActive && item.isLivePhoto && <LivePhotoButton playback={playback} />;
}

/** The load notice or the playback controls of an item, along the bottom of its parent. */
export default function MediaControls({ media }: { media: ItemMedia }) {
  return <View style={styles.container}>{renderControls(media)}</View>;
}

const styles = StyleSheet.create({
  container: {
    ...layout.contentColumn,
    position: 'absolute',
    bottom: 0,
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
});
