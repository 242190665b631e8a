import { useState } from 'react';
import { IconButton, Menu } from '@/components/ui';
import { useLocalization } from '@/contexts';

/** In the header, so that a second tap on a bulk action cannot clear the month's choices. */
export default function SortAgainMenu({ onSortAgain }: { onSortAgain(): void }) {
  const { formatMessage } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const label = formatMessage('grid.sortAgain');
  const button = <IconButton icon="refresh" label={label} onPress={() => setIsOpen(true)} />;
  if (!isOpen) return button;
  return (
    <Menu
      anchor={button}
      items={[{ icon: 'refresh', label, onPress: onSortAgain }]}
      onDismiss={() => setIsOpen(false)}
    />
  );
}
