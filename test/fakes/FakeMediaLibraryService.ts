import type { AssetMetadata, LibraryChange } from '@/types/media.types';
import type { MediaLibraryService, PromptResult, Unsubscribe } from '@/types/services.types';
import { CallController } from './CallController';
import { getAssetMetadata } from './createFakeAsset';
import type { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePrompt } from './FakePrompt';

export class FakeMediaLibraryService implements MediaLibraryService {
  readonly calls = {
    listAssets: new CallController<[limit: number | undefined]>(),
    getAssets: new CallController<[assetIds: string[]]>(),
    getExistingAssetIds: new CallController<[assetIds: string[]]>(),
    getAssetSizes: new CallController<[assetIds: string[]]>(),
    trashAssets: new CallController<[assetIds: string[]]>(),
    setFavorite: new CallController<[assetId: string, isFavorite: boolean]>(),
  };
  readonly deletePrompt = new FakePrompt<string[], PromptResult>('confirmed');
  /** Android's write prompt; iOS never presents it. */
  readonly favoritePrompt = new FakePrompt<string, PromptResult>('confirmed');
  /** A confirmed deletion leaves these assets in the library and still resolves. */
  retainedAssetIds = new Set<string>();

  constructor(private readonly library: FakePhotoLibrary) {}

  get listenerCount(): number {
    return this.library.changes.listenerCount;
  }

  async listAssets(limit?: number): Promise<AssetMetadata[]> {
    await this.calls.listAssets.interceptCall(limit);
    return this.library.listAccessibleAssets(limit).map(getAssetMetadata);
  }

  async getAssets(assetIds: string[]): Promise<AssetMetadata[]> {
    await this.calls.getAssets.interceptCall(assetIds);
    return assetIds.flatMap((assetId) => this.library.findAccessibleAsset(assetId) ?? []).map(getAssetMetadata);
  }

  async getExistingAssetIds(assetIds: string[]): Promise<string[]> {
    await this.calls.getExistingAssetIds.interceptCall(assetIds);
    return assetIds.filter((assetId) => this.library.findAccessibleAsset(assetId));
  }

  async getAssetSizes(assetIds: string[]): Promise<(number | null)[]> {
    await this.calls.getAssetSizes.interceptCall(assetIds);
    return assetIds.map((assetId) => this.library.findAccessibleAsset(assetId)?.byteCount ?? null);
  }

  async trashAssets(assetIds: string[]): Promise<PromptResult> {
    await this.calls.trashAssets.interceptCall(assetIds);
    if ((await this.deletePrompt.requestAnswer(assetIds)) === 'cancelled') return 'cancelled';

    const assets = assetIds.flatMap((assetId) => this.library.findAccessibleAsset(assetId) ?? []);
    const undeletableAsset = assets.find((asset) => !asset.isDeletable);
    if (undeletableAsset) throw new Error(`Asset ${undeletableAsset.id} cannot be deleted`);

    this.library.moveToTrash(assets.map((asset) => asset.id).filter((assetId) => !this.retainedAssetIds.has(assetId)));
    return 'confirmed';
  }

  async setFavorite(assetId: string, isFavorite: boolean): Promise<PromptResult> {
    await this.calls.setFavorite.interceptCall(assetId, isFavorite);
    const { id } = this.library.getAccessibleAsset(assetId);
    const result = this.library.platform === 'android' ? await this.favoritePrompt.requestAnswer(id) : 'confirmed';
    if (result === 'confirmed') this.library.updateAsset(id, { isFavorite });
    return result;
  }

  subscribeToChanges(listener: (change: LibraryChange) => void): Unsubscribe {
    return this.library.changes.addListener(listener);
  }
}
