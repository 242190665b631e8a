import type { ImageSource } from 'expo-image';
import { getImageVariant } from '@/dev/library/imageVariants';
import { renderImageUri, renderPixelBuffers } from '@/dev/library/renderAsset';
import { CLIPS, getSampleUri } from '@/dev/library/sampleMedia';
import type { FakeAsset } from '@/test/fakes/createFakeAsset';
import { FakeMediaContentService } from '@/test/fakes/FakeMediaContentService';
import type { ThumbnailSource, VideoClip } from '@/types/services.types';

const FULL_IMAGE_PIXEL_SIZE = 960;
const CLOUD_THUMBNAIL_PIXEL_SIZE = 160;
/** An image or video element reports an error for it. */
const UNDECODABLE_URI = 'data:application/octet-stream,0';

/** Serves real pictures and clips from `sample-media/`. */
export class FakeBrowserMediaContentService extends FakeMediaContentService {
  override createPixelBuffers = renderPixelBuffers;

  private areDownloadsStalled = false;
  private readonly imageUris = new Map<string, string>();

  stallDownloads(): void {
    this.areDownloadsStalled = true;
    this.cloud.downloads.hold();
  }

  override getImageSource(assetId: string): ImageSource {
    this.imageSourceAssetIds.add(assetId);
    const asset = this.library.assets.get(assetId) ?? this.library.trash.get(assetId)?.asset;
    if (!asset?.isReadable) return { uri: UNDECODABLE_URI };
    // A source without a `uri` fires neither onLoad nor onError, like a failed cloud download on iOS.
    return this.canLoadOriginal(asset) ? { uri: this.getImageUri(asset, FULL_IMAGE_PIXEL_SIZE) } : {};
  }

  override async loadLocalThumbnail(assetId: string, maxPixelSize: number): Promise<ThumbnailSource | null> {
    if (!(await super.loadLocalThumbnail(assetId, maxPixelSize))) return null;
    const asset = this.library.getAccessibleAsset(assetId);
    const localPixelSize = this.cloud.hasLocalOriginal(asset) ? FULL_IMAGE_PIXEL_SIZE : CLOUD_THUMBNAIL_PIXEL_SIZE;
    return { uri: this.getImageUri(asset, Math.min(maxPixelSize, localPixelSize)) };
  }

  override async loadVideoClip(assetId: string, version: 'current' | 'original'): Promise<VideoClip> {
    const clip = await super.loadVideoClip(assetId, version);
    return { ...clip, uri: this.canPlayClip(clip.uri) ? this.getClipUri(assetId) : UNDECODABLE_URI };
  }

  override async loadLivePhotoClip(assetId: string): Promise<VideoClip | null> {
    const clip = await super.loadLivePhotoClip(assetId);
    return clip && { ...clip, uri: this.getClipUri(assetId) };
  }

  private canLoadOriginal(asset: FakeAsset): boolean {
    return this.cloud.hasLocalOriginal(asset) || (this.cloud.isReachable && !this.areDownloadsStalled);
  }

  private getImageUri(asset: FakeAsset, maxPixelSize: number): string {
    const cacheKey = `${maxPixelSize}/${asset.id}`;
    const uri = this.imageUris.get(cacheKey) ?? renderImageUri(asset, maxPixelSize);
    this.imageUris.set(cacheKey, uri);
    return uri;
  }

  private getClipUri(assetId: string): string {
    const asset = this.library.getAccessibleAsset(assetId);
    if (!this.canLoadOriginal(asset)) {
      // A MediaSource that receives no data keeps a video element loading.
      return this.cloud.isReachable ? URL.createObjectURL(new MediaSource()) : UNDECODABLE_URI;
    }
    const { fileName } = getImageVariant(asset);
    const clip = CLIPS.find((candidate) => candidate.posterFileName === fileName);
    return clip ? getSampleUri(clip.fileName) : UNDECODABLE_URI;
  }
}
