import { getOverbilledAmount } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { readPdfText } from "../support/read-pdf.ts";
import { addStand } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** Delivers and bills 7 copies at 2.50, which cost 1.88 each at the default discount. */
async function createBilledOrder(discountPercent = 25) {
  const { vendor, pointOfSale, product } = await addStand(backOffice, {
    vendor: { discount_percent: discountPercent },
    product: { edition: 11685, edition_date: "2027-01-07" },
  });
  const order = await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 7 }]);
  const debit = await backOffice.addMovement(vendor, {
    debit: "13.16",
    due_date: "2027-01-21",
    order_id: order.id,
  });
  const client = await server.signIn(vendor);

  const checkIn = (countedQty) =>
    client.put(`/orders/${order.id}/check-in`, {
      lines: [{ line_id: order.lines[0].id, counted_qty: countedQty }],
    });
  const readReceipt = async (movement) =>
    readPdfText((await client.get(`/movements/${movement.id}/receipt`)).body);

  /** Returns the amount on the order's screen, and the one on the account's. */
  async function readOverbilledAmounts() {
    const { lines, movements } = (await client.get(`/orders/${order.id}`)).body;
    const { overbilled } = (await client.get("/movements/overview")).body;
    const listed = overbilled.find((item) => item.movement_id === debit.id);
    return [getOverbilledAmount(lines, movements), listed?.amount ?? null];
  }
  return { vendor, product, order, debit, checkIn, readReceipt, readOverbilledAmounts };
}

describe("the overbilled amount", () => {
  test.each([
    [4, "5.64"],
    [0, "13.16"],
    [7, null],
    [9, null],
  ])("of a count of %d is %s", async (countedQty, expectedAmount) => {
    const { checkIn, readOverbilledAmounts } = await createBilledOrder();
    await checkIn(countedQty);

    expect(await readOverbilledAmounts()).toEqual([expectedAmount, expectedAmount]);
  });

  test("is lowered by a credit note", async () => {
    const { vendor, order, checkIn, readOverbilledAmounts } = await createBilledOrder();
    await checkIn(4);
    await backOffice.addMovement(vendor, { credit: "3.76", order_id: order.id });

    expect(await readOverbilledAmounts()).toEqual(["1.88", "1.88"]);
  });

  test("needs a count", async () => {
    const { debit, readOverbilledAmounts } = await createBilledOrder();
    await backOffice.update("account_movements", debit.id, { debit: "99.00" });

    expect(await readOverbilledAmounts()).toEqual([null, null]);
  });

  test("is not guessed without a cost", async () => {
    const { checkIn, readOverbilledAmounts } = await createBilledOrder(null);
    await checkIn(4);

    expect(await readOverbilledAmounts()).toEqual([null, null]);
  });
});

describe("a receipt", () => {
  test("for an order lists its titles and its due date", async () => {
    const { debit, readReceipt } = await createBilledOrder();

    const text = await readReceipt(debit);
    expect(text).toContain("Morning Courier 11685 7 Jan 2027 7 €1.88 €13.16");
    expect(text).toContain("Due date\n21 Jan 2027");
  });

  test("sets the vendor's count beside the billed copies", async () => {
    const { debit, checkIn, readReceipt } = await createBilledOrder();
    await checkIn(4);

    const text = await readReceipt(debit);
    expect(text).toContain("Totals 4 7 €13.16");
    expect(text).toContain("Billed over your count\n€5.64");
  });

  test("says that a cost is unknown", async () => {
    const { debit, readReceipt } = await createBilledOrder(null);

    expect(await readReceipt(debit)).toContain("7 Unknown Unknown\nTotals 7 Unknown");
  });

  test("for a return's credit lists the copies sent and counted", async () => {
    const { vendor, product, readReceipt } = await createBilledOrder();
    const vendorReturn = await backOffice.insert("returns", {
      vendor_id: vendor.id,
      form_id: (await backOffice.addReturnForm(vendor, [product])).id,
      state: "submitted",
      lines: [{ product_id: product.id, qty: 3 }],
    });
    await backOffice.update("returns", vendorReturn.id, {
      lines: [{ product_id: product.id, qty: 2 }],
    });
    const credit = await backOffice.addMovement(vendor, {
      credit: "3.76",
      return_id: vendorReturn.id,
    });

    expect(await readReceipt(credit)).toContain("Morning Courier 11685 7 Jan 2027 3 2 €1.88 €3.76");
  });
});
