import type { AssetMetadata as AssetRow, MediaLibraryAssetsChangeEvent, MediaType } from 'expo-media-library';
import type { SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';
import type { AccessState, PixelBuffers } from '@/types/media.types';
import type { PromptResult } from '@/types/services.types';

export const CACHE_PATH = '/container/cache';
export const TEMPORARY_PATH = '/container/tmp';
export const LIBRARY_PATH = '/library';

export interface FakeAsset extends AssetRow {
  /** Android's `RELATIVE_PATH` column. */
  relativePath: string;
  byteCount: number | null;
  isTrashed: boolean;
  trashExpirySec: number | null;
  isInCloud: boolean;
  isSlowMotion: boolean;
  /** The extension of the edited version, or null if the asset has no edit. */
  editedExtension: string | null;
  /** The largest thumbnail that PhotoKit can return without a download. */
  localPixelSize: number;
  pixelBuffers: PixelBuffers | null;
}

interface FakeDeviceState {
  accessState: AccessState;
  canAskAgain: boolean;
  /** The user's answer to the permission prompt. */
  accessPromptResult: AccessState;
  /** The user's answer to every other system prompt, or the error that the system reports instead. */
  promptResult: PromptResult | Error;
  prompts: { action: string; assetIds: string[] }[];
  assets: Map<string, FakeAsset>;
  isOnline: boolean;
  isDiskFull: boolean;
  /** When set, every library query throws it. */
  queryError: Error | null;
  downloadCount: number;
  /** Counts constructors, query builder calls and queries, synchronous ones included. */
  nativeCallCount: number;
  changeListeners: Set<(event: MediaLibraryAssetsChangeEvent) => void>;
  /** File contents by decoded absolute path. */
  files: Map<string, string | Uint8Array>;
  directoryPaths: Set<string>;
  sharedFiles: { path: string; name: string; content: string | Uint8Array; options: SharingOptions }[];
}

function createInitialState(): FakeDeviceState {
  return {
    accessState: 'full',
    canAskAgain: true,
    accessPromptResult: 'full',
    promptResult: 'confirmed',
    prompts: [],
    assets: new Map(),
    isOnline: true,
    isDiskFull: false,
    queryError: null,
    downloadCount: 0,
    nativeCallCount: 0,
    changeListeners: new Set(),
    files: new Map(),
    directoryPaths: new Set([CACHE_PATH, TEMPORARY_PATH, LIBRARY_PATH]),
    sharedFiles: [],
  };
}

/** The system state behind the mocks of the native modules. */
export const fakeDevice = createInitialState();

export function resetFakeDevice(): void {
  Object.assign(fakeDevice, createInitialState());
}

export function addPhoto(overrides: Partial<FakeAsset> = {}): FakeAsset {
  const rowId = fakeDevice.assets.size + 1;
  const tableName = overrides.mediaType === 'video' ? 'video' : 'images';
  const asset: FakeAsset = {
    id: Platform.OS === 'ios' ? `ph://ASSET-${rowId}/L0/001` : `content://media/external/${tableName}/media/${rowId}`,
    filename: `IMG_${rowId}.jpg`,
    mediaType: 'image' as MediaType,
    width: 4000,
    height: 3000,
    duration: null,
    creationTime: Date.UTC(2024, 2, 10),
    modificationTime: Date.UTC(2024, 5, 20),
    isFavorite: false,
    relativePath: 'DCIM/Camera/',
    byteCount: 3_000_000,
    isTrashed: false,
    trashExpirySec: null,
    isInCloud: false,
    isSlowMotion: false,
    editedExtension: null,
    localPixelSize: Infinity,
    pixelBuffers: null,
    ...overrides,
  };
  fakeDevice.assets.set(asset.id, asset);
  return asset;
}

export function addVideo(overrides: Partial<FakeAsset> = {}): FakeAsset {
  return addPhoto({ mediaType: 'video' as MediaType, filename: 'VID_1.mp4', duration: 12_500, ...overrides });
}

export function hasAccess(): boolean {
  return fakeDevice.accessState === 'full' || fakeDevice.accessState === 'limited';
}

/** Like both systems, returns no rows rather than failing when access is missing. */
export function queryAssets({ isTrashed } = { isTrashed: false }): FakeAsset[] {
  fakeDevice.nativeCallCount += 1;
  if (fakeDevice.queryError) throw fakeDevice.queryError;
  return hasAccess() ? [...fakeDevice.assets.values()].filter((asset) => asset.isTrashed === isTrashed) : [];
}

export function getAsset(assetId: string): FakeAsset {
  const asset = queryAssets().find(({ id }) => id === assetId);
  if (!asset) throw new Error(`Asset not found: ${assetId}`);
  return asset;
}

export function downloadAsset(assetId: string): FakeAsset {
  const asset = getAsset(assetId);
  if (asset.isInCloud && !fakeDevice.isOnline) throw new Error(`Failed to download ${assetId}`);
  if (asset.isInCloud) fakeDevice.downloadCount += 1;
  return asset;
}

/** Records a system prompt and, if the user confirms it, applies `applyChange` to each asset. */
export function showPrompt(action: string, assetIds: string[], applyChange: (asset: FakeAsset) => void): PromptResult {
  fakeDevice.prompts.push({ action, assetIds });
  if (fakeDevice.promptResult instanceof Error) throw fakeDevice.promptResult;
  if (fakeDevice.promptResult === 'confirmed') {
    [...fakeDevice.assets.values()].filter(({ id }) => assetIds.includes(id)).forEach(applyChange);
  }
  return fakeDevice.promptResult;
}

/** Lists the files in the app's container, which excludes the user's originals. */
export function listAppFilePaths(): string[] {
  return [...fakeDevice.files.keys()].filter((filePath) => !filePath.startsWith(LIBRARY_PATH));
}

export function emitLibraryChange(event: MediaLibraryAssetsChangeEvent): void {
  fakeDevice.changeListeners.forEach((listener) => listener(event));
}
