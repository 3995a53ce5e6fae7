import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { readManual } from "../../../dev/back-office/manual.ts";
import { getTestDate } from "../../support/back-office.ts";
import { setUpThreeVendors } from "./three-vendors.ts";

const { backOffice, manual, vendors } = await setUpThreeVendors();
const [marta, omar] = vendors;
const today = getTestDate();
const north = await backOffice.addProduct(marta, { title: "Local News", barcode: "9771234567003" });
const south = await backOffice.addProduct(marta, {
  title: "Local News",
  barcode: "9772049363002",
  publication_code: "LN-S",
});

const createAllocationRow = ({ vendor = omar.email, stand = "station", title = "Sports Daily" }) =>
  `${today},,${vendor},${stand},${title},${today},5`;
const createRouteRow = ({ subscriber = "C-7", date = today }) =>
  `${date},${omar.email},1,${subscriber},Sports Daily,${today},1`;
const createPaymentRow = ({ vendor = omar.email, reference = "bank-1", credit = "10" }) =>
  `${vendor},${reference},${today},Bank transfer,,${credit},,,`;
const createSubscriberRow = ({ vendor = omar.email }) =>
  `${vendor},C-9,N. Vega,,9 Pier,,,Gate 4471`;

async function expectRefusal(runRecipe, message) {
  const { tables: expected } = await manual.readDatabaseState();
  await expect(runRecipe()).rejects.toThrow(message);
  expect((await manual.readDatabaseState()).tables).toEqual(expected);
}

const ROW_FACTORIES = {
  "Allocate copies": createAllocationRow,
  "Publish routes": createRouteRow,
  "Post movements": createPaymentRow,
  "Add or update subscribers": createSubscriberRow,
};

test.each([
  [
    "Add or update subscribers",
    { vendor: "mrata@example.com" },
    "unknown vendor: 'mrata@example.com'",
  ],
  ["Allocate copies", { vendor: "" }, "unknown vendor: NULL"],
  [
    "Allocate copies",
    { stand: "Station Square" },
    "unknown stand of omar@example.com: 'Station Square'",
  ],
  [
    "Allocate copies",
    { title: "Sprots" },
    `unknown publication with edition_date '${today}': 'Sprots'`,
  ],
  ["Allocate copies", { title: "Local News" }, /ambiguous publication .* 'Local News'/],
  ["Publish routes", { subscriber: "C-8" }, "unknown subscriber of omar@example.com: 'C-8'"],
  ["Publish routes", { date: "03/04/2027" }, 'line 3, column date: "03/04/2027"'],
  ["Post movements", { vendor: "nobody@example.com" }, "unknown vendor: 'nobody@example.com'"],
  ["Post movements", { reference: "bank-2", credit: "1.250" }, "input_credit_check"],
  ["Post movements", { credit: "20" }, "bank-1) already exists"],
])("%s writes nothing when its second row has %j", async (heading, mistake, message) => {
  const rows = [{}, mistake].map(ROW_FACTORIES[heading]);
  await expectRefusal(() => manual.runRows(heading, rows), message);
});

test.each([
  ["Add or update vendors", "Harbor Press,new@example.com,New,,25,yes"],
  ["Publish news", `Harbor Press,${today} 04:00,product,Title,`],
  ["Publish return forms", `Harbor Press,${today},${today},${today} 23:00`],
])("%s refuses an unknown distributor", async (heading, row) => {
  await expectRefusal(() => manual.runRows(heading, [row]), "unknown distributor: 'Harbor Press'");
});

const unknownId = randomUUID();

test.each([
  [
    "Dispatch",
    `line_id,number,vendor,stand,title,edition_date,ordered,packed\n${unknownId},,,,,,,1`,
  ],
  ["Answer", `thread_type,thread_id,reference,body,state\norder_complaint,${unknownId},a,Hello,`],
  [
    "Check returns",
    `return_id,product_id,vendor,title,edition_date,sent,counted,note\n${unknownId},${north.id},,,,,1,`,
  ],
])("%s names an unknown id", async (heading, csv) => {
  await expectRefusal(() => manual.runFile(heading, csv), unknownId);
});

test("a file with its columns in another order is refused", async () => {
  const csv = manual
    .createFile("Post movements", [createPaymentRow({})])
    .replace("debit,credit", "credit,debit");
  await expectRefusal(() => manual.runFile("Post movements", csv), "column name mismatch");
});

test("a return form without editions is refused", async () => {
  const row = "Harbour Press,2001-01-01,2001-01-07,2001-01-09 12:00";
  await expectRefusal(
    () => manual.runRows("Publish return forms", [row]),
    "no edition went off sale",
  );
});

test("keys match whatever their case and outer spaces", async () => {
  const keys = { vendor: " Marta@Example.com", stand: "STATION ", title: " sports daily" };
  await manual.runRows("Allocate copies", [createAllocationRow(keys)]);
  expect((await marta.getBody("/orders")).items).toMatchObject([{ item_count: 5 }]);
});

test.each([
  ["barcode", north.barcode, north],
  ["publication_code", "ln-s", south],
  ["product id", north.id, north],
])("the %s tells apart two publications with one title", async (_name, title, expected) => {
  await manual.runRows("Allocate copies", [createAllocationRow({ title })]);
  const [{ id }] = (await omar.getBody("/orders")).items;
  expect((await omar.getBody(`/orders/${id}`)).lines).toMatchObject([{ product_id: expected.id }]);
});

test("a return form is alphabetical in any database locale", async () => {
  const edition_date = "2020-05-04";
  const products = await Promise.all(
    ["auto motor", "Época", "Zeit"].map((title) =>
      backOffice.addProduct(marta, { title, edition_date }),
    ),
  );
  await manual.runRows("Publish return forms", ["Harbour Press,2020-05-04,2020-05-10,2020-05-12"]);
  expect(
    await backOffice.query("SELECT product_ids FROM return_forms WHERE period_start = $1", [
      edition_date,
    ]),
  ).toEqual([{ product_ids: products.map((product) => product.id) }]);
});

test("every example file of the manual loads", async () => {
  await backOffice.query("DELETE FROM products WHERE title = 'Morning Courier'");
  await backOffice.addProduct(marta, { edition_date: "2027-01-07" });
  const { headings, getRecipe } = readManual();
  for (const heading of headings.filter((candidate) => getRecipe(candidate).csv)) {
    await manual.runFile(heading);
  }
  expect((await marta.getBody("/subscriber-complaints")).items).toMatchObject([
    { issue_date: "2027-01-07", subscriber: { name: "J. Okafor" } },
  ]);
});
