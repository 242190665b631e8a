/** Mocks `expo-file-system` and `expo-file-system/legacy`. */
import { posix as path } from 'node:path';
import { CACHE_PATH, downloadAsset, fakeDevice, hasAccess } from './fakeDevice';

const { Paths: ActualPaths } = jest.requireActual<typeof import('expo-file-system')>('expo-file-system');

/** Parses `uri` as native code does: "#" and "?" end the path, "%" starts an escape and ".." is resolved. */
export function convertUriToPath(uri: string): string {
  return path.resolve(decodeURIComponent(new URL(uri).pathname));
}

function convertPathToUri(entryPath: string): string {
  return `file://${entryPath.split('/').map(encodeURIComponent).join('/')}`;
}

export function writeFile(filePath: string, content: string | Uint8Array): string {
  if (!fakeDevice.directoryPaths.has(path.dirname(filePath))) throw new Error(`No parent directory: ${filePath}`);
  fakeDevice.files.set(filePath, content);
  return convertPathToUri(filePath);
}

export function readFile(filePath: string): string | Uint8Array {
  const content = fakeDevice.files.get(filePath);
  if (content === undefined) throw new Error(`No such file: ${filePath}`);
  return content;
}

/** The content of the copy names the version that was copied. */
function copyAsset(assetId: string, destinationPath: string): void {
  if (fakeDevice.files.has(destinationPath)) throw new Error(`File already exists: ${destinationPath}`);
  writeFile(destinationPath, 'partial');
  if (fakeDevice.isDiskFull) throw new Error('No space left on device');
  writeFile(destinationPath, downloadAsset(assetId).editedExtension ? 'edited' : 'original');
}

abstract class FakeEntry {
  uri: string;
  abstract readonly exists: boolean;

  constructor(...segments: (string | FakeEntry)[]) {
    this.uri = ActualPaths.join(...segments.map((segment) => (typeof segment === 'string' ? segment : segment.uri)));
  }

  get path(): string {
    return convertUriToPath(this.uri);
  }

  get name(): string {
    return ActualPaths.basename(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Path does not exist: ${this.path}`);
    for (const entries of [fakeDevice.files, fakeDevice.directoryPaths]) {
      for (const entryPath of entries.keys()) {
        if (entryPath === this.path || entryPath.startsWith(`${this.path}/`)) entries.delete(entryPath);
      }
    }
  }
}

class FakeFile extends FakeEntry {
  get exists(): boolean {
    return fakeDevice.files.has(this.path);
  }

  async bytes() {
    return readFile(this.path);
  }

  async write(content: Uint8Array) {
    if (fakeDevice.isDiskFull) throw new Error('No space left on device');
    writeFile(this.path, content);
  }

  /** The source is an Android asset, whose id is a content URI. */
  async copy(destination: FakeFile) {
    copyAsset(this.uri, destination.path);
  }

  async move(destination: FakeFile) {
    writeFile(destination.path, readFile(this.path));
    this.delete();
    this.uri = destination.uri;
  }
}

class FakeDirectory extends FakeEntry {
  constructor(...segments: (string | FakeEntry)[]) {
    super(...segments);
    if (!this.uri.endsWith('/')) this.uri += '/';
  }

  get exists(): boolean {
    return fakeDevice.directoryPaths.has(this.path);
  }

  create({ intermediates = false, idempotent = false } = {}): void {
    if (this.exists && !idempotent) throw new Error(`Directory already exists: ${this.path}`);
    const parent = new FakeDirectory(convertPathToUri(path.dirname(this.path)));
    if (!parent.exists && !intermediates) throw new Error(`No parent directory: ${this.path}`);
    if (!parent.exists) parent.create({ intermediates });
    fakeDevice.directoryPaths.add(this.path);
  }

  list(): FakeEntry[] {
    if (!this.exists) throw new Error(`Path does not exist: ${this.path}`);
    const listChildUris = (entryPaths: Iterable<string>) =>
      [...entryPaths].filter((entryPath) => path.dirname(entryPath) === this.path).map(convertPathToUri);
    return [
      ...listChildUris(fakeDevice.directoryPaths).map((uri) => new FakeDirectory(uri)),
      ...listChildUris(fakeDevice.files.keys()).map((uri) => new FakeFile(uri)),
    ];
  }
}

export { FakeDirectory as Directory, FakeFile as File };

export const Paths = {
  cache: new FakeDirectory(convertPathToUri(CACHE_PATH)),
  basename: ActualPaths.basename,
  extname: ActualPaths.extname,
};

/** The source is an iOS asset. Never settles without access. */
export async function copyAsync({ from, to }: { from: string; to: string }): Promise<void> {
  if (!hasAccess()) return new Promise(() => {});
  copyAsset(from, convertUriToPath(to));
}

export const getFreeDiskStorageAsync = jest.fn<Promise<number>, []>();
export const getTotalDiskCapacityAsync = jest.fn<Promise<number>, []>();
