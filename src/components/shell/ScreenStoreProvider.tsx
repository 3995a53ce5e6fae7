import { useMemo, type ReactNode } from "react";
import { Provider } from "react-redux";
import { createScreenStore, type ScreenFocus } from "@/src/store/create-screen-store";
import { useAppStore } from "@/src/store/hooks";

type Props = { navigation: ScreenFocus; children: ReactNode };

export function ScreenStoreProvider({ navigation, children }: Props) {
  const store = useAppStore();
  const screenStore = useMemo(() => createScreenStore(store, navigation), [navigation, store]);
  return <Provider store={screenStore}>{children}</Provider>;
}
