// A refused request may count toward a limit or consume a challenge, and a timer drains reminders.
const IGNORED_TABLES = [
  "request_counts",
  "sign_in_codes",
  "wrong_guesses",
  "passkey_challenges",
  "complaint_reminders",
];

/** Returns a checksum of the rows of every table, by table name. */
export async function getTableChecksums(backOffice) {
  const tables = await backOffice.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL ($1)",
    [IGNORED_TABLES],
  );
  const selects = tables.map(({ tablename }) => {
    // Any request may renew its session's `last_used_at`.
    const row = tablename === "sessions" ? "t.id" : "t";
    return `SELECT '${tablename}' AS name, sum(hashtext(${row}::text)) AS checksum FROM "${tablename}" t`;
  });
  const rows = await backOffice.query(selects.join(" UNION ALL "));
  return Object.fromEntries(rows.map((row) => [row.name, row.checksum]));
}
