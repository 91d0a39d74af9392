import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, type ReactElement, startTransition, useEffect, useState } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Glyph } from '@/components/ui';
import { palette, typeface } from '@/config/tokens';
import { CustomerListScreen } from '@/features/customers/screens/CustomerListScreen';
import { ItemListScreen } from '@/features/items/screens/ItemListScreen';
import { ReportsScreen } from '@/features/reports/screens/ReportsScreen';
import { RouteScreen } from '@/features/route/screens/RouteScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';

import { HEADER_LOOK } from './chrome';
import type { TabParams } from './types';

const Tabs = createBottomTabNavigator<TabParams>();

const TABS = [
  { name: 'Route', icon: 'navigate', screen: RouteScreen },
  { name: 'Customers', icon: 'storefront', screen: CustomerListScreen },
  { name: 'Items', icon: 'cube', screen: ItemListScreen },
  { name: 'Reports', icon: 'bar-chart', screen: ReportsScreen },
  { name: 'Settings', icon: 'settings', screen: SettingsScreen },
] as const satisfies { name: keyof TabParams; icon: string; screen: ComponentType }[];

const LISTS: (keyof TabParams)[] = ['Customers', 'Items'];
/** Long enough for the Route tab to be drawn, and shorter than it takes to read. */
const LISTS_DELAY_MS = 500;

/** The lists are drawn unseen soon after the start, so that their first opening is as quick as any other. */
function useListsDue(): boolean {
  const [due, setDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDue(true)), LISTS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return due;
}

export function MainTabs(): ReactElement {
  const listsDue = useListsDue();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        ...HEADER_LOOK,
        headerTitleAlign: 'left',
        tabBarInactiveTintColor: palette.textSoft,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: 58 + bottom },
        // On iOS the keyboard covers the bar anyway, and the hardware scanner's unseen field counts as a keyboard.
        tabBarHideOnKeyboard: Platform.OS === 'android',
      }}
    >
      {TABS.map(({ name, icon, screen }, place) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screen}
          options={({ navigation }) => ({
            lazy: !(listsDue && LISTS.includes(name)),
            sceneStyle: navigation.getState().index === place ? undefined : styles.behind,
            tabBarAccessibilityLabel: name,
            // Five equal tabs would cut "Customers" short on a 320-point screen.
            tabBarItemStyle: { flex: name.length + 4 },
            tabBarIcon: ({ focused, color }) => (
              <Glyph name={focused ? icon : `${icon}-outline`} size={24} color={color} />
            ),
          })}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // A browser only stacks the other tabs behind this one, where the keyboard could still reach them.
  behind: Platform.select({ web: { visibility: 'hidden' } as ViewStyle, default: {} }),
  label: { fontFamily: typeface.semibold, fontSize: 12, lineHeight: 16, marginHorizontal: -5, maxWidth: 120 },
});
