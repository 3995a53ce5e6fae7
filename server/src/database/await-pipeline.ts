/**
 * Awaits statements that were started together in one transaction. Its connection runs them in that
 * order, in one round trip. A failure aborts the later statements, so this throws the earliest error.
 */
export async function awaitPipeline<Statements extends readonly Promise<unknown>[] | []>(
  statements: Statements,
) {
  await Promise.allSettled(statements);
  return Promise.all(statements);
}
