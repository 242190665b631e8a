import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, StyleSheet, View } from 'react-native';
import { layout } from '@/constants/theme';
import { useLocalization } from '@/contexts';
import { useDecisionStore, useIsLibraryReady } from '@/hooks/storeSelectors';
import { useTheme } from '@/hooks/useTheme';
import TabBarItem from './TabBarItem';

const TABS = [
  { routeName: 'Months', icon: 'calendar', labelKey: 'months.title' },
  { routeName: 'Review', icon: 'file-tray-full', labelKey: 'review.title' },
  { routeName: 'Settings', icon: 'settings', labelKey: 'settings.title' },
] as const;

/** iOS derives no trait from `tablist`, and Android no role description from `tabbar`. */
const TAB_LIST_ROLE = Platform.OS === 'ios' ? 'tabbar' : 'tablist';

export default function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { formatMessage } = useLocalization();
  const asideCount = useDecisionStore((decisionState) => decisionState.asideCount);
  const isReady = useIsLibraryReady();
  const activeRouteName = state.routes[state.index].name;

  return (
    <View
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom }]}
    >
      <View accessibilityRole={TAB_LIST_ROLE} style={styles.items}>
        {TABS.map(({ routeName, icon, labelKey }) => (
          <TabBarItem
            key={routeName}
            icon={routeName === activeRouteName ? icon : `${icon}-outline`}
            label={formatMessage(labelKey)}
            asideCount={routeName === 'Review' && isReady ? asideCount : 0}
            isActive={routeName === activeRouteName}
            // Empty parameters clear Review's filters, so that it shows as many items as its badge.
            onPress={() => navigation.navigate(routeName, {})}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  items: { ...layout.contentColumn, flexDirection: 'row' },
});
