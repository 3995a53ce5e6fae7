import { expect, test } from "vitest";
import { splitIntoRuns } from "../../server/src/pdf/text-runs.ts";

const getRunTexts = (line) => splitIntoRuns(line).map((run) => run.text);

test("text that the base font covers is one run", () => {
  expect(getRunTexts("Łódź Привет #12 © €")).toEqual(["Łódź Привет #12 © €"]);
});

test("each change of script starts a run", () => {
  expect(getRunTexts("Kiosk 华新报📰")).toEqual(["Kiosk ", "华新报", "📰"]);
});

test("right-to-left words are ordered from the last to the first", () => {
  expect(getRunTexts("جريدة الصباح 12")).toEqual(["12 ", "الصباح", " ", "جريدة"]);
});

test("brackets still enclose a right-to-left word", () => {
  expect(getRunTexts("עיתון (בוקר)")).toEqual(["(", "בוקר", ") ", "עיתון"]);
});
