// Runs lib/similarity on image files and prints the groups and the blurry photos as JSON. See docs/similarity.md.
import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import {
  type AnalyzedPhoto,
  extractImageFeatures,
  getSharpness,
  isBlurry,
  PhotoGrouper,
  PIXEL_BUFFER_SIZES,
  suggestBestShot,
} from '@/lib/similarity';
import { decodePixelBuffers } from './decode-pixel-buffers';

const USAGE = 'Usage: npm run -s find-similar-photos -- MANIFEST.json';

const ManifestSchema = v.pipe(
  v.array(v.object({ path: v.string(), creationTime: v.number() })),
  v.check((entries) => new Set(entries.map(({ path }) => path)).size === entries.length, 'Each path must be unique'),
);
type Manifest = v.InferOutput<typeof ManifestSchema>;

function getErrorMessage(error: unknown): string {
  if (v.isValiError(error)) return v.summarize(error.issues);
  return error instanceof Error ? error.message : String(error);
}

async function readManifest(manifestPath: string): Promise<Manifest> {
  try {
    return v.parse(ManifestSchema, JSON.parse(await readFile(manifestPath, 'utf8')), { abortEarly: true });
  } catch (error) {
    throw new Error(`Cannot read manifest ${manifestPath}: ${getErrorMessage(error)}`);
  }
}

/** Returns the photos newest first, with paths as ids. A file that cannot be decoded is reported and skipped. */
async function analyzePhotos(manifest: Manifest): Promise<AnalyzedPhoto[]> {
  const photos: AnalyzedPhoto[] = [];
  for (const { path, creationTime } of [...manifest].sort((left, right) => right.creationTime - left.creationTime)) {
    try {
      const { buffers, width, height } = await decodePixelBuffers(path, PIXEL_BUFFER_SIZES);
      const item = { id: path, creationTime, width, height, isFavorite: false, isScreenCapture: false };
      photos.push({ item, features: extractImageFeatures(buffers) });
    } catch (error) {
      console.error(`Skipped ${path}: ${getErrorMessage(error)}`);
    }
  }
  const skippedCount = manifest.length - photos.length;
  if (skippedCount > 0) console.error(`Skipped ${skippedCount} of ${manifest.length} files`);
  return photos;
}

async function runCommand(commandArguments: string[]): Promise<void> {
  if (commandArguments.length !== 1) throw new Error(USAGE);
  const photos = await analyzePhotos(await readManifest(commandArguments[0]));

  const grouper = new PhotoGrouper();
  grouper.addPhotos(photos);
  const groups = grouper.getGroups().map(({ members }) => ({
    paths: members.map(({ item }) => item.id),
    bestShotPath: suggestBestShot(members, () => null)?.bestShot.id,
  }));
  const blurryPaths = photos
    .filter(({ features }) => isBlurry(features))
    .sort((left, right) => getSharpness(left.features) - getSharpness(right.features))
    .map(({ item }) => item.id);
  console.log(JSON.stringify({ groups, blurryPaths }, null, 2));
}

runCommand(process.argv.slice(2)).catch((error: unknown) => {
  console.error(getErrorMessage(error));
  process.exitCode = 1;
});
