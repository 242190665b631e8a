import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import ScreenErrorBoundary from '@/components/common/ScreenErrorBoundary';
import { useLocalization } from '@/contexts';
import { useAccessStore } from '@/hooks/storeSelectors';
import { useTheme } from '@/hooks/useTheme';
import { isAccessGranted } from '@/lib/library/access';
import type { RootStackParamList } from '@/types/navigation.types';
import AboutScreen from './screens/AboutScreen';
import CompareScreen from './screens/CompareScreen';
import GridScreen from './screens/GridScreen';
import PermissionGateScreen from './screens/PermissionGateScreen';
import RecentlyDeletedScreen from './screens/RecentlyDeletedScreen';
import SimilarShotsScreen from './screens/SimilarShotsScreen';
import SorterScreen from './screens/SorterScreen';
import StorageScreen from './screens/StorageScreen';
import TrashScreen from './screens/TrashScreen';
import ViewerScreen from './screens/ViewerScreen';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** For screens whose own horizontal drag would compete with the back gesture. */
const NO_BACK_GESTURE = { gestureEnabled: false };

function RootNavigator() {
  const { isDark, colors } = useTheme();
  const { direction } = useLocalization();
  const isMotionReduced = useReducedMotion();
  const hasAccess = useAccessStore((state) => isAccessGranted(state.access?.state));
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      direction={direction}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.screen } }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
        screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      >
        {hasAccess ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Sorter" component={SorterScreen} options={NO_BACK_GESTURE} />
            <Stack.Screen name="Grid" component={GridScreen} options={NO_BACK_GESTURE} />
            <Stack.Screen name="Viewer" component={ViewerScreen} options={{ ...NO_BACK_GESTURE, animation: 'fade' }} />
            <Stack.Screen name="SimilarShots" component={SimilarShotsScreen} />
            <Stack.Screen
              name="Compare"
              component={CompareScreen}
              options={{ ...NO_BACK_GESTURE, animation: 'fade' }}
            />
            <Stack.Screen name="Storage" component={StorageScreen} />
            <Stack.Screen name="Trash" component={TrashScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
          </>
        ) : (
          <Stack.Screen name="PermissionGate" component={PermissionGateScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default memo(RootNavigator);
