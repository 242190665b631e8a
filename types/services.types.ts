import type { ImageRef, ImageSource } from 'expo-image';
import type {
  AssetMetadata,
  LibraryAccess,
  LibraryChange,
  PixelBuffers,
  PixelBufferSizes,
  TrashedAsset,
} from './media.types';

export type DevicePlatform = 'ios' | 'android';
export type Unsubscribe = () => void;

/** The user's answer to a system prompt. A failure is a rejection, never `cancelled`. */
export type PromptResult = 'confirmed' | 'cancelled';

export interface AccessService {
  getAccess(): Promise<LibraryAccess>;
  /** Shows the system permission prompt. */
  requestAccess(): Promise<LibraryAccess>;
  /** Shows the limited-selection picker. iOS resolves when it opens; Android resolves when it closes. */
  presentSelectionPicker(): Promise<void>;
}

/** Metadata and changes of the system library. No method downloads cloud media. */
export interface MediaLibraryService {
  /** Lists the accessible photos and videos, roughly newest first: the first `limit`, or all of them. */
  listAssets(limit?: number): Promise<AssetMetadata[]>;
  /** Reads the current metadata of a few assets, with one call or more for each. Missing assets are omitted. */
  getAssets(assetIds: string[]): Promise<AssetMetadata[]>;
  /** Returns the ids that are accessible and not in the system trash. */
  getExistingAssetIds(assetIds: string[]): Promise<string[]>;
  /** Returns the size in bytes for each id, in order, or null where it is unknown. */
  getAssetSizes(assetIds: string[]): Promise<(number | null)[]>;
  /** Moves assets to the system trash behind one system prompt. `confirmed` does not prove their removal. */
  trashAssets(assetIds: string[]): Promise<PromptResult>;
  /** `cancelled` means that the user refused Android's write prompt. Rejects if the flag was not written. */
  setFavorite(assetId: string, isFavorite: boolean): Promise<PromptResult>;
  /** Call only while access is granted. */
  subscribeToChanges(listener: (change: LibraryChange) => void): Unsubscribe;
}

/** A playable clip. `release` removes its temporary file, if it has one. */
export interface VideoClip {
  uri: string;
  release(): void;
}

export type ThumbnailSource = ImageRef | ImageSource;

/** The pixels and clips of library assets. */
export interface MediaContentService {
  /** The expo-image source of a photo or of a video's poster. Displaying it may download a cloud photo. */
  getImageSource(assetId: string): ImageSource;
  /** The best thumbnail on the device, without network use. Null where there is none, and always on Android. */
  loadLocalThumbnail(assetId: string, maxPixelSize: number): Promise<ThumbnailSource | null>;
  /** Whether the original is on the device. One call for each asset, so use it for visible items only. */
  isLocallyAvailable(assetId: string): Promise<boolean>;
  /**
   * `current` is the edited video, played by asset id. A player rejects it for an iOS slow-motion video;
   * `original` is the fallback, and may download.
   */
  loadVideoClip(assetId: string, version: 'current' | 'original'): Promise<VideoClip>;
  /** Exports the motion of a Live Photo to a temporary file; may download. Null if the asset has no motion. */
  loadLivePhotoClip(assetId: string): Promise<VideoClip | null>;
  /** Reads local thumbnails for each id, in order, without network use; null where none can be decoded. */
  readPixelBuffers(assetIds: string[], sizes: PixelBufferSizes): Promise<(PixelBuffers | null)[]>;
}

/** Android's system trash. */
export interface TrashService {
  /** Lists every trashed photo and video, whichever app trashed it. */
  listTrashedAssets(): Promise<TrashedAsset[]>;
  restoreAssets(assetIds: string[]): Promise<PromptResult>;
  /** Permanently deletes those of `assetIds` that are still trashed just before the system prompt. */
  deleteTrashedAssets(assetIds: string[]): Promise<PromptResult>;
}

/** A temporary copy of an asset. Call exactly one of its methods; either one leads to the copy's removal. */
export interface ShareFile {
  /** Resolves when the share sheet closes, whether the user shared or cancelled. */
  presentShareSheet(): Promise<void>;
  discard(): void;
}

export interface ShareService {
  /** Copies the edited version of an asset (the still of a Live Photo); may download. A failure leaves no file. */
  createShareFile(asset: Pick<AssetMetadata, 'id' | 'mediaType'>): Promise<ShareFile>;
  /** Removes copies older than `SHARE_FILE_MAX_AGE_MS`. */
  removeExpiredFiles(): Promise<void>;
}

export interface KeyValueService {
  /** Returns null for a key that was never written. */
  getValue(key: string): Promise<string | null>;
  /** Atomic for each key, but not across keys. */
  setValues(entries: [key: string, value: string][]): Promise<void>;
}

export type CacheName = 'sizes' | 'image-features';

/** Files of derived data. The system or the app may remove any of them at any time. */
export interface CacheService {
  listFiles(cacheName: CacheName): Promise<string[]>;
  readFile(cacheName: CacheName, fileName: string): Promise<Uint8Array>;
  writeFile(cacheName: CacheName, fileName: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(cacheName: CacheName, fileName: string): Promise<void>;
  deleteAllFiles(): Promise<void>;
}

export interface NetworkService {
  /** Reads the system's connection state; sends no request. */
  isOnline(): Promise<boolean>;
  subscribeToChanges(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface LocaleSettings {
  /** BCP 47 tags in the user's order of preference. */
  languageTags: string[];
  uses24HourClock: boolean;
}

export interface DiskSpace {
  totalByteCount: number;
  freeByteCount: number;
}

export type HapticEffect = 'light' | 'selection' | 'success';

export interface SystemService {
  platform: DevicePlatform;
  appVersion: string;
  getLocaleSettings(): LocaleSettings;
  getDiskSpace(): Promise<DiskSpace>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  playHaptic(effect: HapticEffect): Promise<void>;
  /** Reports each move between foreground and background. A system prompt on iOS is neither. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

/** Everything that the app needs from the device. An entry point passes one to `App`. */
export interface Services {
  access: AccessService;
  mediaLibrary: MediaLibraryService;
  mediaContent: MediaContentService;
  /** Null on iOS, where apps cannot read Recently Deleted. */
  trash: TrashService | null;
  share: ShareService;
  keyValue: KeyValueService;
  cache: CacheService;
  network: NetworkService;
  system: SystemService;
}
