import { Asset } from 'expo-media-library';
import { Platform } from 'react-native';
import { MediaLibraryExtensions } from '@/modules/media-library-extensions';
import type { MediaContentService } from '@/types/services.types';
import { discardEntry } from './fileRemoval';
import { createVideoCopy, getLivePhotoClipFile } from './temporaryClips';

/** The size up to which iOS normally keeps a thumbnail of an asset whose original is only in iCloud. */
const CLOUD_THUMBNAIL_PIXEL_SIZE = 256;

export const mediaContentService: MediaContentService = {
  getImageSource(assetId) {
    return { uri: assetId };
  },

  async loadLocalThumbnail(assetId, maxPixelSize) {
    if (Platform.OS === 'android') return null;
    const thumbnail = await MediaLibraryExtensions.loadLocalThumbnail(assetId, Math.ceil(maxPixelSize));
    if (thumbnail || maxPixelSize <= CLOUD_THUMBNAIL_PIXEL_SIZE) return thumbnail;
    // PhotoKit returns nothing, rather than a smaller image, when the requested size is not on the device.
    return MediaLibraryExtensions.loadLocalThumbnail(assetId, CLOUD_THUMBNAIL_PIXEL_SIZE);
  },

  async isLocallyAvailable(assetId) {
    return Platform.OS === 'android' || !(await new Asset(assetId).getIsInCloud());
  },

  async loadVideoClip(assetId, version) {
    // Android has one version of each video.
    if (version === 'current' || Platform.OS === 'android') return { uri: assetId, release: () => {} };
    // The URI from `Asset.getUri` lacks the sandbox permission that a player needs to open a library file.
    const file = await createVideoCopy(assetId);
    return { uri: file.uri, release: () => discardEntry(file) };
  },

  async loadLivePhotoClip(assetId) {
    if (Platform.OS === 'android') return null;
    const uri = await new Asset(assetId).getLivePhotoVideoUri();
    return uri ? { uri, release: () => discardEntry(getLivePhotoClipFile(uri)) } : null;
  },

  async readPixelBuffers(assetIds, { colorSize, grayscaleSize }) {
    const buffersById = await MediaLibraryExtensions.readPixelBuffers(assetIds, colorSize, grayscaleSize);
    return assetIds.map((assetId) => buffersById[assetId] ?? null);
  },
};
