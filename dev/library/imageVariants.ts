import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import { SeededRandom } from '@/test/fakes/SeededRandom';
import { CLIPS, getSampleImage, isPortrait, SCENES, SCREENSHOT_FILE_NAMES } from './sampleMedia';

/** A crop and colour grade that make one sample image look like a separate photograph. */
export interface ImageVariant {
  fileName: string;
  zoom?: number;
  /** The position of the crop within the image, from 0 to 1. */
  offsetX?: number;
  offsetY?: number;
  isMirrored?: boolean;
  /** A CSS colour that is blended over the image. */
  tintColor?: string;
}

export interface SampleAsset extends FakeAsset {
  variant: ImageVariant;
}

/** Crops far enough apart that two of them are not detected as copies of one photograph. */
const CROPS = [
  { zoom: 1, offsetX: 0.5, offsetY: 0.5 },
  { zoom: 1.2, offsetX: 1, offsetY: 0.1 },
  { zoom: 1.2, offsetX: 0.1, offsetY: 1 },
  { zoom: 1.3, offsetX: 1, offsetY: 0.9 },
  { zoom: 1.3, offsetX: 0.1, offsetY: 0.1 },
  { zoom: 1.45, offsetX: 0.55, offsetY: 0.5 },
  { zoom: 1.6, offsetX: 0.9, offsetY: 0.25 },
  { zoom: 1.6, offsetX: 0.2, offsetY: 0.8 },
  { zoom: 1.7, offsetX: 0.75, offsetY: 0.85 },
  { zoom: 1.7, offsetX: 0.3, offsetY: 0.3 },
];

/** Consecutive values of `variantIndex` give different combinations of crop and mirroring. */
export function createImageVariant(fileName: string, variantIndex: number): ImageVariant {
  const random = new SeededRandom(`${variantIndex}/${fileName}`);
  const hue = random.pickItem([25, 35, 50, 195, 215]);
  return {
    fileName,
    ...CROPS[Math.floor(variantIndex / 2) % CROPS.length],
    isMirrored: variantIndex % 2 === 1,
    tintColor: `hsl(${hue} ${random.getInteger(4, 18)}% ${random.getInteger(48, 60)}%)`,
  };
}

function listCandidateFileNames(asset: FakeAsset): string[] {
  if (asset.mediaType === 'video' || asset.isLivePhoto) return CLIPS.map((clip) => clip.posterFileName);
  return asset.isScreenCapture ? SCREENSHOT_FILE_NAMES : SCENES.flatMap((scene) => scene.fileNames);
}

/** A sample asset has its own variant. That of a generated asset is derived from its id. */
export function getImageVariant(asset: FakeAsset | SampleAsset): ImageVariant {
  if ('variant' in asset) return asset.variant;

  const random = new SeededRandom(asset.id);
  const fileName = random.pickItem(
    listCandidateFileNames(asset).filter((candidate) => isPortrait(getSampleImage(candidate)) === isPortrait(asset)),
  );
  if (asset.mediaType === 'video' || asset.isScreenCapture) return { fileName };
  const variant = createImageVariant(fileName, random.getInteger(0, 9999));
  return asset.isLivePhoto ? { ...variant, isMirrored: false } : variant;
}
