import type { CacheName, CacheService } from '@/types/services.types';
import { CallController } from './CallController';

export class FakeCacheService implements CacheService {
  readonly calls = {
    listFiles: new CallController<[cacheName: CacheName]>(),
    readFile: new CallController<[cacheName: CacheName, fileName: string]>(),
    writeFile: new CallController<[cacheName: CacheName, fileName: string]>(),
    deleteFile: new CallController<[cacheName: CacheName, fileName: string]>(),
    deleteAllFiles: new CallController(),
  };
  /** File contents by path, which is `cacheName/fileName`. */
  files = new Map<string, Uint8Array>();
  /** While true, every write rejects. */
  isFull = false;

  async listFiles(cacheName: CacheName): Promise<string[]> {
    await this.calls.listFiles.interceptCall(cacheName);
    const prefix = `${cacheName}/`;
    return [...this.files.keys()].filter((path) => path.startsWith(prefix)).map((path) => path.slice(prefix.length));
  }

  async readFile(cacheName: CacheName, fileName: string): Promise<Uint8Array> {
    await this.calls.readFile.interceptCall(cacheName, fileName);
    const bytes = this.files.get(`${cacheName}/${fileName}`);
    if (!bytes) throw new Error(`File ${cacheName}/${fileName} does not exist`);
    return bytes.slice();
  }

  async writeFile(cacheName: CacheName, fileName: string, bytes: Uint8Array): Promise<void> {
    await this.calls.writeFile.interceptCall(cacheName, fileName);
    if (this.isFull) throw new Error('No space left on device');
    this.files.set(`${cacheName}/${fileName}`, bytes.slice());
  }

  async deleteFile(cacheName: CacheName, fileName: string): Promise<void> {
    await this.calls.deleteFile.interceptCall(cacheName, fileName);
    this.files.delete(`${cacheName}/${fileName}`);
  }

  async deleteAllFiles(): Promise<void> {
    await this.calls.deleteAllFiles.interceptCall();
    this.files.clear();
  }
}
