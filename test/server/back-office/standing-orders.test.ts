import { getWeekday } from "@dawnstand/contract";
import { beforeEach, describe, expect, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { answerRequests, createQuantities } from "../../support/scenarios/regular-supply.ts";
import { setUpThreeVendors } from "./three-vendors.ts";

const { backOffice, manual, vendors, getProductId } = await setUpThreeVendors();
const [marta, omar] = vendors;
const tomorrow = getTestDate(1);

beforeEach(() =>
  backOffice.query(
    "DELETE FROM standing_orders; DELETE FROM orders; UPDATE points_of_sale SET closed_at = NULL",
  ),
);

/** Asks for `copies` of tomorrow's Morning Courier, and 40 on the other weekdays. */
const sendRequest = ({ client, stand }, copies, fields = {}) =>
  client.put("/standing-orders", {
    pos_id: stand.id,
    product_id: getProductId("Morning Courier", getTestDate(-1)),
    from_date: tomorrow,
    quantities: createQuantities({ [getWeekday(tomorrow)]: copies }),
    ...fields,
  });

describe("answering", () => {
  const runDecisions = (csv) => manual.runFile("Confirm or decline standing orders", csv);
  const getOrder = async ({ getBody }) => (await getBody("/standing-orders")).items[0];

  async function createDecisions(answer, note = "") {
    await manual.runFile("List standing orders");
    return (await manual.readOutputFile("requests.csv")).replaceAll(",,\n", `,${answer},${note}\n`);
  }

  beforeEach(() => sendRequest(marta, 35));

  test.each([
    [" Confirmed ", { state: "confirmed", note: "Noted." }],
    ["declined", { state: "declined", note: "Noted." }],
    ["", { state: "requested", note: null }],
  ])("with %j gives %j", async (answer, expected) => {
    await runDecisions(await createDecisions(answer, "Noted."));
    expect(await getOrder(marta)).toMatchObject(expected);
  });

  test("skips and names a request that changed after it was listed", async () => {
    await sendRequest(omar, 20);
    const decisions = await createDecisions("confirmed");
    await sendRequest(marta, 350);

    expect(await runDecisions(decisions)).toContain(`${marta.email},station,Morning Courier`);
    expect(await getOrder(marta)).toMatchObject({ state: "requested", confirmed_quantities: null });
    expect(await getOrder(omar)).toMatchObject({ state: "confirmed" });
  });

  test("refuses a figure that was edited in the file", async () => {
    const decisions = (await createDecisions("confirmed")).replace(",35,", ",38,");
    await expect(runDecisions(decisions)).rejects.toThrow("has other figures or dates");
  });

  test("refuses to decline a confirmed request", async () => {
    const decisions = await createDecisions("confirmed");
    await runDecisions(decisions);
    await expect(runDecisions(decisions.replace("confirmed", "declined"))).rejects.toThrow(
      "cannot move from confirmed to declined",
    );
  });

  test("cannot change a request's figures", async () => {
    await expect(manual.runSql("UPDATE standing_orders SET quantities[1] = 9;")).rejects.toThrow(
      "permission denied",
    );
  });
});

describe("allocating", () => {
  const allocateStanding = () =>
    manual.runRows("Allocate standing orders", [`Harbour Press,${tomorrow}`]);
  const allocateFile = ({ title = "Morning Courier", extraRun = "", date = tomorrow } = {}) =>
    manual.runRows("Allocate copies", [
      `${date},${extraRun},${marta.email},station,${title},${tomorrow},50`,
    ]);

  async function confirmCopies(vendor, copies, fields = {}) {
    await sendRequest(vendor, copies, fields);
    await answerRequests(backOffice, vendor, "confirmed");
  }

  async function listAllocatedCopies(vendor = marta) {
    const sql = "SELECT qty FROM order_lines WHERE order_vendor_id = $1 ORDER BY qty";
    return (await backOffice.query(sql, [vendor.id])).map((line) => line.qty);
  }

  beforeEach(() => confirmCopies(marta, 35));

  test("gives every vendor the confirmed copies of that weekday", async () => {
    await confirmCopies(omar, 20);
    await allocateStanding();
    expect(await Promise.all(vendors.map(listAllocatedCopies))).toEqual([[35], [20], []]);
  });

  test.each([
    ["a waiting request", () => sendRequest(marta, 10), [35]],
    [
      "a change from a later date",
      () => confirmCopies(marta, 10, { from_date: getTestDate(2) }),
      [35],
    ],
    ["a pause", () => confirmCopies(marta, 35, { pause: { from: tomorrow, to: tomorrow } }), []],
    ["closing the stand", () => marta.client.post(`/points-of-sale/${marta.stand.id}/close`), []],
  ])("after %s", async (_name, act, expected) => {
    await act();
    await allocateStanding();
    expect(await listAllocatedCopies()).toEqual(expected);
  });

  test("a second time changes nothing", async () => {
    await allocateStanding();
    const expected = await manual.readDatabaseState();
    await allocateStanding();
    expect(await manual.readDatabaseState()).toEqual(expected);
  });

  test("again applies a change that was confirmed in between", async () => {
    await allocateStanding();
    await confirmCopies(marta, 30);
    await allocateStanding();
    expect(await listAllocatedCopies()).toEqual([30]);
  });

  test("again leaves a delivered order alone, and lists the difference", async () => {
    await allocateStanding();
    await backOffice.query("UPDATE orders SET state = 'delivered'");
    await confirmCopies(marta, 30);
    expect(await allocateStanding()).toContain(`Morning Courier,${tomorrow},30,35`);
    expect(await listAllocatedCopies()).toEqual([35]);
  });

  test("refuses an unknown distributor", async () => {
    await expect(
      manual.runRows("Allocate standing orders", [`Harbor,${tomorrow}`]),
    ).rejects.toThrow("unknown distributor");
  });

  describe.each([
    ["the same edition", {}, [50]],
    ["the same edition a day early", { date: getTestDate() }, [50]],
    ["another title", { title: "Sports Daily" }, [35, 50]],
    ["an extra run", { extraRun: "noon" }, [35, 50]],
  ])("with a file that lists %s", (_name, row, expected) => {
    test("before the file", async () => {
      await allocateStanding();
      await allocateFile(row);
      expect(await listAllocatedCopies()).toEqual(expected);
    });

    test("after the file", async () => {
      await allocateFile(row);
      await allocateStanding();
      expect(await listAllocatedCopies()).toEqual(expected);
    });
  });
});
