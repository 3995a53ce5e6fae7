import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { TextInput } from "react-native";
import { QuantityStepper } from "@/src/components/ui/QuantityStepper";
import "@/src/i18n";

const INITIAL_QUANTITIES = { first: 26, second: 26 };
const onQuantityChange = jest.fn();

/** One stepper instance that shows the row `rowId`, as a recycled list cell does. */
function RecycledRow({ rowId = "first", ...stepperProps }) {
  const [quantities, setQuantities] = useState(INITIAL_QUANTITIES);
  const [typedTexts, setTypedTexts] = useState({});
  return (
    <QuantityStepper
      label="Copies"
      recyclingKey={rowId}
      value={quantities[rowId]}
      onChange={(quantity) => {
        setQuantities({ ...quantities, [rowId]: quantity });
        onQuantityChange(quantity);
      }}
      typedText={typedTexts[rowId]}
      onTypedTextChange={(typedText) => setTypedTexts({ ...typedTexts, [rowId]: typedText })}
      {...stepperProps}
    />
  );
}

const getInput = () => screen.getByLabelText("Copies");

function typeText(text: string) {
  for (let length = 1; length <= text.length; length++) {
    fireEvent.changeText(getInput(), text.slice(0, length));
  }
}

test("a typed whole number is reported", () => {
  render(<RecycledRow />);
  typeText("140");
  expect(onQuantityChange).toHaveBeenLastCalledWith(140);
});

test.each(["0,25", "1.000", "-1"])("%s is invalid and gets the whole-number message", (text) => {
  render(<RecycledRow />);
  typeText(text);
  expect(screen.getByRole("alert")).toHaveTextContent("Enter a whole number");
});

test("the valid prefix of invalid text is not kept", () => {
  render(<RecycledRow />);
  typeText("1.000");
  expect(onQuantityChange).toHaveBeenLastCalledWith(INITIAL_QUANTITIES.first);
});

test("invalid text stays after the field loses focus", () => {
  render(<RecycledRow />);
  typeText("0,25");
  fireEvent(getInput(), "blur");
  expect(getInput()).toHaveDisplayValue("0,25");
});

test("corrected text has no error", () => {
  render(<RecycledRow />);
  typeText("-1");
  typeText("1");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("a quantity above max gets a message that names max", () => {
  render(<RecycledRow max={999} />);
  typeText("1000");
  expect(screen.getByRole("alert")).toHaveTextContent("At most 999");
});

test("the increase button is disabled at max", () => {
  render(<RecycledRow max={INITIAL_QUANTITIES.first + 1} />);
  fireEvent.press(screen.getByRole("button", { name: "One more: Copies" }));
  expect(screen.getByRole("button", { name: "One more: Copies" })).toBeDisabled();
});

test("two taps before the next render add two", () => {
  render(<RecycledRow />);
  const increaseButton = screen.getByRole("button", { name: "One more: Copies" });
  act(() => {
    fireEvent.press(increaseButton);
    fireEvent.press(increaseButton);
  });
  expect(getInput()).toHaveDisplayValue(String(INITIAL_QUANTITIES.first + 2));
});

test("a typed digit cannot be selected by a layout change", () => {
  render(<RecycledRow />);
  expect(getInput()).toHaveProp("selectTextOnFocus", true);
  typeText("1");
  expect(getInput()).toHaveProp("selectTextOnFocus", false);
});

test("a recycled cell loses the focus", () => {
  render(<RecycledRow />);
  const { instance } = screen.UNSAFE_getByType(TextInput);
  instance.isFocused.mockReturnValueOnce(true);
  screen.rerender(<RecycledRow rowId="second" />);
  expect(instance.blur).toHaveBeenCalledTimes(1);
});

describe("a cell recycled while its text is invalid", () => {
  beforeEach(() => {
    render(<RecycledRow />);
    typeText("0,25");
    screen.rerender(<RecycledRow rowId="second" />);
  });

  test("shows the new row's quantity", () => {
    expect(getInput()).toHaveDisplayValue(String(INITIAL_QUANTITIES.second));
  });

  test("shows the invalid text again when its row returns", () => {
    screen.rerender(<RecycledRow rowId="first" />);
    expect(getInput()).toHaveDisplayValue("0,25");
  });
});
