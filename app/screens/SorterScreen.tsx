import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Sorter from '@/components/sorter/Sorter';
import SorterPlaceholder from '@/components/sorter/SorterPlaceholder';
import { useIsLibraryReady } from '@/hooks/storeSelectors';
import type { RootStackParamList } from '@/types/navigation.types';

export default function SorterScreen({ route }: NativeStackScreenProps<RootStackParamList, 'Sorter'>) {
  const { collection } = route.params;
  const isReady = useIsLibraryReady();
  return isReady ? <Sorter initialCollection={collection} /> : <SorterPlaceholder collection={collection} />;
}
