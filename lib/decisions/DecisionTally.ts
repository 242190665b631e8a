import type { Month } from '@/lib/library/libraryIndex';
import type { Choice, ChoiceCounts, ChoiceLookup } from '@/types/decision.types';
import type { MediaFilter, MediaItem, MediaType } from '@/types/media.types';

/** The choice counts of the listed items, updated in constant time for each decision. */
export class DecisionTally {
  readonly asideItems = new Set<MediaItem>();
  private readonly countsByMonthKey = new Map<string, Record<MediaType, Record<Choice, number>>>();
  private countedMonths = new Set<Month>();

  /** Recounts only the months whose identity has changed since the last call. */
  setMonths(months: Month[], getChoice: ChoiceLookup): void {
    const previousMonths = this.countedMonths;
    this.countedMonths = new Set(months);
    for (const month of previousMonths) {
      if (!this.countedMonths.has(month)) this.removeMonth(month);
    }
    for (const month of months) {
      if (!previousMonths.has(month)) this.addMonth(month, getChoice);
    }
  }

  /** `item` must be in a month of the last `setMonths` call. */
  applyChange(item: MediaItem, previousChoice: Choice | null, newChoice: Choice | null): void {
    const counts = this.getCountsByType(item.monthKey)[item.mediaType];
    if (previousChoice) counts[previousChoice]--;
    if (newChoice) counts[newChoice]++;
    if (previousChoice === 'aside') this.asideItems.delete(item);
    if (newChoice === 'aside') this.asideItems.add(item);
  }

  getMonthCounts(monthKey: string, filter: MediaFilter): ChoiceCounts {
    const counts = this.getCountsByType(monthKey);
    const getCount = (choice: Choice) =>
      filter === 'all' ? counts.photo[choice] + counts.video[choice] : counts[filter][choice];
    return { keepCount: getCount('keep'), asideCount: getCount('aside') };
  }

  private addMonth(month: Month, getChoice: ChoiceLookup): void {
    for (const item of month.items) {
      const choice = getChoice(item);
      if (choice) this.applyChange(item, null, choice);
    }
  }

  private removeMonth(month: Month): void {
    this.countsByMonthKey.delete(month.monthKey);
    for (const item of month.items) this.asideItems.delete(item);
  }

  private getCountsByType(monthKey: string) {
    let counts = this.countsByMonthKey.get(monthKey);
    if (!counts) {
      counts = { photo: { keep: 0, aside: 0 }, video: { keep: 0, aside: 0 } };
      this.countsByMonthKey.set(monthKey, counts);
    }
    return counts;
  }
}
