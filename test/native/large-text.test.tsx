import { render, screen } from "@testing-library/react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { FooterBar } from "@/src/components/ui/FooterBar";
import { Typography } from "@/src/components/ui/Typography";
import "@/src/i18n";

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

const bodyText = <Typography>Total</Typography>;
const getMaxFontScale = () => screen.getByText("Total").props.maxFontSizeMultiplier;

test("body text grows to twice its size", () => {
  render(bodyText);

  expect(getMaxFontScale()).toBe(2);
});

test("a 28-point figure grows to 34 points", () => {
  render(<Typography variant="display">Total</Typography>);

  expect(28 * getMaxFontScale()).toBeCloseTo(34);
});

test("text in a footer grows by a fifth", () => {
  render(<FooterBar>{bodyText}</FooterBar>);

  expect(getMaxFontScale()).toBe(1.2);
});

test("a sheet does not inherit the limit of the footer that opens it", () => {
  render(
    <SafeAreaInsetsContext value={NO_INSETS}>
      <FooterBar>
        <BottomSheet isOpen title="Confirm" onClose={jest.fn()}>
          {bodyText}
        </BottomSheet>
      </FooterBar>
    </SafeAreaInsetsContext>,
  );

  expect(getMaxFontScale()).toBe(2);
});
