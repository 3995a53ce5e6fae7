import { Stack } from "expo-router";
import { CartQuestionProvider } from "@/src/components/cart/CartQuestionProvider";
import { ScreenStoreProvider } from "@/src/components/shell/ScreenStoreProvider";
import { useStackOptions } from "@/src/hooks/shell/use-stack-options";

// A tab's anchor lies under any screen that a link opens, so Back always has a destination.
export const unstable_settings = {
  home: { anchor: "index" },
  orders: { anchor: "orders" },
  subscribers: { anchor: "subscribers" },
  money: { anchor: "account" },
  more: { anchor: "more" },
};

export default function TabStackLayout() {
  return (
    <CartQuestionProvider>
      <Stack
        screenOptions={useStackOptions()}
        screenLayout={(props) => <ScreenStoreProvider {...props} />}
      />
    </CartQuestionProvider>
  );
}
