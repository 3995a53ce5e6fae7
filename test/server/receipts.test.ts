import { mkdir, mkdtemp, rm, symlink, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, describe, expect, test } from "vitest";
import { readPdfText } from "../support/read-pdf.ts";
import { setUpTestServer } from "../support/test-server.ts";

const rootDirectory = await mkdtemp(join(tmpdir(), "dawnstand-receipts-"));
const receiptsDirectory = join(rootDirectory, "receipts");
const outsideFile = join(rootDirectory, "receipts-outside.pdf");
await mkdir(join(receiptsDirectory, "2026"), { recursive: true });
await writeFile(join(receiptsDirectory, "2026", "invoice 7.pdf"), "%PDF-1.4 stored");
await writeFile(outsideFile, "%PDF-1.4 outside");
await symlink(outsideFile, join(receiptsDirectory, "link.pdf"));
afterAll(() => rm(rootDirectory, { recursive: true }));

const server = await setUpTestServer({ RECEIPTS_DIR: receiptsDirectory });
const { backOffice } = server;

async function requestReceipt(movementColumns, { query = "", vendorColumns = {} } = {}) {
  const { vendor, client } = await server.signInNewVendor(vendorColumns);
  const movement = await backOffice.addMovement(vendor, movementColumns);
  return client.get(`/movements/${movement.id}/receipt${query}`);
}

describe("a drawn receipt", () => {
  test("names both parties and states the movement", async () => {
    const response = await requestReceipt({ date: "2026-01-07", concept: "Fee", debit: "30.00" });
    const text = await readPdfText(response.body);

    expect(response.headers.get("content-type")).toBe("application/pdf");
    expect(text).toContain("Harbour Press");
    expect(text).toContain("Marta Ibarra");
    expect(text).toContain("Debited to your account\n€30.00");
    expect(text).toContain("7 Jan 2026 Fee €30.00 €0.00");
  });

  test("names the account by its e-mail address, and prints no UUID", async () => {
    const { body } = await requestReceipt(
      {},
      { vendorColumns: { auth_subject: "receipt@example.com" } },
    );
    const text = await readPdfText(body);

    expect(text).toContain("Vendor account\nreceipt@example.com");
    expect(text).not.toMatch(/[0-9a-f]{8}-[0-9a-f]{4}/);
  });

  test("names the order behind the movement", async () => {
    const { vendor, client } = await server.signInNewVendor();
    const product = await backOffice.addProduct(vendor);
    const pointOfSale = await backOffice.addPointOfSale(vendor);
    const order = await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 1 }]);
    const movement = await backOffice.addMovement(vendor, { order_id: order.id });

    const { body } = await client.get(`/movements/${movement.id}/receipt`);
    expect(await readPdfText(body)).toContain(`Order\n${order.number}`);
  });

  test("follows the requested locale", async () => {
    const { body } = await requestReceipt({ credit: "12345.60" }, { query: "?locale=es-ES" });
    expect(await readPdfText(body)).toContain("Abonado en tu cuenta\n12.345,60 €");
  });

  test("shows a large amount whole", async () => {
    const { body } = await requestReceipt({ credit: "12345678901.23" });
    expect(await readPdfText(body)).toContain("Credited to your account\n€12,345,678,901.23");
  });

  test("draws Polish, Cyrillic and a narrow no-break space", async () => {
    const { body } = await requestReceipt({ concept: "Łódź Привет 1\u202F000,00 €" });
    expect(await readPdfText(body)).toContain("Łódź Привет 1 000,00 €");
  });

  test.each(["华新报 東京ニュース", "محمد", "עיתון", "📰 → ✅"])("draws %s", async (name) => {
    const { body } = await requestReceipt({}, { vendorColumns: { name } });
    expect(await readPdfText(body)).toContain(name);
  });

  test("shows markup and line breaks as typed, and keeps them out of the headers", async () => {
    const typedText = `<b>&'"\nsecond line`;
    const response = await requestReceipt(
      { concept: `Fee ${typedText}` },
      { vendorColumns: { name: `Kiosk ${typedText}` } },
    );
    const text = await readPdfText(response.body);

    expect(text).toContain(`Fee ${typedText}`);
    expect(text).toContain(`Kiosk ${typedText}`);
    expect(response.headers.get("content-disposition")).toMatch(
      /^attachment; filename="receipt-[0-9a-f-]{36}\.pdf"$/,
    );
  });
});

describe("a stored receipt", () => {
  test("is sent unchanged", async () => {
    const { body } = await requestReceipt({ receipt_path: "2026/invoice 7.pdf" });
    expect(body.toString()).toBe("%PDF-1.4 stored");
  });

  test.each([
    ["a missing file", "2026/missing.pdf"],
    ["a directory", "2026"],
    ["a relative path outside RECEIPTS_DIR", "../receipts-outside.pdf"],
    ["an absolute path outside RECEIPTS_DIR", outsideFile],
    ["a link out of RECEIPTS_DIR", "link.pdf"],
  ])("is refused for %s", async (_description, receiptPath) => {
    const response = await requestReceipt({ receipt_path: receiptPath });
    expect(response).toMatchObject({ status: 422, body: { code: "receipt_unavailable" } });
  });
});
