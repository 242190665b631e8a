import { Directory, File, Paths } from 'expo-file-system';
import type { CacheName, CacheService } from '@/types/services.types';
import { deleteEntryIfExists } from './fileRemoval';

function getRootDirectory(): Directory {
  return new Directory(Paths.cache, 'derived-data');
}

function getCacheDirectory(cacheName: CacheName): Directory {
  return new Directory(getRootDirectory(), cacheName);
}

export const cacheService: CacheService = {
  async listFiles(cacheName) {
    const directory = getCacheDirectory(cacheName);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  async readFile(cacheName, fileName) {
    return new File(getCacheDirectory(cacheName), fileName).bytes();
  },

  async writeFile(cacheName, fileName, bytes) {
    const directory = getCacheDirectory(cacheName);
    directory.create({ intermediates: true, idempotent: true });
    await new File(directory, fileName).write(bytes);
  },

  async deleteFile(cacheName, fileName) {
    deleteEntryIfExists(new File(getCacheDirectory(cacheName), fileName));
  },

  async deleteAllFiles() {
    deleteEntryIfExists(getRootDirectory());
  },
};
