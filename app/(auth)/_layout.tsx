import { Stack } from "expo-router";
import { useStackOptions } from "@/src/hooks/shell/use-stack-options";

export const unstable_settings = { anchor: "sign-in" };

export default function AuthLayout() {
  return <Stack screenOptions={useStackOptions()} />;
}
