import {
  createWeeklyHours,
  idSchema,
  isStorableText,
  type Page,
  type PageQuery,
  type PointOfSale,
  type PointOfSaleInput,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { PointOfSaleEntity } from "../database/entities/point-of-sale.entity.ts";
import { WriteTransactions } from "../database/index.ts";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";

const sortKeySchema = z.object({ name: z.string().refine(isStorableText), id: idSchema });

function mapPointOfSale(entity: PointOfSaleEntity): PointOfSale {
  return {
    id: entity.id,
    vendor_id: entity.vendor_id,
    name: entity.name,
    phone: entity.phone,
    email: entity.email,
    address: entity.address,
    lat: entity.lat,
    lng: entity.lng,
    // A row that the back office inserted may omit closed days.
    hours: { ...createWeeklyHours(null), ...entity.hours },
    updated_at: entity.updated_at.toISOString(),
  };
}

async function loadPointOfSale(manager: EntityManager, scope: VendorScope, id: string) {
  return mapPointOfSale(
    await manager.findOneByOrFail(PointOfSaleEntity, { id, vendor_id: scope.vendorId }),
  );
}

@Injectable()
export class PointsOfSaleService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  async listPointsOfSale(scope: VendorScope, query: PageQuery): Promise<Page<PointOfSale>> {
    const sortKey = decodeCursor(query.after, sortKeySchema);
    const builder = this.manager
      .createQueryBuilder(PointOfSaleEntity, "pos")
      .where({ vendor_id: scope.vendorId })
      .orderBy({ "pos.name": "ASC", "pos.id": "ASC" })
      .limit(query.limit + 1);
    if (sortKey) builder.andWhere("(pos.name, pos.id) > (:name, :id)", sortKey);

    const entities = await builder.getMany();
    return createPage(entities, query.limit, ({ name, id }) => ({ name, id }), mapPointOfSale);
  }

  getPointOfSale(scope: VendorScope, id: string): Promise<PointOfSale> {
    return loadPointOfSale(this.manager, scope, id);
  }

  createPointOfSale(scope: VendorScope, input: PointOfSaleInput): Promise<PointOfSale> {
    return this.writes.run(scope, async (manager) => {
      const entity = manager.create(PointOfSaleEntity, { ...input, vendor_id: scope.vendorId });
      await manager.insert(PointOfSaleEntity, entity);
      return loadPointOfSale(manager, scope, entity.id);
    });
  }

  updatePointOfSale(scope: VendorScope, id: string, input: PointOfSaleInput): Promise<PointOfSale> {
    return this.writes.run(scope, async (manager) => {
      await manager.update(
        PointOfSaleEntity,
        { id, vendor_id: scope.vendorId },
        { ...input, updated_at: () => "now()" },
      );
      return loadPointOfSale(manager, scope, id);
    });
  }
}
