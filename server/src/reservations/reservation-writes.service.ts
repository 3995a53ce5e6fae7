import { randomUUID } from "node:crypto";
import {
  checkLogDate,
  getCollectionChanges,
  getToday,
  MAX_OPEN_RESERVATION_COUNT,
  type CollectedReservation,
  type CollectionInput,
  type ReleaseInput,
  type Reservation,
  type ReservationInput,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { IsNull, type EntityManager } from "typeorm";
import { LogRowsService } from "../daily-logs/log-rows.service.ts";
import { HoldOutcomeEntity } from "../database/entities/hold-outcome.entity.ts";
import { ReservationEntity } from "../database/entities/reservation.entity.ts";
import { lockVendorRows, WriteTransactions } from "../database/index.ts";
import { enforceRule, NotFoundError, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ProductsService } from "../products/products.service.ts";
import { mapReservation } from "./map-reservation.ts";
import { selectHolds } from "./select-holds.ts";

const getKey = (scope: VendorScope, id: string) => ({ id, vendor_id: scope.vendorId });

async function loadReservation(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<Reservation> {
  const today = getToday(scope);
  const entity = await manager.findOneOrFail(ReservationEntity, {
    where: getKey(scope, id),
    relations: { product: true },
  });
  return mapReservation(
    entity,
    await selectHolds(manager, { vendorId: scope.vendorId, today }),
    today,
  );
}

async function endReservation(
  manager: EntityManager,
  scope: VendorScope,
  id: string,
): Promise<void> {
  await manager.update(
    ReservationEntity,
    { ...getKey(scope, id), ended_at: IsNull() },
    { ended_at: scope.now },
  );
}

@Injectable()
export class ReservationWritesService {
  constructor(
    private readonly writes: WriteTransactions,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly products: ProductsService,
    private readonly logRows: LogRowsService,
  ) {}

  createReservation(scope: VendorScope, input: ReservationInput): Promise<Reservation> {
    const { id = randomUUID(), start_date = getToday(scope), ...fields } = input;
    return this.runLocked(scope, async (manager) => {
      await this.pointsOfSale.assertOwnPointOfSale(manager, scope, input.pos_id);
      await this.products.assertProductsInCatalog(manager, scope, [input]);
      if (!(await manager.existsBy(ReservationEntity, getKey(scope, id)))) {
        const openCount = await manager.countBy(ReservationEntity, {
          vendor_id: scope.vendorId,
          ended_at: IsNull(),
        });
        enforceRule(openCount < MAX_OPEN_RESERVATION_COUNT ? null : "max_500_reservations");
        await manager.insert(ReservationEntity, { ...getKey(scope, id), ...fields, start_date });
      }
      return loadReservation(manager, scope, id);
    });
  }

  /** Records the sale unless it is recorded. It does so after a release too: the customer has the copy. */
  collectEdition(
    scope: VendorScope,
    id: string,
    input: CollectionInput,
  ): Promise<CollectedReservation> {
    const { date = getToday(scope), at } = input;
    return this.runLocked(scope, async (manager) => {
      const reservation = await manager.findOneByOrFail(ReservationEntity, getKey(scope, id));
      const { pos_id, qty } = reservation;
      const product_id = input.product_id ?? reservation.product_id;

      const outcome = await this.endHold(manager, scope, reservation, product_id);
      if (!outcome.is_collected) {
        enforceRule(checkLogDate(date, scope), "date");
        await manager.update(
          HoldOutcomeEntity,
          { reservation_id: id, vendor_id: scope.vendorId, product_id },
          { is_collected: true },
        );
        const changes = getCollectionChanges({ pos_id, date, product_id, qty, at });
        await this.logRows.saveChanges(manager, scope, date, changes);
      }
      return {
        ...(await loadReservation(manager, scope, id)),
        daily_logs: await this.logRows.loadRows(manager, scope, {
          date,
          posId: pos_id,
          productIds: [product_id],
        }),
      };
    });
  }

  releaseEditions(
    scope: VendorScope,
    id: string,
    { product_id }: ReleaseInput,
  ): Promise<Reservation> {
    return this.runLocked(scope, async (manager) => {
      const reservation = await manager.findOneByOrFail(ReservationEntity, getKey(scope, id));
      if (product_id) await this.endHold(manager, scope, reservation, product_id);
      else await endReservation(manager, scope, id);
      return loadReservation(manager, scope, id);
    });
  }

  /** Takes the daily logs' lock, because a shelf count compares the reserved copies with the sales. */
  private runLocked<Response>(
    scope: VendorScope,
    write: (manager: EntityManager) => Promise<Response>,
  ): Promise<Response> {
    return this.writes.run(scope, async (manager) => {
      await lockVendorRows(manager, scope, "daily_logs");
      return write(manager);
    });
  }

  /**
   * Returns the hold's outcome, which is a release if it had none. The publication is not compared,
   * because the back office may have changed it while the write waited on a phone.
   */
  private async endHold(
    manager: EntityManager,
    scope: VendorScope,
    reservation: ReservationEntity,
    product_id: string,
  ): Promise<HoldOutcomeEntity> {
    if (reservation.every_edition) {
      await this.products.assertProductsInCatalog(manager, scope, [{ product_id }]);
    } else {
      if (product_id !== reservation.product_id) throw new NotFoundError();
      await endReservation(manager, scope, reservation.id);
    }
    const key = { reservation_id: reservation.id, vendor_id: scope.vendorId, product_id };
    await manager
      .createQueryBuilder()
      .insert()
      .into(HoldOutcomeEntity)
      .values({ ...key, is_collected: false })
      .orIgnore()
      .execute();
    return manager.findOneByOrFail(HoldOutcomeEntity, key);
  }
}
