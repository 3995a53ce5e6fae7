import { getTestDate } from "../../support/back-office.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpManualRunner } from "./manual-runner.ts";

const DISCOUNT_PERCENTS = { marta: "25", omar: "20", pia: "" };

/**
 * Sets up three vendors by the manual. Each has the stand "station" and the subscribers C-1042 and
 * C-7. Pia has no discount. Morning Courier (2.50) and Sports Daily (1.80) have an edition for
 * yesterday, today and tomorrow. Await it at a file's top level.
 */
export async function setUpThreeVendors() {
  const server = await setUpTestServer();
  const manual = await setUpManualRunner(server);
  const { backOffice } = server;
  const names = Object.keys(DISCOUNT_PERCENTS);
  const runForEachVendor = (heading, createRows) =>
    manual.runRows(
      heading,
      names.flatMap((name) => createRows(`${name}@example.com`, name)),
    );

  await manual.runFile("Add a distributor");
  await runForEachVendor("Add or update vendors", (email, name) => [
    `Harbour Press,${email},${name},,${DISCOUNT_PERCENTS[name]},yes`,
  ]);
  await runForEachVendor("Add stands", (email) => [
    `${email},station,Station Square,+12025550110,1 Station Square,43.4,-3.8`,
  ]);
  await runForEachVendor("Add or update subscribers", (email, name) => [
    `${email},C-1042,First of ${name},,1 Mill Road,,,`,
    `${email},C-7,Second of ${name},,2 Mill Road,,,`,
  ]);

  const [distributor] = await backOffice.query("SELECT id FROM distributors");
  const products = await backOffice.insertMany(
    "products",
    [-1, 0, 1].flatMap((dayOffset) =>
      Object.entries({ "Morning Courier": "2.50", "Sports Daily": "1.80" }).map(
        ([title, price]) => ({
          distributor_id: distributor.id,
          title,
          price,
          edition: 10 + dayOffset,
          edition_date: getTestDate(dayOffset),
        }),
      ),
    ),
  );
  const getProductId = (title, date) =>
    products.find((product) => product.title === title && product.edition_date === date).id;

  async function signIn(name) {
    const email = `${name}@example.com`;
    const client = await server.signIn({ auth_subject: email });
    const getBody = async (url) => (await client.get(url)).body;
    const { id, distributor_id } = await getBody("/me");
    const [stand] = (await getBody("/points-of-sale")).items;
    return { id, distributor_id, email, client, stand, getBody };
  }

  const vendors = await Promise.all(names.map(signIn));
  return { server, backOffice, manual, vendors, getProductId };
}
