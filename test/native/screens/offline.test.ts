import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { respondWithError } from "../../support/fault-proxy";
import { addRound, readFigures } from "../../support/scenarios";
import {
  advanceTime,
  allowConsoleError,
  app,
  backOffice,
  getRow,
  getRows,
  getTexts,
  network,
  press,
  typeText,
} from "../support/harness";
import { advanceDate, restoreApi } from "./steps/clock";
import { getButton, getRecordElement } from "./steps/queries";

const REQUEST_TIMEOUT_MS = 15_000;
const FIRST_STOP_FIGURES = { "Morning Courier": [0, 1], "Sports Daily": [0, 1] };

let round;

beforeEach(async () => {
  round = await addRound(backOffice);
  await backOffice.addRouteStop(round.neighbour, [round.sports], { date: getTestDate(1) });
  await app.signIn(round.vendor);
});

const readKioskFigures = () => readFigures(backOffice, round.kiosk);
const getCounterInput = () => getRecordElement("Morning Courier", "record-counter-input");
const getFirstStopStatus = () => getTexts("stop-sync-status")[0];

async function saveFiveCopies() {
  await press("today-record-day");
  await typeText(getCounterInput(), "5");
  await press("record-save");
}

async function markFirstStop() {
  await press("tab-subscribers");
  await press(getRows("stop-toggle")[0]);
  expect(getFirstStopStatus()).toBe("Waiting");
}

test("a round starts from the cache when the server does not answer", async () => {
  network.holdRequests();
  await app.restart();
  await markFirstStop();

  await advanceTime(REQUEST_TIMEOUT_MS);
  expect(screen.getByTestId("offline-pill")).toHaveTextContent(/Offline – last updated/);
  await restoreApi();

  expect(getFirstStopStatus()).toBe("Sent");
  expect(await readKioskFigures()).toEqual(FIRST_STOP_FIGURES);
});

test("the day turns over offline while the app is open", async () => {
  await network.enableAirplaneMode();
  await saveFiveCopies();
  expect(getTexts("record-status")).toEqual(["Waiting"]);
  await press("screen-back");
  expect(getTexts("today-sales-total")).toEqual(["€12.50"]);

  await advanceDate(1);

  expect(getTexts("today-sales-total")).toEqual(["€0.00"]);
  await press("today-record-day");
  expect(getRow("record-row", "Sports Daily")).toBeOnTheScreen();
  await markFirstStop();
  expect(getTexts("stop-row")).toEqual([expect.stringContaining(round.neighbour.address)]);
});

test("a save that storage refuses is reported and keeps its input", async () => {
  allowConsoleError(/Failed to (store an outbox entry|write to storage)/);
  const refuseWrite = () => Promise.reject(new Error("database or disk is full"));

  await AsyncStorage.multiSet.withImplementation(refuseWrite, saveFiveCopies);

  expect(screen.getByTestId("toast")).toHaveTextContent(/Not saved: this phone’s storage is full/);
  expect(getCounterInput()).toHaveDisplayValue("5");
  expect(await readKioskFigures()).toEqual({});
});

test("an empty Not sent screen leads back to Today", async () => {
  await app.restart("/not-sent");

  await press(getButton("Done"));

  expect(screen.getByTestId("today-sales-total")).toBeOnTheScreen();
});

describe("a refused toggle", () => {
  beforeEach(async () => {
    network.interceptApi("/route-stops/", respondWithError(422, "day_in_future"));
    await press("tab-subscribers");
    await press(getRows("stop-toggle")[0]);
    await network.restore();
    await press(getButton(/A change was not sent/));
  });

  test("is listed under Not sent with its figures and the reason", () => {
    for (const text of ["22 Linden Street", "1 × Morning Courier", "This day hasn’t started"]) {
      expect(screen.getByTestId("not-sent-entry")).toHaveTextContent(text, { exact: false });
    }
  });

  test("can be sent again", async () => {
    await press(getButton("Send again"));

    expect(screen.getByText("Nothing left to send")).toBeOnTheScreen();
    expect(await readKioskFigures()).toEqual(FIRST_STOP_FIGURES);
  });

  test("is discarded only after a confirmation", async () => {
    await press("not-sent-discard");
    await press("confirm-cancel");
    expect(screen.getByTestId("not-sent-entry")).toBeOnTheScreen();

    await press("not-sent-discard");
    await press("confirm-accept");
    expect(screen.getByText("Nothing left to send")).toBeOnTheScreen();
  });
});
