import { randomUUID } from "node:crypto";
import { addDays, getToday, WEEKDAYS } from "@dawnstand/contract";
import { createPool, insertRows } from "../../dev/postgres.ts";

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a fixed-offset zone in which it is about noon, so that no test runs over midnight. */
function getNoonTimeZone() {
  // The sign in an Etc/GMT name is the reverse of its UTC offset.
  const hoursBehindUtc = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? "" : "+"}${hoursBehindUtc}`;
}

export const TEST_TIME_ZONE = getNoonTimeZone();

/** Returns the date `dayOffset` days from today in `TEST_TIME_ZONE`. */
export function getTestDate(dayOffset = 0) {
  return addDays(getToday({ now: new Date(), timeZone: TEST_TIME_ZONE }), dayOffset);
}

export function getTestInstant(dayOffset = 0) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString();
}

/** Writes rows by SQL, as the back office does. Each `columns` argument overrides the defaults. */
export function connectBackOffice(databaseUrl, poolSize = 2) {
  const pool = createPool(databaseUrl, poolSize);
  // Dropping the test database ends idle connections, which pg reports as an "error" event.
  pool.on("error", () => {});

  const query = async (sql, values?) => (await pool.query(sql, values)).rows;
  const insertMany = (table, rows) => insertRows(pool, table, rows);
  const insert = async (table, row) => (await insertMany(table, [row]))[0];

  async function update(table, id, columns) {
    const names = Object.keys(columns).join(", ");
    const [row] = await query(
      `UPDATE ${table} SET (${names}) = (SELECT ${names} FROM jsonb_populate_record(NULL::${table}, $2))
       WHERE id = $1 RETURNING *`,
      [id, JSON.stringify(columns)],
    );
    return row;
  }

  const addDistributor = (columns = {}) =>
    insert("distributors", {
      name: "Harbour Press",
      time_zone: TEST_TIME_ZONE,
      currency: "EUR",
      ...columns,
    });

  const addVendor = async (columns = {}) =>
    insert("vendors", {
      auth_subject: `vendor-${randomUUID()}@example.com`,
      name: "Marta Ibarra",
      phone: "+15550100100",
      distributor_id: columns.distributor_id ?? (await addDistributor()).id,
      ...columns,
    });

  const addPointOfSale = (vendor, columns = {}) =>
    insert("points_of_sale", {
      vendor_id: vendor.id,
      name: "Station Square",
      phone: "+15550100101",
      address: "1 Station Square",
      lat: 40.4168,
      lng: -3.7038,
      hours: Object.fromEntries(WEEKDAYS.map((day) => [day, { open: "05:00", close: "14:00" }])),
      ...columns,
    });

  const addProduct = (vendor, columns = {}) =>
    insert("products", {
      distributor_id: vendor.distributor_id,
      barcode: "9771234567003",
      title: "Morning Courier",
      description: "Daily newspaper",
      edition: 1,
      edition_date: getTestDate(),
      price: "2.50",
      kind: "current",
      orderable: true,
      ...columns,
    });

  /** `lines` are `{ product_id, qty, delivered_qty?, note? }`. The order is delivered by default. */
  async function addOrder(pointOfSale, lines, columns = {}) {
    const order = await insert("orders", {
      vendor_id: pointOfSale.vendor_id,
      pos_id: pointOfSale.id,
      type: "store",
      state: "delivered",
      ...columns,
    });
    const rows = lines.map((line) => ({
      order_id: order.id,
      delivered_qty: null,
      note: null,
      ...line,
    }));
    return { ...order, lines: await insertMany("order_lines", rows) };
  }

  const addDailyLog = (pointOfSale, product, columns = {}) =>
    insert("daily_logs", {
      vendor_id: pointOfSale.vendor_id,
      pos_id: pointOfSale.id,
      product_id: product.id,
      date: getTestDate(),
      ...columns,
    });

  const addReservation = (pointOfSale, product, columns = {}) =>
    insert("reservations", {
      id: randomUUID(),
      vendor_id: pointOfSale.vendor_id,
      pos_id: pointOfSale.id,
      product_id: product.id,
      customer: "Mrs Alonso",
      start_date: getTestDate(),
      ...columns,
    });

  const addSubscriber = (vendor, columns = {}) =>
    insert("subscribers", {
      vendor_id: vendor.id,
      name: "J. Okafor",
      phone: "+15550100123",
      address: "22 Linden Street",
      lat: 40.418,
      lng: -3.702,
      ...columns,
    });

  const addRouteStop = (subscriber, products, columns = {}) =>
    insert("route_stops", {
      vendor_id: subscriber.vendor_id,
      subscriber_id: subscriber.id,
      date: getTestDate(),
      seq: 1,
      product_ids: products.map((product) => product.id),
      ...columns,
    });

  const addSubscriberComplaint = (subscriber, product, columns = {}) =>
    insert("subscriber_complaints", {
      vendor_id: subscriber.vendor_id,
      subscriber_id: subscriber.id,
      product_id: product.id,
      issue_date: getTestDate(),
      ...columns,
    });

  const addMessage = (complaint, columns = {}) =>
    insert("messages", {
      thread_type: complaint.order_id ? "order_complaint" : "subscriber_complaint",
      thread_id: complaint.id,
      author: complaint.order_id ? "distributor" : "subscriber",
      body: "No paper this morning.",
      ...columns,
    });

  const addNews = (vendor, columns = {}) =>
    insert("news", {
      distributor_id: vendor.distributor_id,
      topic: "product",
      title: "Weekend supplement moves to Friday",
      body: "It comes inside Friday's paper from now on.",
      ...columns,
    });

  const addMovement = (vendor, columns = {}) =>
    insert("account_movements", {
      vendor_id: vendor.id,
      date: getTestDate(),
      concept: "Bank transfer",
      ...columns,
    });

  const addReturnForm = (vendor, products, columns = {}) =>
    insert("return_forms", {
      distributor_id: vendor.distributor_id,
      period_start: getTestDate(-7),
      period_end: getTestDate(-1),
      product_ids: products.map((product) => product.id),
      deadline: getTestInstant(2),
      ...columns,
    });

  return {
    pool,
    query,
    insert,
    insertMany,
    update,
    addDistributor,
    addVendor,
    addPointOfSale,
    addProduct,
    addOrder,
    addDailyLog,
    addReservation,
    addSubscriber,
    addRouteStop,
    addSubscriberComplaint,
    addMessage,
    addNews,
    addMovement,
    addReturnForm,
    close: () => pool.end(),
  };
}
