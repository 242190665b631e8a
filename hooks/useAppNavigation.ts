import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import type { Collection } from '@/types/decision.types';
import type { MediaFilter } from '@/types/media.types';
import type { RootStackParamList } from '@/types/navigation.types';

/** The typed root navigator, and the destinations that several screens lead to. */
export function useAppNavigation() {
  const navigation = useNavigation<NativeStackNavigationProp<RootStackParamList>>();
  return useMemo(
    () => ({
      navigation,
      openMonths: () => navigation.navigate('Tabs', { screen: 'Months' }, { pop: true }),
      openReview: (monthKey: string | null = null, mediaFilter: MediaFilter = 'all') =>
        navigation.navigate('Tabs', { screen: 'Review', params: { monthKey, mediaFilter } }, { pop: true }),
      openSorter: (collection: Collection) => navigation.navigate('Sorter', { collection }),
    }),
    [navigation],
  );
}
