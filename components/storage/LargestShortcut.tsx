import ShortcutCard from '@/components/common/ShortcutCard';
import { Section } from '@/components/ui';
import { useLocalization } from '@/contexts';
import { useFocusedDecisions, useFocusedSizes } from '@/hooks/focusedSelectors';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCollectionItems } from '@/hooks/useCollectionItems';
import type { Collection } from '@/types/decision.types';

const LARGEST_COLLECTION: Collection = { kind: 'largest' };

export default function LargestShortcut() {
  const { formatMessage, formatFreeableSize } = useLocalization();
  const { openSorter } = useAppNavigation();
  const { getChoice } = useFocusedDecisions();
  const items = useCollectionItems(LARGEST_COLLECTION).filter((item) => getChoice(item) === null);
  const size = formatFreeableSize(useFocusedSizes().getTotal(items));
  if (size === null) return null;

  return (
    <Section title={formatMessage('storage.fastestSection')}>
      <ShortcutCard
        coverId={items[0].id}
        caption={formatMessage('storage.fastestDetail')}
        title={formatMessage('storage.fastestTitle', { count: items.length, size })}
        onPress={() => openSorter(LARGEST_COLLECTION)}
      />
    </Section>
  );
}
