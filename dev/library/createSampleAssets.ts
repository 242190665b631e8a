import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import { createAssetIdentity } from '@/test/fakes/createAssetIdentity';
import { createFakeAsset } from '@/test/fakes/createFakeAsset';
import { SeededRandom } from '@/test/fakes/SeededRandom';
import type { DevicePlatform } from '@/types/services.types';
import { createImageVariant, type ImageVariant, type SampleAsset } from './imageVariants';
import {
  getSampleImage,
  isPortrait,
  LIVE_PHOTO_CLIPS,
  type SampleClip,
  SCENES,
  SCREENSHOT_FILE_NAMES,
} from './sampleMedia';

type AssetFields = Partial<SampleAsset> & Pick<SampleAsset, 'variant' | 'creationTime' | 'width' | 'height'>;

/** Photos and videos in each month, from the current one back to the same month two years ago. */
const MONTHLY_COUNTS = [9, 26, 17, 21, 12, 28, 19, 14, 11, 16, 8, 10, 13, 18, 7, 12, 9, 20, 15, 8, 11, 6, 9, 7, 8];
/** Applies to the scenes that have a clip. */
const VIDEO_PROBABILITY = 0.3;
const DOG_RETAKES = ['dogs-retake-1.jpg', 'dogs-retake-3.jpg', 'dogs-retake-2.jpg'];
const BRUSH_RETAKES = ['paint-brushes-retake-1.jpg', 'paint-brushes-retake-3.jpg', 'paint-brushes-retake-2.jpg'];

function getDimensions(fileName: string, longSide: number): { width: number; height: number } {
  const image = getSampleImage(fileName);
  const scale = longSide / Math.max(image.width, image.height);
  const shortSide = Math.round((Math.min(image.width, image.height) * scale) / 12) * 12;
  return isPortrait(image) ? { width: shortSide, height: longSide } : { width: longSide, height: shortSide };
}

function describePhoto(variant: ImageVariant, creationTime: number | null, longSide = 4032): AssetFields {
  return { variant, creationTime, ...getDimensions(variant.fileName, longSide) };
}

function describeVideo({ posterFileName, durationSec }: SampleClip, creationTime: number): AssetFields {
  return { ...describePhoto({ fileName: posterFileName }, creationTime, 3840), mediaType: 'video', durationSec };
}

/** Daytime captures on a few days of one month, newest first. One of the days has the date of `endTime`. */
function generateMonthTimes(endTime: number, monthOffset: number): number[] {
  const random = new SeededRandom(`${monthOffset}/times`);
  const endDate = new Date(endTime);
  const lastDay = monthOffset === 0 ? endDate.getDate() : 28;
  const days = [endDate.getDate(), ...Array.from({ length: 3 }, () => random.getInteger(1, lastDay))];
  const monthStartTime = new Date(endDate.getFullYear(), endDate.getMonth() - monthOffset).getTime();

  const times = Array.from({ length: MONTHLY_COUNTS[monthOffset] }, (_time, index) => {
    const dayStartTime = monthStartTime + (days[index % days.length] - 1) * DAY_MS;
    return Math.min(dayStartTime + random.getInteger(8 * HOUR_MS, 19 * HOUR_MS), endTime - index * 7 * MINUTE_MS);
  });
  return times.sort((left, right) => right - left);
}

/** A time between the first and last capture of a month, so that an item at it is not the month's cover. */
function getMidMonthTime(endTime: number, monthOffset: number): number {
  const times = generateMonthTimes(endTime, monthOffset);
  return times[Math.floor(times.length / 2)] - 3 * MINUTE_MS;
}

