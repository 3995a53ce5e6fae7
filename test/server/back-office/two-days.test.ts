import { expect, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { createQuantities } from "../../support/scenarios/regular-supply.ts";
import { setUpThreeVendors } from "./three-vendors.ts";

const { backOffice, manual, vendors, getProductId } = await setUpThreeVendors();
const [marta, omar, pia] = vendors;
const [yesterday, today, tomorrow] = [-1, 0, 1].map((dayOffset) => getTestDate(dayOffset));

const runForEachVendor = (heading, createRows) =>
  manual.runRows(
    heading,
    vendors.flatMap(({ email }) => createRows(email)),
  );

async function actAsEachVendor(sendRequest) {
  for (const response of await Promise.all(vendors.map(sendRequest))) {
    expect(response.status, JSON.stringify(response.body)).toBeLessThan(300);
  }
}

/** Each vendor asks for the 40 copies of Morning Courier that the allocation file also lists. */
async function confirmStandingOrders() {
  await actAsEachVendor(({ client, stand }) =>
    client.put("/standing-orders", {
      pos_id: stand.id,
      product_id: getProductId("Morning Courier", today),
      from_date: today,
      quantities: createQuantities(),
    }),
  );
  await manual.runFile("List standing orders");
  const requests = await manual.readOutputFile("requests.csv");
  await manual.runFile(
    "Confirm or decline standing orders",
    requests.replaceAll(",,\n", ",confirmed,\n"),
  );
}

async function publishDay(date) {
  await manual.runRows("Allocate standing orders", [`Harbour Press,${date}`]);
  await runForEachVendor("Allocate copies", (email) => [
    `${date},,${email},station,Morning Courier,${date},40`,
  ]);
  await runForEachVendor("Publish routes", (email) => [
    `${date},${email},1,C-1042,Morning Courier,${date},2`,
    `${date},${email},2,C-7,Morning Courier,${date},1`,
  ]);
  await manual.runRows("Publish news", [`Harbour Press,${date} 04:00,delivery,Vans run late,`]);
}

/** Each vendor orders 10 copies of Sports Daily, and gets 7. */
async function fulfilOrders(date) {
  const lines = [{ product_id: getProductId("Sports Daily", today), qty: 10 }];
  await actAsEachVendor(({ client, stand }) =>
    client.post("/orders", { pos_id: stand.id, type: "store", lines, submit: true }),
  );
  await actAsEachVendor(({ client, stand }) =>
    client.put(`/points-of-sale/${stand.id}`, { ...stand, version: undefined, name: date }),
  );
  await manual.runFile("Pick");
  const picks = await manual.readOutputFile("picks.csv");
  await manual.runFile("Dispatch", picks.replaceAll(",10,10\n", ",10,7\n"));
  await manual.runFile("Deliver");
  await manual.runFile("Bill");
}

async function handleComplaints(date) {
  await actAsEachVendor(async ({ client, stand, getBody }) => {
    const [stop] = (await getBody(`/route-stops?date=${date}`)).items;
    return client.put(`/route-stops/${stop.id}/delivery`, { delivered: true, pos_id: stand.id });
  });
  await runForEachVendor("Pass on subscribers' messages", (email) => [
    `call-${date},${email},C-7,${date},Morning Courier,${date},No paper.`,
  ]);
  await actAsEachVendor(async ({ client, getBody }) => {
    const [complaint] = (await getBody("/subscriber-complaints")).items;
    return client.post(`/subscriber-complaints/${complaint.id}/resolve`);
  });
  await actAsEachVendor(async ({ client, getBody }) => {
    const [{ id }] = (await getBody("/orders")).items;
    const line_ids = (await getBody(`/orders/${id}`)).lines.map((line) => line.id);
    return client.post("/order-complaints", {
      order_id: id,
      reason: "missing",
      line_ids,
      text: "3 short",
    });
  });
  const threads = (await manual.runFile("Read what vendors wrote")).match(
    /^order_complaint,[^,]+/gm,
  );
  const answers = threads.map((thread) => `${thread},answer-1,They were not billed.,resolved\n`);
  await manual.runFile("Answer", `thread_type,thread_id,reference,body,state\n${answers.join("")}`);
}

/** Each vendor returns 6 copies of Morning Courier, and 5 are counted. */
async function settleReturns(date) {
  await manual.runRows("Publish return forms", [`Harbour Press,${date},${date},${tomorrow} 12:00`]);
  await actAsEachVendor(async ({ client, getBody }) => {
    const form = (await getBody("/return-forms")).items.find((item) => item.period_end === date);
    const lines = [{ product_id: getProductId("Morning Courier", date), qty: 6 }];
    return client.post("/returns", { form_id: form.id, lines, submit: true });
  });
  await manual.runFile("List returns to count");
  const sent = await manual.readOutputFile("returns.csv");
  await manual.runFile("Check returns", sent.replaceAll(",6,6,\n", ",6,5,One was torn.\n"));
  await manual.runFile("Credit returns");
  await runForEachVendor("Post movements", (email) => [
    `${email},bank-${date},${date},Bank transfer,,50,,,`,
  ]);
}

await confirmStandingOrders();
await publishDay(yesterday);
for (const [date, nextDate] of [
  [yesterday, today],
  [today, tomorrow],
]) {
  await fulfilOrders(date);
  await handleComplaints(date);
  await settleReturns(date);
  await publishDay(nextDate);
}

test("running every recipe of both days a second time changes nothing", async () => {
  const expected = await manual.readDatabaseState();
  for (const { heading, csv } of [...manual.history]) {
    await manual.runFile(heading, csv);
    expect(await manual.readDatabaseState(), heading).toEqual(expected);
  }
});

test.each([
  // 2 days of 50 + 5 × 1.88 − 40 × 1.88 − 7 × 1.35
  ["25%", marta, "-50.50"],
  // 2 days of 50 + 5 × 2.00 − 40 × 2.00 − 7 × 1.44
  ["20%", omar, "-60.16"],
])("a vendor with a discount of %s is billed and credited at cost", async (_, vendor, balance) => {
  expect(await vendor.getBody("/movements")).toMatchObject({ balance });
});

test("a vendor without a discount is neither billed nor credited", async () => {
  const { items } = await pia.getBody("/movements");
  expect(items.map((movement) => movement.concept)).toEqual(["Bank transfer", "Bank transfer"]);
});

test.each([
  ["Bill", 4],
  ["Credit returns", 2],
])("%s lists what has an unknown cost", async (heading, rowCount) => {
  const output = await manual.runFile(heading);
  expect(output.match(/^\w+@example.com/gm)).toEqual(Array(rowCount).fill(pia.email));
});

test("a bill is due 14 days after the delivery", async () => {
  expect(
    await backOffice.query("SELECT DISTINCT due_date FROM account_movements WHERE debit > 0"),
  ).toEqual([{ due_date: getTestDate(14) }]);
});

test("tomorrow's allocation stays dispatched", async () => {
  await manual.runFile("Deliver");
  expect((await marta.getBody("/orders?state=dispatched")).items).toMatchObject([
    { origin: "allocation", item_count: 40 },
  ]);
});

test("an answer closes its order complaint", async () => {
  const { items } = await omar.getBody("/order-complaints");
  expect(items.map((complaint) => complaint.state)).toEqual(["resolved", "resolved"]);
});

test("a credited return keeps both counts and the note", async () => {
  const [stored] = await backOffice.query("SELECT * FROM returns WHERE vendor_id = $1", [marta.id]);
  expect(stored).toMatchObject({
    state: "credited",
    submitted_lines: [{ qty: 6 }],
    lines: [{ qty: 5 }],
    check_note: "One was torn.",
  });
});

test("a renamed stand keeps its code", async () => {
  expect(await manual.runFile("List stands")).toContain(`${marta.email},station,${today},`);
});

test("the role reads the balance that the vendor sees", async () => {
  expect(await manual.runFile("Read balances")).toContain(`${marta.email},marta,-50.50,0.00\n`);
});

test("the role reads a stand's stock", async () => {
  expect(await manual.runFile("Read stock")).toContain(
    `${marta.email},station,Morning Courier,${today},40,0,2,6,0,0,32\n`,
  );
});

test.each(["sign_in_codes", "sessions", "passkeys", "passkey_challenges", "idempotency_keys"])(
  "the role cannot read %s",
  async (table) => {
    await expect(manual.runSql(`SELECT * FROM ${table};`)).rejects.toThrow("permission denied");
  },
);

test("the two days ran every recipe but the erasure, which has its own tests", () => {
  expect([...manual.unusedHeadings]).toEqual(["Erase a subscriber"]);
});
