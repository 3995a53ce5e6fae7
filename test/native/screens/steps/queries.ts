import { screen, within } from "@testing-library/react-native";
import { getRow } from "../../support/harness";

export const getButton = (name: string | RegExp) => screen.getByRole("button", { name });

export const getHeading = (name: string) => screen.getByRole("heading", { name });

export const getRadio = (name: string | RegExp) => screen.getByRole("radio", { name });

/** Returns the element with `testId` in the Record day row that contains `text`. */
export function getRecordElement(text: string, testId: string) {
  return within(getRow("record-row", text)).getByTestId(testId);
}
