import { SHARE_FILE_MAX_AGE_MS } from '@/constants/limits';
import type { AssetMetadata, MediaType } from '@/types/media.types';
import type { ShareFile, ShareService } from '@/types/services.types';
import { CallController } from './CallController';
import type { FakeCloudStorage } from './FakeCloudStorage';
import type { FakePhotoLibrary } from './FakePhotoLibrary';
import { FakePrompt } from './FakePrompt';

export interface FakeTemporaryFile {
  uri: string;
  assetId: string;
  mediaType: MediaType;
  createdAt: number;
}

export class FakeShareService implements ShareService {
  readonly calls = {
    createShareFile: new CallController<[assetId: string]>(),
    presentShareSheet: new CallController<[assetId: string]>(),
    removeExpiredFiles: new CallController(),
  };
  /** Its `requests` are the files that reached the share sheet. */
  readonly shareSheet = new FakePrompt<FakeTemporaryFile, void>(undefined);
  /** The copies that are on disk. */
  readonly temporaryFiles = new Set<FakeTemporaryFile>();

  private fileCount = 0;

  constructor(
    private readonly library: FakePhotoLibrary,
    private readonly cloud: FakeCloudStorage,
  ) {}

  async createShareFile({ id, mediaType }: Pick<AssetMetadata, 'id' | 'mediaType'>): Promise<ShareFile> {
    await this.calls.createShareFile.interceptCall(id);
    this.pruneFiles();
    const asset = this.library.getAccessibleAsset(id);
    await this.cloud.downloadOriginal(asset);
    if (!asset.isReadable) throw new Error(`Asset ${id} is unreadable`);

    this.fileCount += 1;
    const uri = `file:///cache/share/${this.fileCount}/${asset.fileName}`;
    const file = { uri, assetId: id, mediaType, createdAt: Date.now() };
    this.temporaryFiles.add(file);
    return {
      presentShareSheet: () => this.presentShareSheet(file),
      discard: () => {
        this.temporaryFiles.delete(file);
      },
    };
  }

  async removeExpiredFiles(): Promise<void> {
    await this.calls.removeExpiredFiles.interceptCall();
    this.pruneFiles();
  }

  private pruneFiles(): void {
    for (const file of this.temporaryFiles) {
      if (Date.now() - file.createdAt > SHARE_FILE_MAX_AGE_MS) this.temporaryFiles.delete(file);
    }
  }

  private async presentShareSheet(file: FakeTemporaryFile): Promise<void> {
    try {
      await this.calls.presentShareSheet.interceptCall(file.assetId);
      await this.shareSheet.requestAnswer(file);
    } catch (error) {
      this.temporaryFiles.delete(file);
      throw error;
    }
    // On Android the receiver may still be reading the file, so it stays until it expires.
    if (this.library.platform === 'ios') this.temporaryFiles.delete(file);
  }
}
