import type { ComponentProps } from 'react';
import { useImageSource } from '@/hooks/media/mediaContentHooks';
import MediaImage from './MediaImage';

interface AssetImageProps extends Omit<ComponentProps<typeof MediaImage>, 'source'> {
  assetId: string;
}

/** A photo or a video's poster, decoded at the size of its layout. It may download a cloud photo. */
export default function AssetImage({ assetId, ...props }: AssetImageProps) {
  return <MediaImage source={useImageSource(assetId)} {...props} />;
}
