import { StyleSheet, View } from 'react-native';
import type { SingleGesture } from 'react-native-gesture-handler';
import { useItemMedia } from '@/hooks/media/useItemMedia';
import type { ZoomState } from '@/hooks/media/useZoomState';
import { useItemLabel } from '@/hooks/useItemLabel';
import type { MediaItem } from '@/types/media.types';
import AssetImage from './AssetImage';
import ItemImage from './ItemImage';
import MediaControls from './MediaControls';
import ScaledLayout from './ScaledLayout';
import VideoSurface from './VideoSurface';
import ZoomableView from './ZoomableView';

interface FullImageProps {
  item: MediaItem;
  /** Images that receive the same state zoom and pan together. */
  zoom: ZoomState;
  /** Lets a video or a Live Photo play. At most one item on a screen may be active. */
  isActive?: boolean;
  /** When false, the zoomed image extends beyond the parent. */
  isClipped?: boolean;
  competingGestures?: SingleGesture[];
}

function FullImageContent({ item, zoom, isActive = false, isClipped = true, competingGestures = [] }: FullImageProps) {
  const media = useItemMedia(item, isActive);
  const label = useItemLabel(item);
  // The large bitmap exists only during a zoom.
  const hasDetail = zoom.isZoomed && item.mediaType === 'photo' && media.imageLoad.state === 'ready';

  return (
    // If it were flattened while unclipped, each page turn would detach the image and its gestures from the window.
    <View collapsable={false} style={[styles.container, isClipped && styles.clipped]}>
      <ZoomableView
        testID={`zoom-${item.id}`}
        zoom={zoom}
        sourceSize={item}
        label={label}
        competingGestures={isActive ? [...media.playback.gestures, ...competingGestures] : competingGestures}
      >
        {(detailScale) => (
          <>
            <ItemImage media={media} />
            {hasDetail && (
              <ScaledLayout layoutScale={detailScale}>
                <AssetImage testID="detail-image" assetId={item.id} contentFit="contain" cachePolicy="none" />
              </ScaledLayout>
            )}
            <VideoSurface playback={media.playback} />
          </>
        )}
      </ZoomableView>
      <MediaControls media={media} />
    </View>
  );
}

/** Fills its parent with one zoomable item and its load states. It includes its own `ZoomableView`. */
export default function FullImage(props: FullImageProps) {
  return <FullImageContent key={props.item.id} {...props} />;
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  clipped: { overflow: 'hidden' },
});
