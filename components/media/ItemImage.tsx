import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui';
import { palette, radius } from '@/constants/theme';
import { useLocalThumbnail } from '@/hooks/media/mediaContentHooks';
import type { ItemMedia } from '@/hooks/media/useItemMedia';
import AssetImage from './AssetImage';
import MediaImage from './MediaImage';

const THUMBNAIL_PIXEL_SIZE = 512;

/** The uncropped image of an item. Until it has loaded, its local thumbnail or a placeholder shows instead. */
export default function ItemImage({ media: { item, isImageEnabled, imageLoad } }: { media: ItemMedia }) {
  const isReady = imageLoad.state === 'ready';
  const thumbnail = useLocalThumbnail(item.id, THUMBNAIL_PIXEL_SIZE, !isReady);
  const hasPlaceholder = !isReady && imageLoad.state !== 'loading' && !thumbnail;

  return (
    <>
      {hasPlaceholder && (
        <View testID="media-placeholder" style={[StyleSheet.absoluteFill, styles.centered]}>
          <View style={[styles.tile, styles.centered]}>
            <Icon
              name={item.mediaType === 'video' ? 'videocam-outline' : 'image-outline'}
              size={44}
              color={palette.steelLight}
            />
          </View>
        </View>
      )}
      {thumbnail && <MediaImage testID="local-thumbnail" source={thumbnail} contentFit="contain" />}
      {isImageEnabled && (
        <AssetImage
          key={imageLoad.attemptIndex}
          testID="item-image"
          assetId={item.id}
          contentFit="contain"
          onProgress={imageLoad.reportProgress}
          onLoad={imageLoad.reportLoad}
          onError={imageLoad.reportError}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  // The margin lifts the tile clear of the load notice.
  tile: { marginBottom: 96, width: 96, height: 96, borderRadius: radius.sheet, backgroundColor: palette.whiteOverlay },
});
