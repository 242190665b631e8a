/**
 * On iOS, expo-media-library writes Live Photo clips and slow-motion exports to the app's temporary directory and
 * never removes them. It also returns URIs of the user's originals, so no URI that it returns is deleted directly:
 * every path here is built from the temporary directory and a base name.
 */
import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { MediaLibraryExtensions } from '@/modules/media-library-extensions';
import { createUniqueId } from '@/utils/ids';
import { assertLibraryAccess } from './accessService';
import { discardEntry } from './fileRemoval';

const SLOW_MOTION_DIRECTORY_NAME = 'MediaLibraryUriExtractorDirectory';
const VIDEO_COPY_DIRECTORY_NAME = 'video-copies';
const CLIP_DIRECTORY_NAMES = [SLOW_MOTION_DIRECTORY_NAME, VIDEO_COPY_DIRECTORY_NAME];
/** A UUID with a video extension. */
const LIVE_PHOTO_CLIP_NAME = /^[0-9a-f-]{36}\.(?:mov|mp4)$/i;

function getTemporaryDirectory(): Directory {
  return new Directory(MediaLibraryExtensions.getTemporaryDirectoryUri());
}

/** `clipUri` is a result of `Asset.getLivePhotoVideoUri`. */
export function getLivePhotoClipFile(clipUri: string): File {
  return new File(getTemporaryDirectory(), Paths.basename(clipUri));
}

/** `assetUri` is a result of `Asset.getUri`. The returned file exists only if that call made an export. */
export function getSlowMotionExportFile(assetUri: string): File {
  return new File(getTemporaryDirectory(), SLOW_MOTION_DIRECTORY_NAME, Paths.basename(assetUri));
}

/** Copies the video file of an asset to the temporary directory; may download. A failure leaves no file. */
export async function createVideoCopy(assetId: string): Promise<File> {
  // `copyAsync` never settles without access.
  await assertLibraryAccess();
  const directory = new Directory(getTemporaryDirectory(), VIDEO_COPY_DIRECTORY_NAME);
  directory.create({ idempotent: true });
  const file = new File(directory, `${createUniqueId()}.mov`);
  try {
    await copyAsync({ from: assetId, to: file.uri });
    return file;
  } catch (error) {
    discardEntry(file);
    throw error;
  }
}

/** Removes the clips that a killed process left. Call it before any clip is loaded. */
export async function removeOrphanedClips(): Promise<void> {
  for (const entry of getTemporaryDirectory().list()) {
    if (CLIP_DIRECTORY_NAMES.includes(entry.name) || LIVE_PHOTO_CLIP_NAME.test(entry.name)) discardEntry(entry);
  }
}
