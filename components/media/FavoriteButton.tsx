import { IconButton } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useLocalization, useStores } from '@/contexts';
import { useFavoriteStore } from '@/hooks/storeSelectors';
import { useHaptics } from '@/hooks/useHaptics';
import { selectIsFavorite } from '@/stores/favoriteStore';
import type { MediaItem } from '@/types/media.types';
import { logError } from '@/utils/logger';

export default function FavoriteButton({ item }: { item: MediaItem }) {
  const { favoriteStore, toastStore } = useStores();
  const { formatMessage } = useLocalization();
  const playHaptic = useHaptics();
  const isFavorite = useFavoriteStore((state) => selectIsFavorite(state, item));

  async function toggleFavorite(): Promise<void> {
    playHaptic('light');
    try {
      await favoriteStore.getState().toggleFavorite(item);
    } catch (error) {
      logError(`Writing the favorite flag of ${item.id} failed`, error);
      toastStore.getState().presentToast({ message: formatMessage('media.favoriteFailed'), tone: 'error' });
    }
  }

  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      label={formatMessage(isFavorite ? 'media.unfavorite' : 'media.favorite')}
      color={isFavorite ? palette.gold : palette.white}
      onPress={() => void toggleFavorite()}
    />
  );
}
