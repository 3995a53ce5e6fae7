import { useContext } from "react";
import { StyleSheet } from "react-native";
import { ThemeContext } from "@/src/context/ThemeContext";
import { dayTheme, nightTheme, type Theme } from "@/src/theme";

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds one stylesheet per theme and returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(dayTheme)),
    dark: StyleSheet.create(buildStyles(nightTheme)),
  };
  return function useStyles() {
    return stylesByScheme[useTheme().scheme];
  };
}
