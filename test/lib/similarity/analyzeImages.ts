import path from 'node:path';
import {
  type AnalyzedPhoto,
  extractImageFeatures,
  PhotoGrouper,
  PIXEL_BUFFER_SIZES,
  type SimilarGroup,
  type SimilarityItem,
} from '@/lib/similarity';
import { decodePixelBuffers } from '@/scripts/decode-pixel-buffers';

export const DAY_MS = 86_400_000;

/** A file path or encoded image bytes. */
type ImageInput = string | Buffer | Promise<Buffer>;

export function getSamplePath(name: string): string {
  return path.join(__dirname, '../../../dev/sample-media', `${name}.jpg`);
}

export async function analyzeImage(image: ImageInput, overrides: Partial<SimilarityItem> = {}): Promise<AnalyzedPhoto> {
  const { buffers, width, height } = await decodePixelBuffers(await image, PIXEL_BUFFER_SIZES);
  return {
    item: { id: 'photo', creationTime: 0, width, height, isFavorite: false, isScreenCapture: false, ...overrides },
    features: extractImageFeatures(buffers),
  };
}

/** Returns photos taken `intervalMs` apart, newest first. Each id is the index in `images`. */
export function analyzeSequence(
  images: ImageInput[],
  { intervalMs = 3000, ...overrides }: Partial<SimilarityItem> & { intervalMs?: number } = {},
): Promise<AnalyzedPhoto[]> {
  return Promise.all(
    images.map((image, index) =>
      analyzeImage(image, { id: String(index), creationTime: (images.length - index) * intervalMs, ...overrides }),
    ),
  );
}

export function groupPhotos(photos: AnalyzedPhoto[]): readonly SimilarGroup[] {
  const grouper = new PhotoGrouper();
  grouper.addPhotos(photos);
  return grouper.getGroups();
}

/** Returns each group as indexes into `photos`. */
export function getGroupedIndexes(photos: AnalyzedPhoto[]): number[][] {
  return groupPhotos(photos).map(({ members }) => members.map((member) => photos.indexOf(member)));
}
