import type { ImageSource } from 'expo-image';
import type { PixelBuffers, PixelBufferSizes } from '@/types/media.types';
import type { MediaContentService, ThumbnailSource, VideoClip } from '@/types/services.types';
import { CallController } from './CallController';
import type { FakeAsset } from './createFakeAsset';
import type { FakeCloudStorage } from './FakeCloudStorage';
import type { FakePhotoLibrary } from './FakePhotoLibrary';
import { SeededRandom } from './SeededRandom';

/** Noise seeded by the asset id: sharp, and unlike the pixels of any other asset. */
function createNoiseBuffers(asset: FakeAsset, { colorSize, grayscaleSize }: PixelBufferSizes): PixelBuffers {
  const random = new SeededRandom(asset.id);
  const createNoise = (length: number) => new Uint8Array(length).map(() => random.getInteger(0, 255));
  return { color: createNoise(colorSize ** 2 * 4), grayscale: createNoise(grayscaleSize ** 2) };
}

export class FakeMediaContentService implements MediaContentService {
  readonly calls = {
    loadLocalThumbnail: new CallController<[assetId: string, maxPixelSize: number]>(),
    isLocallyAvailable: new CallController<[assetId: string]>(),
    loadVideoClip: new CallController<[assetId: string, version: 'current' | 'original']>(),
    loadLivePhotoClip: new CallController<[assetId: string]>(),
    readPixelBuffers: new CallController<[assetIds: string[], sizes: PixelBufferSizes]>(),
  };
  /** The ids passed to `getImageSource`. On a device, displaying such a source downloads a cloud photo. */
  readonly imageSourceAssetIds = new Set<string>();
  /** The Live Photo clips and `original` video clips that have not been released. */
  readonly temporaryClipUris = new Set<string>();
  /** Supplies the result of `readPixelBuffers` for an asset that has a readable thumbnail. */
  createPixelBuffers: (asset: FakeAsset, sizes: PixelBufferSizes) => PixelBuffers | null = createNoiseBuffers;

  private clipCount = 0;

  constructor(
    protected readonly library: FakePhotoLibrary,
    protected readonly cloud: FakeCloudStorage,
  ) {}

  /** Tells a mocked player whether to report an error for a clip's `uri`. */
  canPlayClip(uri: string): boolean {
    if (this.temporaryClipUris.has(uri)) return true;
    const asset = this.library.findAccessibleAsset(uri);
    if (!asset?.isReadable) return false;
    return !(asset.isSlowMotion && this.library.platform === 'ios');
  }

  getImageSource(assetId: string): ImageSource {
    this.imageSourceAssetIds.add(assetId);
    return { uri: assetId };
  }

  async loadLocalThumbnail(assetId: string, maxPixelSize: number): Promise<ThumbnailSource | null> {
    await this.calls.loadLocalThumbnail.interceptCall(assetId, maxPixelSize);
    if (this.library.platform === 'android' || !this.findAssetWithThumbnail(assetId)) return null;
    return { uri: `thumbnail:${assetId}` };
  }

  async isLocallyAvailable(assetId: string): Promise<boolean> {
    await this.calls.isLocallyAvailable.interceptCall(assetId);
    return this.cloud.hasLocalOriginal(this.library.getAccessibleAsset(assetId));
  }

  async loadVideoClip(assetId: string, version: 'current' | 'original'): Promise<VideoClip> {
    await this.calls.loadVideoClip.interceptCall(assetId, version);
    if (version === 'current') return { uri: assetId, release: () => {} };
    return this.exportClip(this.library.getAccessibleAsset(assetId));
  }

  async loadLivePhotoClip(assetId: string): Promise<VideoClip | null> {
    await this.calls.loadLivePhotoClip.interceptCall(assetId);
    const asset = this.library.getAccessibleAsset(assetId);
    return asset.isLivePhoto ? this.exportClip(asset) : null;
  }

  async readPixelBuffers(assetIds: string[], sizes: PixelBufferSizes): Promise<(PixelBuffers | null)[]> {
    await this.calls.readPixelBuffers.interceptCall(assetIds, sizes);
    return assetIds.map((assetId) => {
      const asset = this.findAssetWithThumbnail(assetId);
      return asset ? this.createPixelBuffers(asset, sizes) : null;
    });
  }

  private findAssetWithThumbnail(assetId: string): FakeAsset | undefined {
    const asset = this.library.findAccessibleAsset(assetId);
    return asset?.isReadable && asset.hasLocalThumbnail ? asset : undefined;
  }

  private async exportClip(asset: FakeAsset): Promise<VideoClip> {
    await this.cloud.downloadOriginal(asset);
    if (!asset.isReadable) throw new Error(`Asset ${asset.id} is unreadable`);
    this.clipCount += 1;
    const uri = `file:///tmp/clip-${this.clipCount}.mov`;
    this.temporaryClipUris.add(uri);
    return {
      uri,
      release: () => {
        this.temporaryClipUris.delete(uri);
      },
    };
  }
}
