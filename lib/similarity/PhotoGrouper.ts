import { areCopies } from './copies';
import { CopyIndex } from './CopyIndex';
import { areRetakes, hasSceneDrifted, RETAKE_NEIGHBOR_COUNT } from './retakes';
import type { AnalyzedPhoto, SimilarGroup, SimilarityItem } from './similarity.types';

/** The mutable state behind one `SimilarGroup`. Photos are identified by their index in order of addition. */
interface Cluster<Item extends SimilarityItem> {
  firstIndex: number;
  photoIndexes: number[];
  kind: SimilarGroup['kind'];
  /** Null if the cluster has changed since the last `getGroups`. */
  snapshot: SimilarGroup<Item> | null;
}

/** Groups retakes and copies incrementally. Photos cannot be removed: use a new grouper for each scan. */
export class PhotoGrouper<Item extends SimilarityItem> {
  private readonly photos: AnalyzedPhoto<Item>[] = [];
  private readonly copyIndex = new CopyIndex<number>();
  private readonly clustersByPhotoIndex = new Map<number, Cluster<Item>>();
  /** Sorted by `firstIndex`. */
  private readonly clusters: Cluster<Item>[] = [];
  private groups: readonly SimilarGroup<Item>[] | null = null;

  /** Add each photo once, newest first within and across batches. The cost is proportional to the batch. */
  addPhotos(photosNewestFirst: readonly AnalyzedPhoto<Item>[]): void {
    for (const photo of photosNewestFirst) {
      const photoIndex = this.photos.length;
      this.photos.push(photo);
      this.linkCopies(photoIndex);
      this.linkRetakes(photoIndex);
    }
  }

  /** Returns the groups, newest first. The array and each group keep their identity until they change. */
  getGroups(): readonly SimilarGroup<Item>[] {
    this.groups ??= this.clusters.map((cluster) => (cluster.snapshot ??= this.createSnapshot(cluster)));
    return this.groups;
  }

  private linkCopies(photoIndex: number): void {
    const photo = this.photos[photoIndex];
    for (const candidateIndex of this.copyIndex.findCandidates(photo.features)) {
      if (areCopies(this.photos[candidateIndex], photo)) this.mergeClusters(candidateIndex, photoIndex, 'copies');
    }
    // Only the first of a set of copies is indexed, so that copies of copies cannot drift from it.
    if (!this.clustersByPhotoIndex.has(photoIndex)) this.copyIndex.addValue(photo.features, photoIndex);
  }

  private linkRetakes(photoIndex: number): void {
    const photo = this.photos[photoIndex];
    const neighborCount = Math.min(RETAKE_NEIGHBOR_COUNT, photoIndex);
    for (let interveningCount = 0; interveningCount < neighborCount; interveningCount++) {
      const neighborIndex = photoIndex - 1 - interveningCount;
      const firstIndex = this.getFirstIndex(neighborIndex);
      if (
        firstIndex !== this.getFirstIndex(photoIndex) &&
        areRetakes(this.photos[neighborIndex], photo, interveningCount) &&
        !hasSceneDrifted(this.photos[firstIndex], photo)
      ) {
        this.mergeClusters(neighborIndex, photoIndex, 'retakes');
      }
    }
  }

  private getFirstIndex(photoIndex: number): number {
    return this.clustersByPhotoIndex.get(photoIndex)?.firstIndex ?? photoIndex;
  }

  private mergeClusters(leftIndex: number, rightIndex: number, linkKind: SimilarGroup['kind']): void {
    const left = this.getOrCreateCluster(leftIndex);
    const right = this.getOrCreateCluster(rightIndex);
    if (left === right) return;

    const [target, source] = left.firstIndex < right.firstIndex ? [left, right] : [right, left];
    for (const photoIndex of source.photoIndexes) {
      target.photoIndexes.push(photoIndex);
      this.clustersByPhotoIndex.set(photoIndex, target);
    }
    if (linkKind === 'retakes' || source.kind === 'retakes') target.kind = 'retakes';
    this.clusters.splice(this.findClusterPosition(source.firstIndex), 1);
    target.snapshot = null;
    this.groups = null;
  }

  private getOrCreateCluster(photoIndex: number): Cluster<Item> {
    let cluster = this.clustersByPhotoIndex.get(photoIndex);
    if (!cluster) {
      cluster = { firstIndex: photoIndex, photoIndexes: [photoIndex], kind: 'copies', snapshot: null };
      this.clustersByPhotoIndex.set(photoIndex, cluster);
      this.clusters.splice(this.findClusterPosition(photoIndex), 0, cluster);
    }
    return cluster;
  }

  /** Binary search for the position in `clusters` at which `firstIndex` is, or would be inserted. */
  private findClusterPosition(firstIndex: number): number {
    let low = 0;
    let high = this.clusters.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (this.clusters[middle].firstIndex < firstIndex) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private createSnapshot({ photoIndexes, kind }: Cluster<Item>): SimilarGroup<Item> {
    const members = [...photoIndexes].sort((left, right) => left - right).map((index) => this.photos[index]);
    return { id: members[0].item.id, kind, members };
  }
}
