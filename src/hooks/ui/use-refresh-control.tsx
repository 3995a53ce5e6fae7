import { useState } from "react";
import { RefreshControl } from "react-native";
import { useTheme } from "@/src/hooks/use-theme";

/** The spinner follows the pull alone, so that a background refetch never moves the content. */
export function useRefreshControl(onRefresh: (() => unknown) | undefined) {
  const { color } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const refreshContent = async () => {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={() => void refreshContent()}
      tintColor={color.accent}
      colors={[color.accent]}
      progressBackgroundColor={color.sheet}
    />
  );
}
