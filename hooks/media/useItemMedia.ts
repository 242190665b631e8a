import { IMAGE_STALL_TIMEOUT_MS, LOCAL_IMAGE_TIMEOUT_MS } from '@/constants/media';
import type { MediaItem } from '@/types/media.types';
import { useIsLocal } from './mediaContentHooks';
import { useMediaLoad } from './useMediaLoad';
import { usePlayback } from './usePlayback';

export type ItemMedia = ReturnType<typeof useItemMedia>;

/** The image of `item` and, while `isActive`, its playback. The calling component must be keyed by `item.id`. */
export function useItemMedia(item: MediaItem, isActive: boolean) {
  const isLocal = useIsLocal(item.id);
  // A request for the poster of a cloud video is allowed to download it, so its local thumbnail stands in.
  const isImageEnabled = item.mediaType === 'photo' || isLocal === true;
  const timeoutMs = isLocal ? LOCAL_IMAGE_TIMEOUT_MS : IMAGE_STALL_TIMEOUT_MS;
  const imageLoad = useMediaLoad({ isEnabled: isImageEnabled, isLocal, timeoutMs });
  const playback = usePlayback(item, isActive, isLocal);
  return { item, isActive, isImageEnabled, imageLoad, playback };
}
