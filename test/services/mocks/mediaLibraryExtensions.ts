import type { ImageRef } from 'expo-image';
import { Platform } from 'react-native';
import type { AndroidFunctions, CommonFunctions, IosFunctions } from '@/modules/media-library-extensions';
import type { PromptResult } from '@/types/services.types';
import { fakeDevice, queryAssets, showPrompt, TEMPORARY_PATH, type FakeAsset } from './fakeDevice';

/** Returns assets in library order, because neither system keeps the order of `assetIds`. */
function queryAssetsById(assetIds: string[], filter = { isTrashed: false }): FakeAsset[] {
  return queryAssets(filter).filter(({ id }) => assetIds.includes(id));
}

function readValuesByAssetId<Value>(assetIds: string[], readValue: (asset: FakeAsset) => Value | null) {
  const values: Record<string, Value> = {};
  for (const asset of queryAssetsById(assetIds)) {
    const value = readValue(asset);
    if (value !== null) values[asset.id] = value;
  }
  return values;
}

function compileLikePattern(pattern: string): RegExp {
  return new RegExp(`^${pattern.replaceAll('_', '.').replaceAll('%', '.*')}$`, 'i');
}

function showTrashedAssetsPrompt(
  action: string,
  assetIds: string[],
  applyChange: (asset: FakeAsset) => void,
): PromptResult {
  const trashedIds = queryAssetsById(assetIds, { isTrashed: true }).map(({ id }) => id);
  return trashedIds.length === 0 ? 'confirmed' : showPrompt(action, trashedIds, applyChange);
}

const commonFunctions: CommonFunctions = {
  getExistingAssetIds: async (assetIds) => queryAssetsById(assetIds).map(({ id }) => id),
  getAssetSizes: async (assetIds) => readValuesByAssetId(assetIds, (asset) => asset.byteCount),
  readPixelBuffers: async (assetIds) => readValuesByAssetId(assetIds, (asset) => asset.pixelBuffers),
  trashAssets: async (assetIds) => showPrompt('trash', assetIds, (asset) => (asset.isTrashed = true)),
};

const iosFunctions: IosFunctions = {
  getTemporaryDirectoryUri: () => `file://${TEMPORARY_PATH}/`,

  async loadLocalThumbnail(assetId, maxPixelSize) {
    const isAvailable = queryAssetsById([assetId]).some((asset) => maxPixelSize <= asset.localPixelSize);
    return isAvailable ? ({ width: maxPixelSize } as ImageRef) : null;
  },
};

const androidFunctions: AndroidFunctions = {
  async listAssetIdsInDirectories(pathPatterns) {
    const expressions = pathPatterns.map(compileLikePattern);
    return queryAssets()
      .filter((asset) => expressions.some((expression) => expression.test(asset.relativePath)))
      .map(({ id }) => id);
  },

  async listTrashedAssets() {
    return queryAssets({ isTrashed: true }).map((asset) => ({
      id: asset.id,
      isVideo: asset.mediaType === 'video',
      displayName: asset.filename,
      // The column value that expo-media-library lists as null.
      dateTakenMs: asset.creationTime ?? 0,
      durationMs: asset.duration,
      byteCount: asset.byteCount,
      dateExpiresSec: asset.trashExpirySec,
    }));
  },

  async restoreAssets(assetIds) {
    return showTrashedAssetsPrompt('restore', assetIds, (asset) => (asset.isTrashed = false));
  },

  async deleteTrashedAssets(assetIds) {
    return showTrashedAssetsPrompt('deletePermanently', assetIds, (asset) => fakeDevice.assets.delete(asset.id));
  },

  async setAssetsFavorite(assetIds, isFavorite) {
    return showPrompt('favorite', assetIds, (asset) => (asset.isFavorite = isFavorite));
  },
};

export const MediaLibraryExtensions = {
  ...commonFunctions,
  ...(Platform.OS === 'ios' ? iosFunctions : androidFunctions),
};
