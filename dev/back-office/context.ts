import type { CalendarDate } from "@dawnstand/contract";
import type { SqlClient } from "../postgres.ts";

/** One transaction, and the vendor that a simulator verb acts on. */
export interface BackOfficeContext {
  client: SqlClient;
  vendorId: string;
  vendorEmail: string;
  distributorName: string;
  timeZone: string;
  today: CalendarDate;
}

/** Returns the first row of `sql`, or throws `notFoundMessage`. */
export async function queryFirstRow<Row extends object>(
  client: SqlClient,
  sql: string,
  values: unknown[],
  notFoundMessage: string,
): Promise<Row> {
  const { rows } = await client.query<Row>(sql, values);
  if (!rows[0]) throw new Error(notFoundMessage);
  return rows[0];
}

export async function createBackOfficeContext(
  client: SqlClient,
  email: string,
): Promise<BackOfficeContext> {
  const vendor = await queryFirstRow<Omit<BackOfficeContext, "client">>(
    client,
    `SELECT vendors.id AS "vendorId", auth_subject AS "vendorEmail", get_today(vendors.id) AS today,
            distributors.name AS "distributorName", time_zone AS "timeZone"
     FROM vendors JOIN distributors ON distributors.id = distributor_id
     WHERE normalize_email(auth_subject) = normalize_email($1)`,
    [email],
    `No vendor has the e-mail address ${email}`,
  );
  return { client, ...vendor };
}
