import { randomUUID } from "node:crypto";

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Sends `attemptCount` codes in parallel, all different from `correctCode`. */
export function sendWrongCodes(client, email, correctCode, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, (_, index) => {
      const code = String((Number(correctCode) + index + 1) % 1_000_000).padStart(6, "0");
      return client.post("/auth/verify", { email, code });
    }),
  );
}

export async function backdateCodes(backOffice, interval) {
  for (const table of ["sign_in_codes", "wrong_guesses"]) {
    await backOffice.query(`UPDATE ${table} SET created_at = created_at - $1::interval`, [
      interval,
    ]);
  }
}
