import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import EmptyCollection from '@/components/common/EmptyCollection';
import Screen from '@/components/common/Screen';
import StackHeader from '@/components/common/StackHeader';
import CollectionGrid from '@/components/grid/CollectionGrid';
import GridActions from '@/components/grid/GridActions';
import { useCollectionItems } from '@/hooks/useCollectionItems';
import { useCollectionTitle } from '@/hooks/useCollectionTitle';
import { useGridSelection } from '@/hooks/useGridSelection';
import { useSelectionSummary } from '@/hooks/useSelectionSummary';
import type { RootStackParamList } from '@/types/navigation.types';

export default function GridScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Grid'>) {
  const { collection } = route.params;
  const title = useCollectionTitle(collection);
  const items = useCollectionItems(collection);
  const selection = useGridSelection(collection, items);
  const summary = useSelectionSummary(selection.selectedItems, items.length);
  if (items.length === 0) return <EmptyCollection collection={collection} />;

  return (
    <Screen
      testID="grid"
      header={<StackHeader title={title} subtitle={summary} />}
      footer={<GridActions selection={selection} />}
    >
      <CollectionGrid
        items={items}
        showsSize={collection.kind === 'largest'}
        selectedIds={selection.selectedIds}
        onSelectionChange={selection.setSelectedIds}
      />
    </Screen>
  );
}
