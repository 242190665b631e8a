import { palette } from '@/constants/theme';
import { useServices } from '@/contexts';
import { useFocusedIndex, useFocusedSizes } from '@/hooks/focusedSelectors';
import { useDeviceStore, useIsAccessLimited } from '@/hooks/storeSelectors';
import type { MessageKey } from '@/locales/messages.types';
import type { SizeTotal } from '@/types/media.types';
import type { DiskSpace } from '@/types/services.types';

interface DiskSegment {
  labelKey: MessageKey;
  color: string;
  value: number;
}

interface DiskUsage extends DiskSpace {
  usedByteCount: number;
  /** The parts of `usedByteCount`. */
  segments: DiskSegment[];
  /** The library's share of `usedByteCount`, or null where that is not known. */
  libraryTotal: SizeTotal | null;
}

/** Returns null while the disk space is unknown. */
export function useDiskUsage(): DiskUsage | null {
  const { platform } = useServices().system;
  const diskSpace = useDeviceStore((state) => state.diskSpace);
  const isAccessLimited = useIsAccessLimited();
  const { months } = useFocusedIndex();
  const { getMonthsTotal } = useFocusedSizes();
  if (!diskSpace) return null;

  const usedByteCount = diskSpace.totalByteCount - diskSpace.freeByteCount;
  const total = getMonthsTotal(months, 'all');
  // On iOS sizes include iCloud originals. On Android a library larger than the used space is partly on a storage card.
  const isLibraryOnDisk = platform === 'android' && !isAccessLimited && total.byteCount <= usedByteCount;
  const segments: DiskSegment[] =
    isLibraryOnDisk && total.unknownCount === 0
      ? [
          { labelKey: 'filters.photo', color: palette.gold, value: getMonthsTotal(months, 'photo').byteCount },
          { labelKey: 'filters.video', color: palette.aside, value: getMonthsTotal(months, 'video').byteCount },
          { labelKey: 'storage.otherLabel', color: palette.steel, value: usedByteCount - total.byteCount },
        ]
      : [{ labelKey: 'storage.usedLabel', color: palette.gold, value: usedByteCount }];
  return { ...diskSpace, usedByteCount, segments, libraryTotal: isLibraryOnDisk ? total : null };
}
