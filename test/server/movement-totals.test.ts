import { addDays, serializeCents } from "@dawnstand/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { withConnection } from "../../dev/postgres.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const INSERT_CREDIT = `INSERT INTO account_movements (vendor_id, date, concept, credit)
  VALUES ($1, '2026-01-15', 'Credit', 1)`;

const readBalance = async (client) => (await client.get("/movements")).body.balance;

async function readAllPages(client, parameters) {
  const items = [];
  let after = "";
  while (after !== null) {
    const { body } = await client.get(
      `/movements?${new URLSearchParams({ ...parameters, after })}`,
    );
    items.push(
      ...body.items.map(({ id, running_balance }) => ({
        id,
        running_balance,
        balance: body.balance,
      })),
    );
    after = body.next;
  }
  return items;
}

function recountMovements(vendor, from, to) {
  return backOffice.query(
    `SELECT id, running_balance, balance FROM (
       SELECT *, sum(credit - debit) OVER (ORDER BY date, seq) AS running_balance,
         sum(credit - debit) OVER () AS balance
       FROM account_movements WHERE vendor_id = $1
     ) AS movements WHERE date BETWEEN $2 AND $3 ORDER BY date DESC, seq DESC`,
    [vendor.id, from, to],
  );
}

const dateArbitrary = fc.nat(70).map((dayCount) => addDays("2025-12-20", dayCount));
const amountArbitrary = fc.bigInt({ min: 0n, max: 50_000n }).map(serializeCents);
const columnsArbitrary = fc.record({
  date: dateArbitrary,
  debit: amountArbitrary,
  credit: amountArbitrary,
});
const historyArbitrary = fc.array(
  fc.record({
    inserted: columnsArbitrary,
    updated: columnsArbitrary,
    action: fc.constantFrom("keep", "update", "delete", "reassign"),
  }),
  { minLength: 5, maxLength: 20 },
);

test("balances equal a plain recount after any inserts, updates and deletes", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const otherVendor = await backOffice.addVendor();
  const rangeArbitrary = fc.tuple(dateArbitrary, dateArbitrary).map((dates) => dates.toSorted());

  await fc.assert(
    fc.asyncProperty(historyArbitrary, rangeArbitrary, async (history, [from, to]) => {
      await backOffice.query("DELETE FROM account_movements WHERE vendor_id = $1", [vendor.id]);
      const rows = await backOffice.insertMany(
        "account_movements",
        history.map(({ inserted }) => ({ ...inserted, vendor_id: vendor.id, concept: "Entry" })),
      );
      for (const [index, { action, updated }] of history.entries()) {
        const { id } = rows[index];
        if (action === "update") {
          await backOffice.update("account_movements", id, updated);
        } else if (action === "reassign") {
          await backOffice.update("account_movements", id, { vendor_id: otherVendor.id });
        } else if (action === "delete") {
          await backOffice.query("DELETE FROM account_movements WHERE id = $1", [id]);
        }
      }

      const expected = await recountMovements(vendor, from, to);
      expect(await readAllPages(client, { from, to, limit: 3 })).toEqual(expected);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test("parallel writers lose no amount", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const insertCredits = () =>
    withConnection(server.databaseUrl, async (connection) => {
      for (let count = 0; count < 50; count++) await connection.query(INSERT_CREDIT, [vendor.id]);
    });
  await Promise.all(Array.from({ length: 4 }, insertCredits));

  expect(await readBalance(client)).toBe("200.00");
});

test("an open transaction does not block another writer of the same month", async () => {
  const { vendor, client } = await server.signInNewVendor();
  await backOffice.query(INSERT_CREDIT, [vendor.id]);
  await withConnection(server.databaseUrl, async (connection) => {
    await connection.query("BEGIN");
    await connection.query(INSERT_CREDIT, [vendor.id]);
    await backOffice.query(INSERT_CREDIT, [vendor.id]);
    expect(await readBalance(client)).toBe("2.00");
    await connection.query("COMMIT");
  });

  expect(await readBalance(client)).toBe("3.00");
});

test("a REPEATABLE READ transaction commits after another writer changed its month", async () => {
  const { vendor, client } = await server.signInNewVendor();
  await backOffice.query(INSERT_CREDIT, [vendor.id]);
  await withConnection(server.databaseUrl, async (connection) => {
    await connection.query("BEGIN ISOLATION LEVEL REPEATABLE READ; SELECT 1");
    await backOffice.query(INSERT_CREDIT, [vendor.id]);
    await connection.query(INSERT_CREDIT, [vendor.id]);
    await connection.query("COMMIT");
  });

  expect(await readBalance(client)).toBe("3.00");
});

test("successive writes keep one totals row for a month", async () => {
  const vendor = await backOffice.addVendor();
  await backOffice.query(INSERT_CREDIT, [vendor.id]);
  await backOffice.query(INSERT_CREDIT, [vendor.id]);

  const rows = await backOffice.query(
    "SELECT net FROM monthly_movement_totals WHERE vendor_id = $1",
    [vendor.id],
  );
  expect(rows).toEqual([{ net: "2.00" }]);
});

test("an upsert counts a corrected movement once", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const movement = await backOffice.addMovement(vendor, { credit: "10.00" });
  await backOffice.query(
    `INSERT INTO account_movements (id, vendor_id, date, concept, credit)
     VALUES ($1, $2, '2026-01-15', 'Corrected', 12), (DEFAULT, $2, '2026-01-15', 'New', 1)
     ON CONFLICT (id) DO UPDATE SET credit = excluded.credit`,
    [movement.id, vendor.id],
  );

  expect(await readBalance(client)).toBe("13.00");
});

test("TRUNCATE resets the balance", async () => {
  const { vendor, client } = await server.signInNewVendor();
  await backOffice.query(INSERT_CREDIT, [vendor.id]);
  await backOffice.query("TRUNCATE account_movements");

  expect(await readBalance(client)).toBe("0.00");
});
