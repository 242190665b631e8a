import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import EmptyCollection from '@/components/common/EmptyCollection';
import Screen from '@/components/common/Screen';
import StackHeader from '@/components/common/StackHeader';
import CollectionGrid from '@/components/grid/CollectionGrid';
import GridActions from '@/components/grid/GridActions';
import SortAgainMenu from '@/components/grid/SortAgainMenu';
import { Text } from '@/components/ui';
import { palette } from '@/constants/theme';
import { useGridSelection } from '@/hooks/grid/useGridSelection';
import { useSelectionSummary } from '@/hooks/grid/useSelectionSummary';
import { useCollectionItems } from '@/hooks/useCollectionItems';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import type { RootStackParamList } from '@/types/navigation.types';

export default function GridScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Grid'>) {
  const { collection } = route.params;
  const title = useCollectionTitle(collection);
  const items = useCollectionItems(collection);
  const selection = useGridSelection(collection, items);
  const summary = useSelectionSummary(selection.selectedItems, items.length);
  if (items.length === 0) return <EmptyCollection collection={collection} />;

  const sortAgainMenu = selection.canSortAgain && <SortAgainMenu onSortAgain={selection.sortAgain} />;
  // The summary has its own row: if it wrapped during a drag, the grid would move under the finger.
  const header = (
    <StackHeader title={title} action={sortAgainMenu}>
      <Text variant="labelSmall" color={palette.steelPale} isCentered>
        {summary}
      </Text>
    </StackHeader>
  );

  return (
    <Screen testID="grid" header={header} footer={<GridActions selection={selection} />}>
      <CollectionGrid
        items={items}
        showsSize={collection.kind === 'largest'}
        selectedIds={selection.selectedIds}
        onSelectionChange={selection.setSelectedIds}
      />
    </Screen>
  );
}
