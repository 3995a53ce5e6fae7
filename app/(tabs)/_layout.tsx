import { Tabs } from "expo-router/js-tabs";
import { AlertMonitor } from "@/src/components/alerts/AlertMonitor";
import { ComplaintMonitor } from "@/src/components/complaints/ComplaintMonitor";
import { LiveSync } from "@/src/components/live/LiveSync";
import { RouteMonitor } from "@/src/components/route/RouteMonitor";
import { LanguageSync } from "@/src/components/settings/LanguageSync";
import { TabBar } from "@/src/components/shell/TabBar";
import { TABS } from "@/src/components/shell/tabs";
import { PasskeyOffer } from "@/src/components/sign-in/PasskeyOffer";

export default function TabsLayout() {
  return (
    <>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map((tab) => (
          <Tabs.Screen key={tab.name} name={tab.group} />
        ))}
      </Tabs>
      <AlertMonitor />
      <ComplaintMonitor />
      <RouteMonitor />
      <LiveSync />
      <LanguageSync />
      <PasskeyOffer />
    </>
  );
}
