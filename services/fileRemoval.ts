import type { Directory, File } from 'expo-file-system';
import { logError } from '@/utils/logger';

export function deleteEntryIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Deletes a temporary file or directory. A failure is only logged, because a later cleanup retries it. */
export function discardEntry(entry: File | Directory): void {
  try {
    deleteEntryIfExists(entry);
  } catch (error) {
    logError(`Failed to delete ${entry.uri}`, error);
  }
}
