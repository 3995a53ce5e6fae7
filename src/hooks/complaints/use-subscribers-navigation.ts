import { useNavigation } from "expo-router";
import type { NavigationProp, ParamListBase } from "expo-router/react-navigation";

export type SubscribersSection = "route" | "complaints";

/**
 * Returns a function that shows a section on the Subscribers tab's first screen, from any tab.
 * A link would push a second copy of that screen when the tab has another one open.
 */
export function useSubscribersNavigation(): (section: SubscribersSection) => void {
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  return (section) =>
    navigation.navigate("(tabs)", {
      screen: "(subscribers)",
      params: { screen: "subscribers", params: { section }, pop: true },
    });
}
