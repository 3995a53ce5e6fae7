import { hash, randomBytes } from "node:crypto";
import { connectBackOffice } from "./back-office.ts";
import { createHttpClient } from "./http-client.ts";

/** Returns the clients of a running server. `backOffice.close` ends their connections. */
export function connectToServer({ url, databaseUrl }: { url: string; databaseUrl: string }) {
  const backOffice = connectBackOffice(databaseUrl);

  /** Inserts a session, which spares a test the mailed code, and returns a client with its token. */
  async function signIn({ auth_subject: email }, deviceName?: string) {
    const token = randomBytes(32).toString("base64url");
    await backOffice.query(
      `INSERT INTO sessions (token_hash, email, vendor_id, device_name)
       VALUES ($1, normalize_email($2),
         (SELECT id FROM vendors WHERE normalize_email(auth_subject) = normalize_email($2)), $3)`,
      [hash("sha256", token), email, deviceName],
    );
    return createHttpClient(url, token);
  }

  async function signInNewVendor(columns = {}) {
    const vendor = await backOffice.addVendor(columns);
    return { vendor, client: await signIn(vendor) };
  }

  const anonymous = createHttpClient(url);
  return { url, databaseUrl, backOffice, anonymous, signIn, signInNewVendor };
}
