/** Follows `next` from the first page of `path` to the last, and returns every item. */
export async function readAllPages(client, path, parameters = {}) {
  const items = [];
  let after;
  do {
    const query = new URLSearchParams({ ...parameters, ...(after && { after }) });
    const { body } = await client.get(`${path}?${query}`);
    items.push(...body.items);
    after = body.next;
  } while (after);
  return items;
}
