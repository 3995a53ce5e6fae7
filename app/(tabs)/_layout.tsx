import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "@/src/components/shell/TabBar";
import { TABS } from "@/src/components/shell/tabs";

export default function TabsLayout() {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.name} name={`(${tab.name})`} />
        ))}
      </Tabs>
    </>
  );
}
