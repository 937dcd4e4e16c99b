import { Tabs } from 'expo-router/js-tabs';
import { AboveTabBar } from '../../src/components';
import { TabBar } from '../../src/shell/TabBar';

export default function TabsLayout() {
  return (
    <AboveTabBar value>
      <Tabs backBehavior="history" screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
        <Tabs.Screen name="library" />
        <Tabs.Screen name="sources" />
        <Tabs.Screen name="settings" />
        <Tabs.Screen name="upgrade" />
      </Tabs>
    </AboveTabBar>
  );
}
