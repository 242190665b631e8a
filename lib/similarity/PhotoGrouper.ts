import type { AnalyzedPhoto, SimilarGroup, SimilarityItem } from './similarity.types';

const MAX_MEAN_DIFFERENCE = 18;

function areSimilar(left: AnalyzedPhoto, right: AnalyzedPhoto): boolean {
  const difference = left.features.reduce((sum, value, index) => sum + Math.abs(value - right.features[index]), 0);
  return difference <= MAX_MEAN_DIFFERENCE * left.features.length;
}

/** Groups retakes and copies incrementally. Photos cannot be removed: use a new grouper for each scan. */
export class PhotoGrouper<Item extends SimilarityItem> {
  private readonly series: AnalyzedPhoto<Item>[][] = [];

  /** Add each photo once, newest first within and across batches. The cost is proportional to the batch. */
  addPhotos(photosNewestFirst: readonly AnalyzedPhoto<Item>[]): void {
    for (const photo of photosNewestFirst) {
      const members = this.series[this.series.length - 1];
      if (members && areSimilar(members[0], photo)) members.push(photo);
      else this.series.push([photo]);
    }
  }

  /** Returns the groups, newest first. */
  getGroups(): readonly SimilarGroup<Item>[] {
    return this.series
      .filter((members) => members.length > 1)
      .map((members) => ({ id: members[0].item.id, kind: 'retakes', members: [...members] }));
  }
}
