import { areCopies } from './copies';
import { CopyIndex } from './CopyIndex';
import { areRetakes, doGroupsShareScene, type IndexedPhoto, RETAKE_NEIGHBOR_COUNT } from './retakes';
import type { AnalyzedPhoto, SimilarGroup, SimilarityItem } from './similarity.types';

/** The mutable state behind one `SimilarGroup`. Photos are indexed in order of addition. */
interface Cluster<Item extends SimilarityItem> {
  firstIndex: number;
  /** In order of joining. */
  members: IndexedPhoto<Item>[];
  kind: SimilarGroup['kind'];
  /** Null if the cluster has changed since the last `getGroups`. */
  snapshot: SimilarGroup<Item> | null;
}

/** Groups retakes and copies incrementally. Photos cannot be removed: use a new grouper for each scan. */
export class PhotoGrouper<Item extends SimilarityItem> {
  private readonly entries: IndexedPhoto<Item>[] = [];
  private readonly copyIndex = new CopyIndex<IndexedPhoto<Item>>();
  private readonly clustersByPhotoIndex = new Map<number, Cluster<Item>>();
  /** Sorted by `firstIndex`. */
  private readonly clusters: Cluster<Item>[] = [];
  private groups: readonly SimilarGroup<Item>[] | null = null;

  /** Add each photo once, newest first within and across batches. The cost is proportional to the batch. */
  addPhotos(photosNewestFirst: readonly AnalyzedPhoto<Item>[]): void {
    for (const photo of photosNewestFirst) {
      const entry = { index: this.entries.length, photo };
      this.linkCopies(entry);
      this.linkRetakes(entry);
      this.entries.push(entry);
    }
  }

  /** Returns the groups, newest first. The array and each group keep their identity until they change. */
  getGroups(): readonly SimilarGroup<Item>[] {
    this.groups ??= this.clusters.map((cluster) => (cluster.snapshot ??= this.createSnapshot(cluster)));
    return this.groups;
  }

  private linkCopies(entry: IndexedPhoto<Item>): void {
    const { index, photo } = entry;
    for (const candidate of this.copyIndex.findCandidates(photo.features)) {
      if (areCopies(candidate.photo, photo)) this.mergeClusters(candidate, entry, 'copies');
    }
    // Only the first of a set of copies is indexed, so that copies of copies cannot drift from it.
    if (!this.clustersByPhotoIndex.has(index)) this.copyIndex.addValue(photo.features, entry);
  }

  private linkRetakes(entry: IndexedPhoto<Item>): void {
    const neighborsNearestFirst = this.entries.slice(-RETAKE_NEIGHBOR_COUNT).reverse();
    for (const neighbor of neighborsNearestFirst) {
      const neighborMembers = this.getClusterMembers(neighbor);
      const members = this.getClusterMembers(entry);
      if (neighborMembers !== members && areRetakes(neighbor, entry) && doGroupsShareScene(neighborMembers, members)) {
        this.mergeClusters(neighbor, entry, 'retakes');
      }
    }
  }

  private getClusterMembers(entry: IndexedPhoto<Item>): readonly IndexedPhoto<Item>[] {
    return this.clustersByPhotoIndex.get(entry.index)?.members ?? [entry];
  }

  private mergeClusters(
    leftEntry: IndexedPhoto<Item>,
    rightEntry: IndexedPhoto<Item>,
    linkKind: SimilarGroup['kind'],
  ): void {
    const left = this.getOrCreateCluster(leftEntry);
    const right = this.getOrCreateCluster(rightEntry);
    if (left === right) return;

    const [target, source] = left.firstIndex < right.firstIndex ? [left, right] : [right, left];
    for (const member of source.members) {
      target.members.push(member);
      this.clustersByPhotoIndex.set(member.index, target);
    }
    if (linkKind === 'retakes' || source.kind === 'retakes') target.kind = 'retakes';
    this.clusters.splice(this.findClusterPosition(source.firstIndex), 1);
    target.snapshot = null;
    this.groups = null;
  }

  private getOrCreateCluster(entry: IndexedPhoto<Item>): Cluster<Item> {
    let cluster = this.clustersByPhotoIndex.get(entry.index);
    if (!cluster) {
      cluster = { firstIndex: entry.index, members: [entry], kind: 'copies', snapshot: null };
      this.clustersByPhotoIndex.set(entry.index, cluster);
      this.clusters.splice(this.findClusterPosition(entry.index), 0, cluster);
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

  private createSnapshot({ members, kind }: Cluster<Item>): SimilarGroup<Item> {
    const photos = [...members].sort((left, right) => left.index - right.index).map(({ photo }) => photo);
    return { id: photos[0].item.id, kind, members: photos };
  }
}
