import { clear, del, entries, set, type UseStore } from 'idb-keyval';
import { FakeCacheService } from '@/test/fakes/FakeCacheService';
import type { CacheName } from '@/types/services.types';

/** Copies every write and deletion to IndexedDB before it resolves. */
export class FakePersistentCacheService extends FakeCacheService {
  constructor(private readonly store: UseStore) {
    super();
  }

  async restoreFiles(): Promise<void> {
    this.files = new Map(await entries<string, Uint8Array>(this.store));
  }

  override async writeFile(cacheName: CacheName, fileName: string, bytes: Uint8Array): Promise<void> {
    await super.writeFile(cacheName, fileName, bytes);
    await set(`${cacheName}/${fileName}`, bytes, this.store);
  }

  override async deleteFile(cacheName: CacheName, fileName: string): Promise<void> {
    await super.deleteFile(cacheName, fileName);
    await del(`${cacheName}/${fileName}`, this.store);
  }

  override async deleteAllFiles(): Promise<void> {
    await super.deleteAllFiles();
    await clear(this.store);
  }
}
