import path from 'node:path';
import { screen } from '@testing-library/react-native';
import sharp, { type Sharp } from 'sharp';
import { SCAN_BATCH_SIZE } from '@/constants/scan';
import { MINUTE_MS, HOUR_MS, SECOND_MS } from '@/constants/time';
import { PIXEL_BUFFER_SIZES } from '@/lib/similarity';
import { decodePixelBuffers } from '@/scripts/decode-pixel-buffers';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import type { FakeServices } from '@/test/fakes/createFakeServices';
import { launchApp, pressButton, relaunchApp } from '@/test/support/appDriver';
import { createAssets, createDevice } from '@/test/support/device';
import type { PixelBuffers } from '@/types/media.types';

const SCENES = ['dogs', 'bridge'] as const;
const BLUR_SIGMAS = { sharp: 0, soft: 1.2, softer: 1.8, blurry: 5, blurriest: 9 };
const JUNE_2025 = Date.UTC(2025, 5, 2);

type Scene = (typeof SCENES)[number];
type Picture = `${Scene}-${keyof typeof BLUR_SIGMAS}` | 'blank';

const buffersByPicture = new Map<string, PixelBuffers>();
const picturesByAssetId = new Map<string, Picture>();
let lastCreationTime = JUNE_2025;

async function registerPicture(name: string, image: Sharp): Promise<void> {
  const { buffers } = await decodePixelBuffers(await image.png().toBuffer(), PIXEL_BUFFER_SIZES);
  buffersByPicture.set(name, buffers);
}

beforeAll(async () => {
  await registerPicture('blank', sharp({ create: { width: 64, height: 64, channels: 3, background: 'gray' } }));
  for (const scene of SCENES) {
    const filePath = path.join(__dirname, '../../../dev/sample-media', `${scene}.jpg`);
    for (const [focus, sigma] of Object.entries(BLUR_SIGMAS)) {
      await registerPicture(`${scene}-${focus}`, sharp(filePath).blur(sigma || false));
    }
  }
});

beforeEach(() => {
  lastCreationTime = JUNE_2025;
});

export function setPicture(asset: FakeAsset, picture: Picture): void {
  picturesByAssetId.set(asset.id, picture);
}

/** Creates a photo taken an hour after the previous one, unless `overrides` has a `creationTime`. */
export function createPhoto(picture: Picture, overrides: Partial<FakeAsset> = {}): FakeAsset {
  lastCreationTime = overrides.creationTime ?? lastCreationTime + HOUR_MS;
  const [asset] = createAssets(1, { ...overrides, creationTime: lastCreationTime });
  setPicture(asset, picture);
  return asset;
}

/** Creates three takes of `scene`, a second apart, sharpest first. */
export function createRetakes(scene: Scene = 'dogs'): FakeAsset[] {
  const createRetake = (picture: Picture) => createPhoto(picture, { creationTime: lastCreationTime + SECOND_MS });
  return [createPhoto(`${scene}-sharp`), createRetake(`${scene}-soft`), createRetake(`${scene}-softer`)];
}

/** Creates photos that are neither similar to any other nor blurry, oldest first. */
export function createBlankPhotos(count: number, overrides: Partial<FakeAsset> = {}): FakeAsset[] {
  return Array.from({ length: count }, () => createPhoto('blank', overrides));
}

export function createPhotoDevice(assets: FakeAsset[]): FakeServices {
  const device = createDevice(assets);
  device.mediaContent.createPixelBuffers = ({ id }) =>
    buffersByPicture.get(picturesByAssetId.get(id) ?? 'blank') ?? null;
  return device;
}

export async function openSimilarShots(): Promise<void> {
  await pressButton(/^Similar,/);
}

export async function launchAndStartScan(device: FakeServices): Promise<void> {
  await launchApp(device);
  await openSimilarShots();
  await pressButton('Find similar shots');
}

/** Launches the app on a device with `assets`, scans them, and leaves Similar shots open. */
export async function scanPhotos(assets: FakeAsset[]): Promise<FakeServices> {
  const device = createPhotoDevice(assets);
  await launchAndStartScan(device);
  return device;
}

export function getReadAssetIds(device: FakeServices): string[] {
  return device.mediaContent.calls.readPixelBuffers.history.flatMap(([assetIds]) => assetIds);
}

export function clearReadHistory(device: FakeServices): void {
  device.mediaContent.calls.readPixelBuffers.history = [];
}

/** Afterwards, `getReadAssetIds` returns only the reads of the new launch. */
export async function relaunchInSimilarShots(device: FakeServices): Promise<void> {
  clearReadHistory(device);
  await relaunchApp(device);
  await openSimilarShots();
}

export function getKeepMarkedIds(): string[] {
  return screen
    .queryAllByRole('checkbox', { checked: true })
    .map((cell) => String(cell.props.testID).replace('cell-', ''));
}

export const SLOW_SCAN_BATCH_COUNT = 6;
export const SLOW_SCAN_PHOTO_COUNT = SLOW_SCAN_BATCH_COUNT * SCAN_BATCH_SIZE;

/** Starts a scan in which each batch takes a minute and the first one holds a group. */
export async function startSlowScan() {
  const blankPhotos = createBlankPhotos(SLOW_SCAN_PHOTO_COUNT - 3);
  const retakes = createRetakes();
  const device = createPhotoDevice([...blankPhotos, ...retakes]);
  const reads = device.mediaContent.calls.readPixelBuffers;
  reads.delayMs = MINUTE_MS;
  await launchAndStartScan(device);
  return { device, reads, retakes };
}
