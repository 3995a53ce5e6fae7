import { describe, expect, test } from "vitest";
import { waitForNextAttempt } from "@/src/store/outbox/drainer";
import { selectQuestions } from "@/src/store/outbox/questions";
import { selectEntries } from "@/src/store/outbox/slice";
import {
  keepRecordedFigure,
  listReplacements,
  replaceRecordedFigure,
} from "@/src/store/record-day/answers";
import { signOut } from "@/src/store/session/thunks";
import { dropResponse, handleWrites } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

/** This phone types 2 offline, while another sells 8. */
async function setUpQuestion() {
  const round = await setUpPhoneOnRound(server);
  const { phone } = round;
  phone.disconnect();
  await round.saveCourier({ counter_sold: 2 });
  await round.sellCourierElsewhere(8);
  phone.reconnect();
  await phone.waitUntilDrained();

  async function chooseOwnFigure() {
    const [question] = phone.select(selectQuestions);
    const recordedFigure = round.getCourierRow().counter_sold;
    const [replacement] = listReplacements(question.row, question.conflict, recordedFigure);
    await phone.dispatch(replaceRecordedFigure(question, replacement));
    await phone.waitUntilDrained();
  }
  return { ...round, chooseOwnFigure };
}

test("the stored figure stays, and the vendor is asked with both figures", async () => {
  const { phone, getCourierRow, readStoredCourier } = await setUpQuestion();
  expect(await readStoredCourier()).toEqual([8, 0]);
  expect(getCourierRow().counter_sold).toBe(8);
  expect(phone.select(selectQuestions)).toMatchObject([
    { row: { counter_sold: 2 }, conflict: { field: "counter_sold", stored: 8 } },
  ]);
});

test("a subscription total conflicts with the stops that another phone marked", async () => {
  const { phone, client, kiosk, secondStop, saveCourier } = await setUpPhoneOnRound(server);
  await client.put(`/route-stops/${secondStop.id}/delivery`, { delivered: true, pos_id: kiosk.id });
  await saveCourier({ subscription_delivered: 1 });
  await phone.waitUntilDrained();
  expect(phone.select(selectQuestions)).toMatchObject([
    { conflict: { field: "subscription_delivered", stored: 2 } },
  ]);
});

test("a conflict whose answer was lost is still asked", async () => {
  const { phone, saveCourier, sellCourierElsewhere } = await setUpPhoneOnRound(server);
  await sellCourierElsewhere(8);
  phone.handleRequest = handleWrites(dropResponse);
  await saveCourier({ counter_sold: 2 });
  await phone.dispatch(waitForNextAttempt());
  phone.reconnect();
  await phone.waitUntilDrained();
  expect(phone.select(selectQuestions)).toHaveLength(1);
});

describe("an open question", () => {
  test("outlives a later read and a restart", async () => {
    const { phone, kiosk, sellCourier } = await setUpQuestion();
    await sellCourier(1);
    await phone.waitUntilDrained();
    await phone.fetchLog(kiosk);
    await phone.waitUntil((state) => selectEntries(state).length < 2);
    await phone.restart();
    expect(phone.select(selectQuestions)).toHaveLength(1);
  });

  test("outlives a sign-out", async () => {
    const { phone, vendor } = await setUpQuestion();
    phone.dispatch(signOut());
    await phone.signIn(vendor);
    expect(phone.select(selectQuestions)).toHaveLength(1);
  });

  test("is closed for good by keeping the recorded figure", async () => {
    const { phone, readStoredCourier } = await setUpQuestion();
    await phone.dispatch(keepRecordedFigure(phone.select(selectQuestions)[0]));
    await phone.restart();
    expect(phone.select(selectQuestions)).toEqual([]);
    expect(await readStoredCourier()).toEqual([8, 0]);
  });

  test("is closed by typing that figure again", async () => {
    const { phone, saveCourier } = await setUpQuestion();
    await saveCourier({ counter_sold: 10 });
    expect(phone.select(selectQuestions)).toEqual([]);
  });
});

describe("choosing the typed figure", () => {
  test("stores it and empties the outbox", async () => {
    const { phone, kiosk, chooseOwnFigure, readStoredCourier } = await setUpQuestion();
    await chooseOwnFigure();
    await phone.fetchLog(kiosk);
    await phone.waitUntil((state) => selectEntries(state).length === 0);
    expect(await readStoredCourier()).toEqual([2, 0]);
  });

  test("keeps the sales made since the question arose", async () => {
    const { sellCourier, chooseOwnFigure, readStoredCourier } = await setUpQuestion();
    await sellCourier(30);
    await chooseOwnFigure();
    expect(await readStoredCourier()).toEqual([32, 0]);
  });

  test("asks again after a sale that this phone has not seen", async () => {
    const { phone, sellCourierElsewhere, chooseOwnFigure } = await setUpQuestion();
    await phone.waitUntil(({ api }) =>
      Object.values(api.queries).every((query) => query.status !== "pending"),
    );
    await sellCourierElsewhere(1);
    await chooseOwnFigure();
    expect(phone.select(selectQuestions)).toMatchObject([{ conflict: { stored: 9 } }]);
  });
});
