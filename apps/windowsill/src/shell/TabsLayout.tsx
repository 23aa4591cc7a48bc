import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { badgeCount } from "../device/unseen";
import { useAccount } from "../hooks/useAccount";
import { useHome } from "../hooks/useRead";
import { TabBar } from "../ui/TabBar";

export function TabsLayout(): ReactElement {
  const { coupleId } = useAccount();
  const home = useHome().data;
  if (!coupleId) return <Redirect href="/pairing" />;

  const news = home && badgeCount(home);
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tabs.Screen name="index" options={{ tabBarBadge: news }} />
      <Tabs.Screen name="keepsake" />
      <Tabs.Screen name="dates" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
