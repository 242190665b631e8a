import { DAY_MS } from '@/constants/time';
import type { AssetMetadata } from '@/types/media.types';
import { createMonthKey, UNDATED_MONTH_KEY } from '@/utils/monthKeys';

const EARLIEST_PHOTOGRAPH_TIME = Date.UTC(1826, 0, 1);
/** Allows for a camera set to another time zone. */
const MAX_FUTURE_OFFSET_MS = 2 * DAY_MS;
/** A zeroed QuickTime date, in any time zone. */
const QUICKTIME_EPOCH_START = Date.UTC(1903, 11, 31);
const QUICKTIME_EPOCH_END = Date.UTC(1904, 0, 2);
/** A zeroed Unix date in any time zone, or a date in seconds that was stored as milliseconds. */
const UNIX_EPOCH_START = Date.UTC(1969, 11, 31);
const UNIX_EPOCH_END = Date.UTC(1970, 0, 26);

/** For a `time` before `UNIX_EPOCH_END`, such as the date of a scanned print. */
function isPlausibleHistoricalTime(time: number): boolean {
  const isQuickTimeEpoch = time >= QUICKTIME_EPOCH_START && time < QUICKTIME_EPOCH_END;
  return time >= EARLIEST_PHOTOGRAPH_TIME && time < UNIX_EPOCH_START && !isQuickTimeEpoch;
}

/**
 * Groups `assets` by local month, keeping their order. Listings are almost sorted by time, so a `Date` is created only
 * when an asset falls outside the month of the one before it.
 */
export function groupAssetsByMonth(assets: AssetMetadata[], now: number): Map<string, AssetMetadata[]> {
  const groups = new Map<string, AssetMetadata[]>();
  function getGroup(monthKey: string): AssetMetadata[] {
    const group = groups.get(monthKey) ?? [];
    groups.set(monthKey, group);
    return group;
  }

  const latestTime = now + MAX_FUTURE_OFFSET_MS;
  let monthStart = 0;
  let monthEnd = 0;
  let monthGroup: AssetMetadata[] = [];
  for (const asset of assets) {
    const time = asset.creationTime;
    if (time === null || !(time >= UNIX_EPOCH_END ? time <= latestTime : isPlausibleHistoricalTime(time))) {
      getGroup(UNDATED_MONTH_KEY).push(asset);
      continue;
    }
    if (time < monthStart || time >= monthEnd) {
      const date = new Date(time);
      const year = date.getFullYear();
      const monthIndex = date.getMonth();
      monthStart = new Date(year, monthIndex).getTime();
      monthEnd = new Date(year, monthIndex + 1).getTime();
      monthGroup = getGroup(createMonthKey(year, monthIndex));
    }
    monthGroup.push(asset);
  }
  return groups;
}
