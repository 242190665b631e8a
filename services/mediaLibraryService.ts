import { addListener, Asset, AssetField, MediaType, Query, type AssetMetadata as AssetRow } from 'expo-media-library';
import { Platform } from 'react-native';
import { MediaLibraryExtensions } from '@/modules/media-library-extensions';
import type { AssetMetadata } from '@/types/media.types';
import type { MediaLibraryService, PromptResult } from '@/types/services.types';
import { assertLibraryAccess } from './accessService';
import { convertAndroidRow, convertIosRow, SCREEN_CAPTURE_PATH_PATTERNS } from './assetMetadata';

async function convertRows(rows: AssetRow[]): Promise<AssetMetadata[]> {
  if (Platform.OS === 'ios') return rows.map(convertIosRow);

  const screenCaptureIds = new Set(
    await MediaLibraryExtensions.listAssetIdsInDirectories(SCREEN_CAPTURE_PATH_PATTERNS),
  );
  return rows.map((row) => convertAndroidRow(row, screenCaptureIds.has(row.id)));
}

/** Avoids `Asset.getInfo`, which downloads an iCloud original and rejects an Android video without dimensions. */
async function readAssetRow(assetId: string): Promise<AssetRow> {
  const asset = new Asset(assetId);
  const shape = await asset.getShape();
  return {
    id: assetId,
    filename: Platform.OS === 'android' ? await asset.getFilename() : null,
    mediaType: await asset.getMediaType(),
    mediaSubtypes: Platform.OS === 'ios' ? await asset.getMediaSubtypes() : [],
    isFavorite: await asset.getFavorite(),
    creationTime: await asset.getCreationTime(),
    modificationTime: await asset.getModificationTime(),
    duration: await asset.getDuration(),
    width: shape?.width ?? null,
    height: shape?.height ?? null,
  };
}

async function getExistingAssetIds(assetIds: string[]): Promise<string[]> {
  // Without access, both systems return no rows, which would read as "all of them were deleted".
  await assertLibraryAccess();
  const existingIds = new Set(await MediaLibraryExtensions.getExistingAssetIds(assetIds));
  return assetIds.filter((assetId) => existingIds.has(assetId));
}

/** Avoids `Asset.setFavorite`, which asks the user for permission to modify each file. */
async function setAndroidFavorite(assetId: string, isFavorite: boolean): Promise<PromptResult> {
  const result = await MediaLibraryExtensions.setAssetsFavorite([assetId], isFavorite);
  // MediaStore confirms a request even if it updated no row.
  if (result === 'confirmed' && (await new Asset(assetId).getFavorite()) !== isFavorite) {
    throw new Error(`MediaStore did not set isFavorite to ${isFavorite} for ${assetId}`);
  }
  return result;
}

export const mediaLibraryService: MediaLibraryService = {
  async listAssets(limit) {
    const query = new Query()
      .within(AssetField.MEDIA_TYPE, [MediaType.IMAGE, MediaType.VIDEO])
      .orderBy({ key: AssetField.CREATION_TIME, ascending: false });
    if (limit !== undefined) query.limit(limit);
    return convertRows(await query.exeForMetadata());
  },

  async getAssets(assetIds) {
    const existingIds = await getExistingAssetIds(assetIds);
    return convertRows(await Promise.all(existingIds.map(readAssetRow)));
  },

  getExistingAssetIds,

  async getAssetSizes(assetIds) {
    const byteCountsById = await MediaLibraryExtensions.getAssetSizes(assetIds);
    return assetIds.map((assetId) => byteCountsById[assetId] ?? null);
  },

  async trashAssets(assetIds) {
    const existingIds = await getExistingAssetIds(assetIds);
    if (existingIds.length === 0) return 'confirmed';
    return MediaLibraryExtensions.trashAssets(existingIds);
  },

  async setFavorite(assetId, isFavorite) {
    if (Platform.OS === 'android') return setAndroidFavorite(assetId, isFavorite);
    await new Asset(assetId).setFavorite(isFavorite);
    return 'confirmed';
  },

  subscribeToChanges(listener) {
    const subscription = addListener(({ hasIncrementalChanges, insertedAssets, deletedAssets, updatedAssets }) => {
      if (!hasIncrementalChanges || insertedAssets?.length || deletedAssets?.length) listener({ kind: 'structural' });
      else if (updatedAssets?.length) listener({ kind: 'update', assetIds: updatedAssets });
    });
    return () => subscription.remove();
  },
};
