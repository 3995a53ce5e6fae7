// One import per weight: the package's index would bundle all sixteen font files.
import { NunitoSans_400Regular } from "@expo-google-fonts/nunito-sans/400Regular";
import { NunitoSans_700Bold } from "@expo-google-fonts/nunito-sans/700Bold";
import { NunitoSans_800ExtraBold } from "@expo-google-fonts/nunito-sans/800ExtraBold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { useServices } from "@/src/context/ServicesContext";
import { FONT_FAMILIES } from "@/src/theme";

/** Returns true once loading has ended. After a failure the app runs with the system font. */
export function useAppFonts(): boolean {
  const { logger } = useServices();
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: NunitoSans_400Regular,
    [FONT_FAMILIES.bold]: NunitoSans_700Bold,
    [FONT_FAMILIES.heavy]: NunitoSans_800ExtraBold,
    ...Ionicons.font,
  });

  useEffect(() => {
    if (error) logger.logError("Failed to load the fonts.", error);
  }, [error, logger]);

  return isLoaded || error !== null;
}
