import { DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { ThemeContext } from "@/src/context/ThemeContext";
import { useAppSelector } from "@/src/store/hooks";
import { selectSettings } from "@/src/store/settings";
import { dayTheme, nightTheme } from "@/src/theme";

type Props = { children: ReactNode };

export function AppearanceProvider({ children }: Props) {
  const preference = useAppSelector((state) => selectSettings(state).theme);
  const systemScheme = useColorScheme();
  const isNight = preference === "system" ? systemScheme === "dark" : preference === "night";
  const theme = isNight ? nightTheme : dayTheme;
  const background = theme.color.paper;

  const navigationTheme = useMemo(
    () => ({ ...DefaultTheme, dark: isNight, colors: { ...DefaultTheme.colors, background } }),
    [isNight, background],
  );

  // The root view shows during transitions and behind the keyboard.
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isNight ? "light" : "dark"} />
      <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
    </ThemeContext>
  );
}
