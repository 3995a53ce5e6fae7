import { router, useNavigation } from "expo-router";
import { useCallback } from "react";

/**
 * Returns a function that pops to the screen if it is in this tab's stack, and otherwise pushes it.
 * The cart and the search link to each other, so pushing alone would grow the stack with every line.
 */
export function useOpenScreen(screenName: "cart" | "search"): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    const isInStack = navigation.getState()?.routes.some((route) => route.name === screenName);
    if (isInStack) router.dismissTo(`/${screenName}`);
    else router.navigate(`/${screenName}`);
  }, [navigation, screenName]);
}
