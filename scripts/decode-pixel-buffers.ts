import sharp, { type KernelEnum } from 'sharp';
import type { PixelBuffers, PixelBufferSizes } from '@/types/media.types';

export interface DecodedImage {
  buffers: PixelBuffers;
  /** Upright pixel dimensions of the source image. */
  width: number;
  height: number;
}

/** Decodes a file path or encoded bytes to the buffers that `readPixelBuffers` supplies on a phone. */
export async function decodePixelBuffers(
  source: string | Uint8Array,
  { colorSize, grayscaleSize }: PixelBufferSizes,
  kernel: keyof KernelEnum = 'lanczos3',
): Promise<DecodedImage> {
  const image = sharp(source, { autoOrient: true });
  const { width, height } = (await image.metadata()).autoOrient;
  // Both buffers come from one thumbnail. A direct reduction to colorSize shifts the picture by a fraction of a
  // pixel that depends on the source size, because sharp first shrinks it by an integer factor.
  const thumbnail = await image
    .flatten({ background: 'white' })
    .resize(grayscaleSize, grayscaleSize, { fit: 'fill', kernel, fastShrinkOnLoad: false })
    .toColorspace('srgb')
    .raw()
    .toBuffer();
  const openThumbnail = () => sharp(thumbnail, { raw: { width: grayscaleSize, height: grayscaleSize, channels: 3 } });

  const color = await openThumbnail().resize(colorSize, colorSize, { kernel }).ensureAlpha().raw().toBuffer();
  const grayscale = await openThumbnail().grayscale().raw().toBuffer();
  return { buffers: { color: new Uint8Array(color), grayscale: new Uint8Array(grayscale) }, width, height };
}
