import { CallController } from './CallController';
import type { FakeAsset } from './createFakeAsset';
import type { FakeNetworkService } from './FakeNetworkService';

/** The originals of assets with `isInCloud`. Loading a clip or creating a share file downloads one. */
export class FakeCloudStorage {
  /** Delays, holds or fails downloads, and records each attempt. */
  readonly downloads = new CallController<[assetId: string]>();
  readonly downloadedAssetIds = new Set<string>();

  constructor(private readonly network: FakeNetworkService) {}

  get isReachable(): boolean {
    return this.network.isConnected;
  }

  hasLocalOriginal(asset: FakeAsset): boolean {
    return !asset.isInCloud || this.downloadedAssetIds.has(asset.id);
  }

  /** Does nothing if the original is on the device. */
  async downloadOriginal(asset: FakeAsset): Promise<void> {
    if (this.hasLocalOriginal(asset)) return;
    await this.downloads.interceptCall(asset.id);
    if (!this.isReachable) throw new Error(`Asset ${asset.id} cannot be downloaded while offline`);
    this.downloadedAssetIds.add(asset.id);
  }
}
