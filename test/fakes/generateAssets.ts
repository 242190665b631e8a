import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/constants/time';
import type { DevicePlatform } from '@/types/services.types';
import { createAssetIdentity } from './createAssetIdentity';
import { createFakeAsset, type FakeAsset } from './createFakeAsset';
import { SeededRandom } from './SeededRandom';

export interface GenerateAssetsOptions {
  count: number;
  platform: DevicePlatform;
  seed?: number;
  /** No asset is newer. The default is fixed, so that the result does not depend on the clock. */
  endTime?: number;
  yearCount?: number;
  /** How many of the `count` assets are concentrated in the month before that of `endTime`. */
  largeMonthAssetCount?: number;
  /** The fraction of assets whose original is only in the cloud. Android has none. */
  cloudRatio?: number;
}

const DEFAULT_END_TIME = Date.UTC(2026, 5, 20);
const VIDEO_RATIO = 0.08;
const SCREENSHOT_RATIO = 0.1;
const MAX_VIDEO_DURATION_SEC = 600;
const SCREEN_DIMENSIONS = { width: 1170, height: 2532 };

/** Capture times in clusters: bursts of shots seconds apart, with minutes between the bursts of a cluster. */
function generateCaptureTimes(random: SeededRandom, count: number, startTime: number, endTime: number): number[] {
  const times: number[] = [];
  while (times.length < count) {
    const endIndex = Math.min(count, times.length + Math.ceil(random.getLogNormal(4, 1)));
    let time = random.getInteger(startTime, endTime);
    while (times.length < endIndex && time <= endTime) {
      times.push(time);
      time += random.getInteger(SECOND_MS, random.getBoolean(0.4) ? 6 * SECOND_MS : 20 * MINUTE_MS);
    }
  }
  return times;
}

function generateDimensions(random: SeededRandom, shortSide: number, longSide: number) {
  return random.getBoolean(0.65) ? { width: shortSide, height: longSide } : { width: longSide, height: shortSide };
}

function generateVideoFields(random: SeededRandom, platform: DevicePlatform): Partial<FakeAsset> {
  const isScreenCapture = random.getBoolean(0.04);
  const isUltraHd = !isScreenCapture && random.getBoolean(0.35);
  const scale = isUltraHd ? 2 : 1;
  const durationSec = Math.min(MAX_VIDEO_DURATION_SEC, 2 + Math.round(random.getLogNormal(15, 1.2)));
  const bytesPerSecond = isUltraHd ? random.getFloat(3e6, 7e6) : random.getFloat(1e6, 2e6);
  return {
    ...(isScreenCapture ? SCREEN_DIMENSIONS : generateDimensions(random, 1080 * scale, 1920 * scale)),
    mediaType: 'video',
    isScreenCapture,
    isSlowMotion: random.getBoolean(0.03) && platform === 'ios' && !isScreenCapture,
    durationSec,
    byteCount: Math.round(durationSec * bytesPerSecond),
  };
}

function generatePhotoFields(random: SeededRandom, platform: DevicePlatform): Partial<FakeAsset> {
  if (random.getBoolean(SCREENSHOT_RATIO)) {
    return { ...SCREEN_DIMENSIONS, isScreenCapture: true, byteCount: Math.round(random.getLogNormal(0.8e6, 0.7)) };
  }
  const isLivePhoto = random.getBoolean(0.3) && platform === 'ios';
  return {
    ...generateDimensions(random, 3024, 4032),
    isLivePhoto,
    byteCount: Math.round(random.getLogNormal(isLivePhoto ? 5e6 : 2.8e6, 0.35)),
  };
}

/** A realistic library, oldest first. Equal options give equal assets. */
export function generateAssets({
  count,
  platform,
  seed = 1,
  endTime = DEFAULT_END_TIME,
  yearCount = 8,
  largeMonthAssetCount = 0,
  cloudRatio = 0,
}: GenerateAssetsOptions): FakeAsset[] {
  if (largeMonthAssetCount > count) {
    throw new RangeError(`largeMonthAssetCount ${largeMonthAssetCount} exceeds count ${count}`);
  }
  const random = new SeededRandom(seed);
  const endDate = new Date(endTime);
  // Days 2 to 27 belong to the same month in every time zone.
  const largeMonthStartTime = Date.UTC(endDate.getUTCFullYear(), endDate.getUTCMonth() - 1, 2);
  const creationTimes = [
    ...generateCaptureTimes(random, count - largeMonthAssetCount, endTime - yearCount * 365 * DAY_MS, endTime),
    ...generateCaptureTimes(random, largeMonthAssetCount, largeMonthStartTime, largeMonthStartTime + 25 * DAY_MS),
  ].sort((left, right) => left - right);

  return creationTimes.map((creationTime, index) => {
    const generateFields = random.getBoolean(VIDEO_RATIO) ? generateVideoFields : generatePhotoFields;
    const asset = createFakeAsset({
      creationTime,
      modificationTime: creationTime,
      isFavorite: random.getBoolean(0.03),
      isInCloud: random.getBoolean(cloudRatio) && platform === 'ios',
      ...generateFields(random, platform),
    });
    return Object.assign(asset, createAssetIdentity(platform, index + 1, asset));
  });
}
