import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { layout } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { SIZE } from '@/constants/theme';
import type { TabRoutes } from '@/hooks/navigation';
import { useColors } from '@/hooks/useColors';
import { useLocale } from '@/hooks/useLocale';
import { inScene } from '../Scene';
import { ClientsScreen } from './ClientsScreen';
import { DashboardScreen } from './DashboardScreen';
import { ReportsScreen } from './ReportsScreen';
import { SettingsScreen } from './SettingsScreen';

const TABS = [
  { name: 'dashboard', icon: 'home', load: () => DashboardScreen },
  { name: 'clients', icon: 'users', load: () => ClientsScreen },
  { name: 'reports', icon: 'bar-chart-2', load: () => ReportsScreen },
  { name: 'settings', icon: 'settings', load: () => SettingsScreen },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocale();
  const colors = useColors();
  return (
    <View
      role="tablist"
      style={[
        layout.row,
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.page, borderTopColor: colors.line },
      ]}
    >
      {TABS.map(({ name, icon }, index) => {
        const tone = state.index === index ? 'ink' : 'muted';
        return (
          <Touchable
            key={name}
            testID={`tab-${name}`}
            role="tab"
            aria-selected={state.index === index}
            onPress={() => navigation.navigate(name)}
            style={[layout.fill, layout.center, styles.tab]}
          >
            <Icon name={icon} size={22} tone={tone} />
            <Text variant="tab" tone={tone}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

export function Tabs() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={inScene}
    >
      {TABS.map(({ name, load }) => (
        <Tab.Screen key={name} name={name} getComponent={load as () => ComponentType} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { minHeight: SIZE.tabBar, gap: 2 },
});
