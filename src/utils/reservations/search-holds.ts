import { normalizeSearchText } from "@dawnstand/contract";
import type { Hold } from "./list-holds";

/** Returns the holds whose customer, phone or title contains every word of `searchText`. */
export function searchHolds(holds: Hold[], searchText: string): Hold[] {
  if (searchText === "") return holds;
  const words = normalizeSearchText(searchText).split(/\s+/);
  return holds.filter(({ reservation: { customer, phone, product } }) => {
    const text = normalizeSearchText([customer, phone, product.title].join(" "));
    return words.every((word) => text.includes(word));
  });
}
