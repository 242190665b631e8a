import ItemToolbar from '@/components/media/ItemToolbar';
import { IconButton } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { MediaItem } from '@/types/media.types';

export default function SorterToolbar({ item }: { item: MediaItem }) {
  const { formatMessage } = useLocalization();
  const { navigation } = useAppNavigation();
  return (
    <ItemToolbar item={item}>
      <IconButton
        icon="expand-outline"
        label={formatMessage('media.expand')}
        onPress={() => navigation.navigate('Viewer', { assetIds: [item.id], initialIndex: 0, origin: 'sorter' })}
      />
    </ItemToolbar>
  );
}
