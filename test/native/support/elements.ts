import { act, fireEvent, screen } from "@testing-library/react-native";
import { Keyboard } from "react-native";
import { settle } from "./clock";
import { isKeyboardVisible } from "./phone-state";

let focusedInput;

/** `target` is an element or a test id. */
const getElement = (target) => (typeof target === "string" ? screen.getByTestId(target) : target);

function moveFocus(input?) {
  if (input === focusedInput) return;
  if (focusedInput) fireEvent(focusedInput, "blur", { nativeEvent: {} });
  focusedInput = input;
  if (input) fireEvent(input, "focus", { nativeEvent: {} });
}

/** Fails if `target` is disabled. */
export async function press(target) {
  const element = getElement(target);
  expect(element).toBeEnabled();
  await settle(() => fireEvent.press(element));
}

/** Replaces the field's text. As on a phone, the field keeps the focus when a button is pressed. */
export async function typeText(target, text: string) {
  const input = getElement(target);
  expect(input).toBeEnabled();
  await act(async () => moveFocus(input));
  await settle(() => fireEvent.changeText(input, text));
}

export function scrollTo(target, offsetY: number) {
  const nativeEvent = { contentOffset: { x: 0, y: offsetY } };
  return settle(() => fireEvent.scroll(getElement(target), { nativeEvent }));
}

/** Returns all the text inside `target`. */
export function getText(target): string {
  return getElement(target)
    .children.map((child) => (typeof child === "string" ? child : getText(child)))
    .join("");
}

function getCellIndex(element) {
  if (!element) return 0;
  const isCell = element.type === "View" && "index" in element.props;
  return isCell ? element.props.index : getCellIndex(element.parent);
}

/** Returns a list's rows from top to bottom. FlashList recycles cells, so the tree's order differs. */
export function getRows(testId: string) {
  return screen
    .queryAllByTestId(testId)
    .sort((first, second) => getCellIndex(first) - getCellIndex(second));
}

export const getTexts = (testId: string) => getRows(testId).map(getText);

/** Returns the one element with `testId` that contains `text`. */
export function getRow(testId: string, text: string) {
  const rows = screen.getAllByTestId(testId).filter((row) => getText(row).includes(text));
  if (rows.length !== 1) {
    throw new Error(`Expected 1 "${testId}" that contains "${text}", found ${rows.length}.`);
  }
  return rows[0];
}

beforeEach(() => {
  focusedInput = undefined;
  jest.spyOn(Keyboard, "dismiss").mockImplementation(() => {
    // Both are native events, which arrive after the call.
    setTimeout(() => {
      moveFocus();
      isKeyboardVisible.set(false);
    });
  });
});
