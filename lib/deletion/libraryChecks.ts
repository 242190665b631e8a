import type { DeletedAsset, DeletionRecord } from '@/types/deletion.types';
import type { MediaItem } from '@/types/media.types';
import type { Services } from '@/types/services.types';

type LibraryServices = Pick<Services, 'access' | 'mediaLibrary'>;

/**
 * Omits the items whose id no longer belongs to the same file. The system deletes by id alone, and Android assigns
 * new ids when it rebuilds its media database, possibly after the listing that `items` came from.
 */
export async function omitReassignedItems({ mediaLibrary }: LibraryServices, items: MediaItem[]): Promise<MediaItem[]> {
  if (items.every((item) => item.fingerprint === null)) return items;
  // One listing is a single query, while `getAssets` makes several for each asset.
  const fingerprintsById = new Map<string, string | null>();
  for (const asset of await mediaLibrary.listAssets()) fingerprintsById.set(asset.id, asset.fingerprint);
  return items.filter((item) => fingerprintsById.get(item.id) === item.fingerprint);
}

/** Returns the assets of `record` that left the library. Rejects if access has narrowed, which hides existing ones. */
export async function findRemovedAssets(
  { access, mediaLibrary }: LibraryServices,
  record: DeletionRecord,
): Promise<DeletedAsset[]> {
  async function assertAccessNotNarrowed(): Promise<void> {
    const { state } = await access.getAccess();
    if (state !== record.accessState && state !== 'full') {
      throw new Error(`accessState changed from "${record.accessState}" to "${state}"`);
    }
  }

  await assertAccessNotNarrowed();
  const existingIds = new Set(await mediaLibrary.getExistingAssetIds(record.assets.map((asset) => asset.assetId)));
  await assertAccessNotNarrowed();
  return record.assets.filter((asset) => !existingIds.has(asset.assetId));
}
