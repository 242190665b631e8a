import { File, Paths, type Directory } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Asset, AssetUriVersion } from 'expo-media-library';
import { Platform } from 'react-native';
import { assertLibraryAccess } from './accessService';
import { discardEntry } from './fileRemoval';
import { getSlowMotionExportFile } from './temporaryClips';

const FILE_EXTENSION = /\.[^.]*$/;
const RESERVED_FILE_NAMES = ['', '.', '..'];

/** Returns the URI of a direct child of `directory`, whatever characters `fileName` contains. */
function createChildUri(directory: Directory, fileName: string): string {
  const pathSegment = RESERVED_FILE_NAMES.includes(fileName) ? `_${fileName}` : fileName.replaceAll('/', '_');
  // `Paths.join` leaves characters such as "[" and "|" unescaped, which the native URI parsers do not accept.
  return directory.uri + encodeURIComponent(pathSegment);
}

async function copyAndroidAsset(asset: Asset, directory: Directory): Promise<string> {
  const copyUri = createChildUri(directory, await asset.getFilename());
  // `copyAsync` would block the thread that all Expo modules share, and it leaves both files open.
  await new File(asset.id).copy(new File(copyUri));
  return copyUri;
}

async function copyIosAsset(asset: Asset, directory: Directory): Promise<string> {
  const baseName = (await asset.getFilename()).replace(FILE_EXTENSION, '');
  // An edit can change the format, for example from HEIC to JPEG, while the asset keeps its file name.
  const currentUri = await asset.getUri({ version: AssetUriVersion.CURRENT });
  const copyUri = createChildUri(directory, baseName + Paths.extname(currentUri));

  try {
    // The library stores no file with the slow-motion effect applied; only the export has it.
    const exportFile = getSlowMotionExportFile(currentUri);
    if (exportFile.exists) await exportFile.move(new File(copyUri));
    else await copyAsync({ from: asset.id, to: copyUri });
    return copyUri;
  } catch (error) {
    discardEntry(getSlowMotionExportFile(currentUri));
    throw error;
  }
}

/** Copies the edited version of an asset into `directory`, under its own file name, and returns the copy's URI. */
export async function copyAssetToDirectory(assetId: string, directory: Directory): Promise<string> {
  // On iOS, `copyAsync` never settles without access.
  await assertLibraryAccess();
  const asset = new Asset(assetId);
  return Platform.OS === 'ios' ? copyIosAsset(asset, directory) : copyAndroidAsset(asset, directory);
}
