import { posix as path } from 'node:path';
import type { SharingOptions } from 'expo-sharing';
import { convertUriToPath, readFile } from './expoFileSystem';
import { fakeDevice } from './fakeDevice';

/** Resolves whether the user shares or cancels, as on both platforms. */
export const shareAsync = jest.fn(async (uri: string, options: SharingOptions) => {
  if (!uri.startsWith('file://')) throw new Error(`Only local file URLs are supported: ${uri}`);
  const filePath = convertUriToPath(uri);
  fakeDevice.sharedFiles.push({ path: filePath, name: path.basename(filePath), content: readFile(filePath), options });
});
