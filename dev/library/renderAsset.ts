import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { PixelBuffers, PixelBufferSizes } from '@/types/media.types';
import { getImageVariant } from './imageVariants';
import { getSampleImage } from './sampleMedia';

const JPEG_QUALITY = 0.85;

/** Draws the whole picture of `asset`, stretched to `width` × `height`. */
function drawAsset(asset: FakeAsset, width: number, height: number): CanvasRenderingContext2D {
  const { fileName, zoom = 1, offsetX = 0.5, offsetY = 0.5, isMirrored, tintColor } = getImageVariant(asset);
  const image = getSampleImage(fileName);
  const cropScale = Math.min(image.width / asset.width, image.height / asset.height) / zoom;
  const cropWidth = asset.width * cropScale;
  const cropHeight = asset.height * cropScale;
  const cropLeft = (image.width - cropWidth) * offsetX;
  const cropTop = (image.height - cropHeight) * offsetY;

  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The 2D canvas context is unavailable');
  context.imageSmoothingQuality = 'medium';
  if (isMirrored) context.setTransform(-1, 0, 0, 1, width, 0);
  context.drawImage(image, cropLeft, cropTop, cropWidth, cropHeight, 0, 0, width, height);
  if (tintColor) {
    context.globalCompositeOperation = 'overlay';
    context.fillStyle = tintColor;
    context.fillRect(0, 0, width, height);
  }
  return context;
}

/** Returns an object URL, which unlike a data URL keeps the image bytes out of React props and the DOM. */
export function renderImageUri(asset: FakeAsset, maxPixelSize: number): string {
  const scale = Math.min(1, maxPixelSize / Math.max(asset.width, asset.height));
  const { canvas } = drawAsset(asset, Math.round(asset.width * scale), Math.round(asset.height * scale));
  const binary = atob(canvas.toDataURL('image/jpeg', JPEG_QUALITY).split(',')[1]);
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binary.charCodeAt(index);
  return URL.createObjectURL(new Blob([bytes], { type: 'image/jpeg' }));
}

/**
 * Draws at twice `size` and halves the result. A direct reduction picks one mipmap level for both axes, which blurs
 * the short side of the picture.
 */
function readPixels(asset: FakeAsset, size: number): Uint8ClampedArray {
  const context = drawAsset(asset, 2 * size, 2 * size);
  context.resetTransform();
  context.globalCompositeOperation = 'source-over';
  context.drawImage(context.canvas, 0, 0, size, size);
  return context.getImageData(0, 0, size, size).data;
}

export function renderPixelBuffers(asset: FakeAsset, { colorSize, grayscaleSize }: PixelBufferSizes): PixelBuffers {
  const rgba = readPixels(asset, grayscaleSize);
  // Rec. 601 luma.
  const grayscale = new Uint8Array(grayscaleSize ** 2).map((_luma, index) =>
    Math.round(0.299 * rgba[index * 4] + 0.587 * rgba[index * 4 + 1] + 0.114 * rgba[index * 4 + 2]),
  );
  return { color: new Uint8Array(readPixels(asset, colorSize)), grayscale };
}
