import {
  createWeeklyHours,
  type Page,
  type PageQuery,
  type PointOfSale,
  type PointOfSaleInput,
  type PointOfSaleUpdate,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, IsNull, Not } from "typeorm";
import { PointOfSaleEntity } from "../database/entities/point-of-sale.entity.ts";
import { loadPage, prepareQuery, sortAscending, WriteTransactions } from "../database/index.ts";
import { assertVersion, enforceRule, NotFoundError, type VendorScope } from "../http/index.ts";

const BY_NAME = [sortAscending("pos.name", "text"), sortAscending("pos.id", "uuid")];

// Hot path: every sale and delivery runs this.
const selectOwnPointOfSale = prepareQuery<{ id: string; vendorId: string }>(
  "SELECT FROM points_of_sale WHERE id = :id AND vendor_id = :vendorId",
);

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
    closed_at: entity.closed_at?.toISOString() ?? null,
    version: entity.version,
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

  listPointsOfSale(scope: VendorScope, pageQuery: PageQuery): Promise<Page<PointOfSale>> {
    const query = this.manager
      .createQueryBuilder(PointOfSaleEntity, "pos")
      .where({ vendor_id: scope.vendorId });
    return loadPage(query, BY_NAME, pageQuery, mapPointOfSale);
  }

  /** Throws a 404 unless `id` is one of the vendor's points of sale. */
  async assertOwnPointOfSale(
    manager: EntityManager,
    scope: VendorScope,
    id: string,
  ): Promise<void> {
    const rows = await selectOwnPointOfSale(manager, { id, vendorId: scope.vendorId });
    if (rows.length === 0) throw new NotFoundError();
  }

  /** As `assertOwnPointOfSale`, and throws a 422 if it is closed. */
  async assertOpenPointOfSale(
    manager: EntityManager,
    scope: VendorScope,
    id: string,
  ): Promise<void> {
    const { closed_at } = await loadPointOfSale(manager, scope, id);
    enforceRule(closed_at ? "point_of_sale_closed" : null, "pos_id");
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

  updatePointOfSale(
    scope: VendorScope,
    id: string,
    { version, ...fields }: PointOfSaleUpdate,
  ): Promise<PointOfSale> {
    return this.writes.run(scope, async (manager) => {
      const stored = await manager.findOneOrFail(PointOfSaleEntity, {
        where: { id, vendor_id: scope.vendorId },
        lock: { mode: "for_no_key_update" },
      });
      await assertVersion(stored, version, () => loadPointOfSale(manager, scope, id));
      await manager.update(PointOfSaleEntity, id, { ...fields, updated_at: () => "now()" });
      return loadPointOfSale(manager, scope, id);
    });
  }

  /** A closed point of sale still accepts writes, which may have waited on a phone. */
  setClosed(scope: VendorScope, id: string, isClosed: boolean): Promise<PointOfSale> {
    return this.writes.run(scope, async (manager) => {
      await manager.update(
        PointOfSaleEntity,
        { id, vendor_id: scope.vendorId, closed_at: isClosed ? IsNull() : Not(IsNull()) },
        { closed_at: isClosed ? scope.now : null, updated_at: () => "now()" },
      );
      return loadPointOfSale(manager, scope, id);
    });
  }
}
