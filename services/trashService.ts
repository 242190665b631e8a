import { SECOND_MS } from '@/constants/time';
import { MediaLibraryExtensions, type TrashedAssetRow } from '@/modules/media-library-extensions';
import type { TrashedAsset } from '@/types/media.types';
import type { TrashService } from '@/types/services.types';
import { assertLibraryAccess } from './accessService';
import { convertDurationToSeconds, createFingerprint } from './assetMetadata';

/** Android renames a trashed file to ".trashed-<expiry time>-<name>". A fingerprint uses the original name. */
const TRASHED_NAME_PREFIX = /^\.trashed-\d+-/;

function convertTrashedRow(row: TrashedAssetRow): TrashedAsset {
  const fileName = row.displayName?.replace(TRASHED_NAME_PREFIX, '') ?? null;
  return {
    id: row.id,
    fingerprint: createFingerprint(fileName, row.dateTakenMs),
    mediaType: row.isVideo ? 'video' : 'photo',
    durationSec: convertDurationToSeconds(row.durationMs),
    byteCount: row.byteCount || null,
    expiresAt: row.dateExpiresSec ? row.dateExpiresSec * SECOND_MS : null,
  };
}

/** Android only. Without access, MediaStore reports an empty trash instead of failing, so each method checks it. */
export const trashService: TrashService = {
  async listTrashedAssets() {
    await assertLibraryAccess();
    const rows = await MediaLibraryExtensions.listTrashedAssets();
    return rows.map(convertTrashedRow);
  },

  async restoreAssets(assetIds) {
    await assertLibraryAccess();
    return MediaLibraryExtensions.restoreAssets(assetIds);
  },

  async deleteTrashedAssets(assetIds) {
    await assertLibraryAccess();
    return MediaLibraryExtensions.deleteTrashedAssets(assetIds);
  },
};
