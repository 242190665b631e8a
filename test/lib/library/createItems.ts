import { buildLibraryIndex, EMPTY_LIBRARY_INDEX, type LibraryIndex } from '@/lib/library/libraryIndex';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import { createAssets } from '@/test/support/device';
import type { AssetMetadata, MediaItem } from '@/types/media.types';

export const NOW = Date.UTC(2026, 0, 15);

export function createIndex(assets: AssetMetadata[]): LibraryIndex {
  return buildLibraryIndex(assets, EMPTY_LIBRARY_INDEX, NOW);
}

export function createItems(count: number, overrides: Partial<FakeAsset> = {}): MediaItem[] {
  return createIndex(createAssets(count, overrides)).items;
}
