import type { EntityManager } from "typeorm";
import { PointOfSaleEntity } from "../database/entities/point-of-sale.entity.ts";
import { NotFoundError, type VendorScope } from "../http/index.ts";

/** Throws a 404 unless `posId` is one of the vendor's points of sale. */
export async function assertOwnPointOfSale(
  manager: EntityManager,
  scope: VendorScope,
  posId: string,
): Promise<void> {
  const isOwn = await manager.existsBy(PointOfSaleEntity, { id: posId, vendor_id: scope.vendorId });
  if (!isOwn) throw new NotFoundError();
}
