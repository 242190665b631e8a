import type { SizeTotal } from '@/types/media.types';
import type { DevicePlatform } from '@/types/services.types';
import { joinDetails } from '@/utils/text';
import type { FormatMessage } from './messages.types';

/** Decimal units, as in the storage settings of both systems. */
const UNITS = [
  { key: 'sizes.terabytes', byteCount: 1e12 },
  { key: 'sizes.gigabytes', byteCount: 1e9 },
  { key: 'sizes.megabytes', byteCount: 1e6 },
] as const;
const SMALLEST_UNIT = { key: 'sizes.kilobytes', byteCount: 1e3 } as const;
/** 999.5 of a unit rounds to 1,000, so it is shown in the next unit. */
const UNIT_THRESHOLD = 0.9995;

export function createSizeFormatters(platform: DevicePlatform, formatMessage: FormatMessage) {
  function formatBytes(byteCount: number): string {
    const unit = UNITS.find((candidate) => byteCount >= candidate.byteCount * UNIT_THRESHOLD) ?? SMALLEST_UNIT;
    const amount = byteCount / unit.byteCount;
    return formatMessage(unit.key, { amount: amount < 100 ? Math.round(amount * 10) / 10 : Math.round(amount) });
  }

  /** Returns null when no size is known. A partial total says so. */
  function formatSizeTotal({ itemCount, byteCount, unknownCount }: SizeTotal): string | null {
    if (unknownCount === itemCount) return null;
    const size = formatBytes(byteCount);
    return unknownCount > 0 ? formatMessage('sizes.atLeast', { size }) : size;
  }

  /** Formats the space that deleting would free. On iOS that is an upper bound, as originals may be only in iCloud. */
  function formatFreeableSize(total: SizeTotal): string | null {
    if (platform === 'android' || total.unknownCount === total.itemCount) return formatSizeTotal(total);
    const values = { size: formatBytes(total.byteCount), count: total.unknownCount };
    return formatMessage(total.unknownCount > 0 ? 'sizes.upToPlusUnknown' : 'sizes.upTo', values);
  }

  return {
    formatBytes,
    formatSizeTotal,
    formatFreeableSize,

    /** Formats as "37 of 38 selected · 1.6 GB". */
    formatSelection(selection: SizeTotal, totalCount: number): string {
      const countText = formatMessage('common.selectedCount', { selectedCount: selection.itemCount, totalCount });
      return joinDetails(countText, formatFreeableSize(selection));
    },

    /** Like `formatCountAndSize`, where the size could be read as space on the phone. */
    formatCountAndFreeableSize(total: SizeTotal): string {
      return joinDetails(formatMessage('common.itemCount', { count: total.itemCount }), formatFreeableSize(total));
    },

    /** Formats as "312 items · 2.4 GB", without the size while none is known. */
    formatCountAndSize(total: SizeTotal): string {
      return joinDetails(formatMessage('common.itemCount', { count: total.itemCount }), formatSizeTotal(total));
    },
  };
}
