import type { TrashedAsset } from '@/types/media.types';
import type { PromptResult, TrashService } from '@/types/services.types';
import { CallController } from './CallController';
import type { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePrompt } from './FakePrompt';

export class FakeTrashService implements TrashService {
  readonly calls = {
    listTrashedAssets: new CallController(),
    restoreAssets: new CallController<[assetIds: string[]]>(),
    deleteTrashedAssets: new CallController<[assetIds: string[]]>(),
  };
  readonly restorePrompt = new FakePrompt<string[], PromptResult>('confirmed');
  readonly deletePrompt = new FakePrompt<string[], PromptResult>('confirmed');

  constructor(private readonly library: FakePhotoLibrary) {}

  async listTrashedAssets(): Promise<TrashedAsset[]> {
    await this.calls.listTrashedAssets.interceptCall();
    return [...this.library.trash.values()].map(({ asset, expiresAt }) => {
      const { id, fingerprint, mediaType, durationSec, byteCount } = asset;
      return { id, fingerprint, mediaType, durationSec, byteCount, expiresAt };
    });
  }

  async restoreAssets(assetIds: string[]): Promise<PromptResult> {
    await this.calls.restoreAssets.interceptCall(assetIds);
    const result = await this.restorePrompt.requestAnswer(assetIds);
    if (result === 'confirmed') this.library.restoreFromTrash(assetIds);
    return result;
  }

  async deleteTrashedAssets(assetIds: string[]): Promise<PromptResult> {
    await this.calls.deleteTrashedAssets.interceptCall(assetIds);
    const trashedAssetIds = assetIds.filter((assetId) => this.library.trash.has(assetId));
    if (trashedAssetIds.length === 0) return 'confirmed';
    const result = await this.deletePrompt.requestAnswer(trashedAssetIds);
    if (result === 'confirmed') this.library.removeAssets(trashedAssetIds);
    return result;
  }
}
