import { useLayoutEffect, useRef, useState } from 'react';
import { useLocalThumbnail } from '@/hooks/media/mediaContentHooks';
import AssetImage from './AssetImage';
import MediaImage from './MediaImage';

/** A local image loads within this time, so a scrolling grid seldom makes a second request for a cell. */
const FALLBACK_DELAY_MS = 250;

interface PreviewImageProps {
  assetId: string;
  fallbackPixelSize: number;
  blurRadius?: number;
  /** Shows only the local thumbnail, which never downloads. */
  isLocalOnly?: boolean;
}

/** A cropped image. Until it loads after a timeout, as for a cloud item when offline, the local thumbnail shows instead. */
export default function PreviewImage({
  assetId,
  fallbackPixelSize,
  blurRadius,
  isLocalOnly = false,
}: PreviewImageProps) {
  const [timedOutId, setTimedOutId] = useState<string | null>(null);
  const thumbnail = useLocalThumbnail(assetId, fallbackPixelSize, isLocalOnly || timedOutId === assetId);

  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  // A passive effect could start the timer after a cached image has already loaded.
  useLayoutEffect(() => {
    timer.current = setTimeout(() => setTimedOutId(assetId), FALLBACK_DELAY_MS);
    return () => clearTimeout(timer.current);
  }, [assetId]);

  function handleLoad(): void {
    clearTimeout(timer.current);
    setTimedOutId(null);
  }

  return (
    <>
      {thumbnail && <MediaImage testID="preview-fallback" source={thumbnail} blurRadius={blurRadius} />}
      {!isLocalOnly && (
        <AssetImage
          assetId={assetId}
          recyclingKey={assetId}
          blurRadius={blurRadius}
          autoplay={false}
          onLoad={handleLoad}
        />
      )}
    </>
  );
}
