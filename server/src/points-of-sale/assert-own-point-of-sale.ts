import type { EntityManager } from "typeorm";
import { prepareStatement } from "../database/index.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";

const selectPointOfSale = prepareStatement(
  "SELECT id FROM points_of_sale WHERE id = $1 AND vendor_id = $2",
);

/** Throws a 404 unless `posId` is one of the vendor's points of sale. */
export async function assertOwnPointOfSale(
  manager: EntityManager,
  scope: VendorScope,
  posId: string,
): Promise<void> {
  const rows = await selectPointOfSale(manager, [posId, scope.vendorId]);
  if (rows.length === 0) throw new NotFoundError();
}
