import { get, set, type UseStore } from 'idb-keyval';
import type { FakePhotoLibrary, FakeTrashEntry } from '@/test/fakes/FakePhotoLibrary';
import type { LibraryAccess } from '@/types/media.types';
import { runInBackground } from '@/utils/logger';

/** What the user changed. The assets themselves are generated again at each launch. */
interface LibrarySnapshot {
  access: LibraryAccess;
  selectedAssetIds: Set<string>;
  favoriteAssetIds: Set<string>;
  /** Trashed or permanently deleted. */
  removedAssetIds: string[];
  trash: Map<string, FakeTrashEntry>;
}

const END_TIME_KEY = 'endTime';
const SNAPSHOT_KEY = 'snapshot';

/** The time of the first launch. Generating the library up to it gives the same dates at every later launch. */
export async function loadLibraryEndTime(store: UseStore): Promise<number> {
  const endTime = (await get<number>(END_TIME_KEY, store)) ?? Date.now();
  await set(END_TIME_KEY, endTime, store);
  return endTime;
}

function createSnapshot(library: FakePhotoLibrary, generatedAssetIds: string[]): LibrarySnapshot {
  const { access, assets, selectedAssetIds, trash } = library;
  return {
    access,
    selectedAssetIds,
    favoriteAssetIds: new Set(generatedAssetIds.filter((assetId) => assets.get(assetId)?.isFavorite)),
    removedAssetIds: generatedAssetIds.filter((assetId) => !assets.has(assetId)),
    trash,
  };
}

function applySnapshot(library: FakePhotoLibrary, snapshot: LibrarySnapshot): void {
  library.access = snapshot.access;
  library.selectedAssetIds = snapshot.selectedAssetIds;
  library.trash = snapshot.trash;
  for (const assetId of snapshot.removedAssetIds) library.assets.delete(assetId);
  for (const asset of library.assets.values()) asset.isFavorite = snapshot.favoriteAssetIds.has(asset.id);
}

/** Applies the saved changes to a newly generated `library`, and saves each later change. */
export async function enableLibraryPersistence(library: FakePhotoLibrary, store: UseStore): Promise<void> {
  const generatedAssetIds = [...library.assets.keys()];
  const snapshot = await get<LibrarySnapshot>(SNAPSHOT_KEY, store);
  if (snapshot) applySnapshot(library, snapshot);
  library.onMutation = () => {
    runInBackground('Saving the fake library', set(SNAPSHOT_KEY, createSnapshot(library, generatedAssetIds), store));
  };
}
