import { GROUPING_BATCH_SIZE, LOOKUP_BATCH_SIZE } from '@/constants/scan';
import { getSharpness, isBlurry, PhotoGrouper } from '@/lib/similarity';
import type { MediaItem } from '@/types/media.types';
import { forEachBatch } from './forEachBatch';
import { compareNewestFirst } from './listPhotos';
import type { ScannedPhoto, ScanResults } from './scan.types';

/** Photos that have all been compared with each other. */
interface Segment {
  grouper: PhotoGrouper<MediaItem>;
  photosById: Map<string, ScannedPhoto>;
  blurryPhotos: ScannedPhoto[];
}

function createSegment(): Segment {
  return { grouper: new PhotoGrouper(), photosById: new Map(), blurryPhotos: [] };
}

function addToSegment(segment: Segment, photos: ScannedPhoto[]): void {
  segment.grouper.addPhotos(photos);
  for (const photo of photos) {
    segment.photosById.set(photo.item.id, photo);
    if (isBlurry(photo.features)) segment.blurryPhotos.push(photo);
  }
}

/** Compares feature bytes, because a favorite toggle can change the modification time but not the picture. */
function containsPhoto(segment: Segment, { item, features }: ScannedPhoto): boolean {
  const known = segment.photosById.get(item.id);
  if (!known || known.item.fingerprint !== item.fingerprint || known.item.creationTime !== item.creationTime) {
    return false;
  }
  return known.features === features || known.features.every((value, index) => value === features[index]);
}

async function containsAllPhotos(segment: Segment, photos: ScannedPhoto[]): Promise<boolean> {
  let containsAll = true;
  await forEachBatch(photos, LOOKUP_BATCH_SIZE, (batch) => {
    containsAll &&= batch.every((photo) => containsPhoto(segment, photo));
  });
  return containsAll;
}

async function buildSegment(photos: ScannedPhoto[]): Promise<Segment> {
  const segment = createSegment();
  await forEachBatch(photos, GROUPING_BATCH_SIZE, (batch) => addToSegment(segment, batch));
  return segment;
}

/** Takes constant time: the reader sorts only when a screen calls it. */
function createReader(segments: Segment[]): ScanResults {
  return {
    getGroups: () =>
      segments
        .flatMap((segment) => segment.grouper.getGroups())
        .sort((left, right) => compareNewestFirst(left.members[0].item, right.members[0].item)),
    getBlurryPhotos: () =>
      segments
        .flatMap((segment) => segment.blurryPhotos)
        .sort((left, right) => getSharpness(left.features) - getSharpness(right.features)),
  };
}

/**
 * Accumulates results over several runs of the scan. A `PhotoGrouper` takes photos only newest first, so each run
 * groups its photos in a segment of its own, and `finishRun` merges that with the earlier runs.
 */
export class ResultCollector {
  private finishedSegment: Segment | null = null;
  private activeSegment: Segment | null = null;
  /** Null if the results have changed since the last `getReader`. */
  private reader: ScanResults | null = null;

  /** Add newest first within a run. A photo from an earlier run keeps its old results until `finishRun`. */
  addPhotos(photos: ScannedPhoto[]): void {
    const newPhotos = photos.filter(({ item }) => !this.finishedSegment?.photosById.has(item.id));
    if (newPhotos.length === 0) return;
    this.activeSegment ??= createSegment();
    addToSegment(this.activeSegment, newPhotos);
    this.reader = null;
  }

  /**
   * Regroups `allPhotos` (newest first) in batches, unless they were already grouped together.
   * The previous results stay readable until the new ones replace them.
   */
  async finishRun(allPhotos: ScannedPhoto[]): Promise<void> {
    const segment = this.finishedSegment ?? this.activeSegment;
    const isCurrent = segment ? await containsAllPhotos(segment, allPhotos) : allPhotos.length === 0;
    this.finishedSegment = isCurrent ? segment : await buildSegment(allPhotos);
    if (!isCurrent || this.activeSegment) this.reader = null;
    this.activeSegment = null;
  }

  /** The reader keeps its identity until the results change, so an update that finds nothing costs no render. */
  getReader(): ScanResults {
    this.reader ??= createReader([this.finishedSegment, this.activeSegment].filter((segment) => segment !== null));
    return this.reader;
  }
}