/** Cycles through the scenes, starting each month at the next one, so that neighbours and month covers differ. */
function describeCameraAssets(platform: DevicePlatform, endTime: number): AssetFields[] {
  const random = new SeededRandom('camera');
  const variantCounts = new Map<string, number>();

  return MONTHLY_COUNTS.flatMap((_count, monthOffset) =>
    generateMonthTimes(endTime, monthOffset).map((creationTime, index) => {
      const { fileNames, clip } = SCENES[(monthOffset + index) % SCENES.length];
      if (clip && index > 0 && random.getBoolean(VIDEO_PROBABILITY)) return describeVideo(clip, creationTime);

      const fileName = index === 0 ? fileNames[0] : random.pickItem(fileNames);
      const variantIndex = variantCounts.get(fileName) ?? 0;
      variantCounts.set(fileName, variantIndex + 1);
      const variant = createImageVariant(fileName, variantIndex);
      const matchesClip = !variant.isMirrored && LIVE_PHOTO_CLIPS.some((live) => live.posterFileName === fileName);
      return {
        ...describePhoto(variant, creationTime),
        isLivePhoto: platform === 'ios' && matchesClip,
        isFavorite: random.getBoolean(0.06),
      };
    }),
  );
}

function describeBurst(variants: ImageVariant[], startTime: number): AssetFields[] {
  return variants.map((variant, index) => describePhoto(variant, startTime + index * 2 * SECOND_MS));
}

function createPannedVariants(fileName: string, count: number): ImageVariant[] {
  return Array.from({ length: count }, (_variant, index) => ({ fileName, zoom: 1.12, offsetX: index / count }));
}

function describeBursts(endTime: number): AssetFields[] {
  const createRetakeVariants = (fileNames: string[]) => fileNames.map((fileName) => ({ fileName, zoom: 1.1 }));
  return [
    ...describeBurst(createRetakeVariants(DOG_RETAKES), getMidMonthTime(endTime, 1)),
    ...describeBurst(createRetakeVariants(BRUSH_RETAKES), getMidMonthTime(endTime, 2)),
    ...describeBurst(createPannedVariants('mountain-path-portrait.jpg', 5), getMidMonthTime(endTime, 5)),
    ...describeBurst(createPannedVariants('autumn-ridge.jpg', 2), getMidMonthTime(endTime, 15)),
  ];
}

function describeScreenshots(endTime: number): AssetFields[] {
  return SCREENSHOT_FILE_NAMES.map((fileName, index) => ({
    variant: { fileName },
    creationTime: getMidMonthTime(endTime, index) - MINUTE_MS,
    width: 1170,
    height: 2532,
    isScreenCapture: true,
  }));
}

/** Downscaled copies, as saved from a messaging app hours after the original was taken. */
function describeCopies(cameraAssets: AssetFields[]): AssetFields[] {
  const photos = cameraAssets.filter((asset) => asset.mediaType !== 'video');
  return [photos[20], photos[60], photos[130]].map(({ variant, creationTime }) =>
    describePhoto(variant, creationTime === null ? null : creationTime + 4 * HOUR_MS, 1600),
  );
}

function generateByteCount({ width, height, durationSec }: AssetFields, random: SeededRandom): number {
  if (durationSec) return Math.round(durationSec * random.getLogNormal(16e6, 0.8));
  return Math.round(width * height * random.getLogNormal(0.32, 0.25));
}

/** A few hundred items from the two years before `endTime`. Ids and pictures do not depend on `endTime`. */
export function createSampleAssets(platform: DevicePlatform, endTime: number): SampleAsset[] {
  const random = new SeededRandom('sizes');
  const cameraAssets = describeCameraAssets(platform, endTime);
  const undatedPhoto = describePhoto({ fileName: 'living-room.jpg', zoom: 1.1, tintColor: 'tan' }, null, 1800);
  const unreadablePhoto = {
    ...describePhoto({ fileName: 'stream.jpg' }, getMidMonthTime(endTime, 6)),
    isReadable: false,
  };

  return [
    ...cameraAssets,
    ...describeBursts(endTime),
    ...describeScreenshots(endTime),
    ...describeCopies(cameraAssets),
    undatedPhoto,
    unreadablePhoto,
  ].map((fields, index) => {
    const byteCount = generateByteCount(fields, random);
    const asset = createFakeAsset({ ...fields, byteCount, modificationTime: fields.creationTime });
    return { ...asset, ...createAssetIdentity(platform, index + 1, asset), variant: fields.variant };
  });
}
