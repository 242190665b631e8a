import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ScreenErrorBoundary from '@/components/common/ScreenErrorBoundary';
import TabBar from '@/components/navigation/TabBar';
import type { TabParamList } from '@/types/navigation.types';
import MonthsScreen from './screens/MonthsScreen';
import ReviewScreen from './screens/ReviewScreen';
import SettingsScreen from './screens/SettingsScreen';

const Tab = createBottomTabNavigator<TabParamList>();

export default function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenErrorBoundary>{children}</ScreenErrorBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Months" component={MonthsScreen} />
      <Tab.Screen name="Review" component={ReviewScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
