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
  const image = sharp(source, { autoOrient: true }).flatten();
  const resizeToSquare = (size: number) => image.clone().resize(size, size, { fit: 'fill', kernel });

  const { width, height } = (await image.metadata()).autoOrient;
  const color = await resizeToSquare(colorSize).toColorspace('srgb').ensureAlpha().raw().toBuffer();
  const grayscale = await resizeToSquare(grayscaleSize).grayscale().raw().toBuffer();
  return { buffers: { color: new Uint8Array(color), grayscale: new Uint8Array(grayscale) }, width, height };
}
