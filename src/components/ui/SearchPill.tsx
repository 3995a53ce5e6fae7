import { LIMITS } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { Icon } from "./Icon";
import { ThemedInput, type ThemedInputProps } from "./ThemedInput";
import { Touchable } from "./Touchable";

type Props = Omit<ThemedInputProps, "style"> & {
  value: string;
  placeholder: string;
  onChangeText: (text: string) => void;
};

export function SearchPill(props: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon name="search" color="softInk" />
      <ThemedInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={LIMITS.searchLength}
        {...props}
        style={styles.input}
      />
      {props.value !== "" && (
        <Touchable
          aria-label={t("common.clearSearch")}
          onPress={() => props.onChangeText("")}
          style={styles.clear}
        >
          <Icon name="close-circle" color="softInk" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, shadow, size, space }) => ({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    borderRadius: corner.pill,
    backgroundColor: color.sheet,
    boxShadow: shadow.card,
  },
  input: { flex: 1, minHeight: size.control, paddingHorizontal: space.sm },
  clear: {
    width: size.control,
    height: size.control,
    alignItems: "center",
    justifyContent: "center",
  },
}));
