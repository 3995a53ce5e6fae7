import { LIMITS } from "@dawnstand/contract";
import { useLayoutEffect } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FieldError } from "@/src/components/ui/FieldError";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { Icon } from "@/src/components/ui/Icon";
import { ThemedInput } from "@/src/components/ui/ThemedInput";
import { Touchable } from "@/src/components/ui/Touchable";
import { Typography } from "@/src/components/ui/Typography";
import type { CountFocus } from "@/src/hooks/count-list/use-count-list";
import { useTypedText } from "@/src/hooks/quantities/use-typed-text";
import { useQuantityInput } from "@/src/hooks/ui/use-quantity-input";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { Tone } from "@/src/theme";
import type { CountItem } from "@/src/utils/count-list/count-items";

/** What `CountList` passes to `renderRow`. Spread it into `CountRow`. */
export type CountRowBinding<Item extends CountItem = CountItem> = {
  item: Item;
  focus: CountFocus;
  isRevealed: boolean;
};

type Props = CountRowBinding & {
  /** The form whose typed text the row reads and writes. See `useTypedText`. */
  formId: string;
  count: number | null;
  /** `count` is null when the field was emptied or the tick removed. */
  onChange: (count: number | null, source: "typed" | "ticked") => void;
  /** False for a `count` that the vendor has not confirmed. */
  isChecked?: boolean;
  /** One word under the count. */
  countLabel?: string;
  /** A line under the row. `error` and invalid text take its place. */
  note?: string;
  noteTone?: Tone;
  error?: string;
  readOnly?: boolean;
  testID?: string;
};

export function CountRow(props: Props) {
  const { item, focus, count, onChange, countLabel, note, readOnly, testID = "count-row" } = props;
  const { id, product, expected } = item;
  const { t } = useTranslation();
  const { formatCount, formatDate } = useFormatters();
  const styles = useStyles();

  const value = count ?? expected;
  const typedTextProps = useTypedText(props.formId, id);
  const { inputRef, ...input } = useQuantityInput({
    ...typedTextProps,
    value,
    min: 0,
    max: LIMITS.copyCount,
    onChange: (typedCount) => onChange(typedCount, "typed"),
  });
  useLayoutEffect(() => focus.registerInput(id, inputRef.current), [focus, id, inputRef]);

  const error = input.errorMessage ?? props.error;
  const isChecked = (props.isChecked ?? count !== null) && !error;
  const edition = t("common.edition", { edition: product.edition });
  const name = `${product.title}, ${edition}`;

  function changeText(text: string) {
    if (text.trim() !== "") return input.changeText(text);
    typedTextProps.onTypedTextChange({ text, error: null, initialValue: value });
    onChange(null, "typed");
  }

  function toggleTick() {
    typedTextProps.onTypedTextChange(undefined);
    onChange(isChecked ? null : expected, "ticked");
  }

  const checkedColor = count === expected ? "green" : "amber";
  return (
    <View style={[styles.container, props.isRevealed && styles.revealed]} testID={testID}>
      <View style={styles.row}>
        <View style={styles.texts}>
          <Typography variant="strong" numberOfLines={2}>
            {product.title}
          </Typography>
          <Typography variant="caption">
            {`${edition} · ${formatDate(product.edition_date, "compact")}`}
          </Typography>
        </View>
        <FixedRegion>
          <Typography color="softInk" style={styles.expected} testID={`${testID}-expected`}>
            {formatCount(expected)}
          </Typography>
          <View>
            <ThemedInput
              ref={inputRef}
              aria-label={t("countList.field", { name })}
              value={count === null && !input.errorMessage ? "" : input.text}
              onChangeText={changeText}
              onBlur={input.finishEditing}
              onSubmitEditing={() => void focus.focusNextRow(id)}
              readOnly={readOnly}
              inputMode="numeric"
              enterKeyHint="next"
              submitBehavior="submit"
              // Android selects the text again when a focused field moves: "12" would become "2".
              selectTextOnFocus={typedTextProps.typedText === undefined}
              style={[
                styles.input,
                countLabel !== undefined && styles.labelledInput,
                readOnly && styles.readOnlyInput,
                error !== undefined && styles.invalidInput,
              ]}
              testID={`${testID}-input`}
            />
            {countLabel !== undefined && (
              <Typography
                variant="micro"
                color="softInk"
                align="center"
                numberOfLines={1}
                style={styles.countLabel}
                testID={`${testID}-label`}
              >
                {countLabel}
              </Typography>
            )}
          </View>
          <Touchable
            role="checkbox"
            aria-label={t("countList.tick", { name, expected })}
            aria-checked={isChecked}
            haptic="selection"
            disabled={readOnly}
            onPress={toggleTick}
            style={[styles.tick, readOnly && styles.disabled]}
            testID={`${testID}-tick`}
          >
            <Icon
              name={isChecked ? "checkmark-circle" : "ellipse-outline"}
              color={isChecked ? checkedColor : "softInk"}
              size="large"
            />
          </Touchable>
        </FixedRegion>
      </View>
      {(error ?? note) !== undefined && (
        <View style={styles.message}>
          {error ? (
            <FieldError message={error} testID={`${testID}-error`} />
          ) : (
            <Typography variant="caption" color={props.noteTone} testID={`${testID}-note`}>
              {note}
            </Typography>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ color, corner, opacity, size, space, text, tone }) => ({
  container: {
    paddingLeft: space.lg,
    borderBottomWidth: size.border,
    borderColor: color.well,
    backgroundColor: color.sheet,
  },
  revealed: { backgroundColor: tone.blue.fill },
  row: { minHeight: size.countRow - size.border, flexDirection: "row", alignItems: "center" },
  texts: { flex: 1 },
  expected: { paddingHorizontal: space.sm },
  input: {
    ...text.numericInput,
    width: size.countField,
    height: size.control,
    padding: 0,
    borderRadius: corner.sm,
    borderWidth: size.border,
    borderColor: color.outline,
    backgroundColor: color.well,
    textAlign: "center",
  },
  labelledInput: { paddingBottom: space.lg },
  readOnlyInput: { borderColor: color.transparent, backgroundColor: color.transparent },
  invalidInput: { backgroundColor: tone.red.fill },
  countLabel: { position: "absolute", left: 0, right: 0, bottom: space.xxs, pointerEvents: "none" },
  tick: {
    width: size.countRow,
    alignSelf: "stretch",
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: opacity.disabled },
  message: { paddingRight: space.lg, paddingBottom: space.sm },
}));
