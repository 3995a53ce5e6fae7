import { randomUUID } from "node:crypto";
import {
  checkLogDate,
  getCollectionChanges,
  getToday,
  MAX_OPEN_RESERVATION_COUNT,
  type CalendarDate,
  type CollectedReservation,
  type CollectionInput,
  type HoldUndoInput,
  type ReleaseInput,
  type Reservation,
  type ReservationInput,
  type SaleInput,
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

interface Hold {
  reservation: ReservationEntity;
  outcome: Omit<HoldOutcomeEntity, "reservation" | "product">;
}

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

async function setEnded(
  manager: EntityManager,
  scope: VendorScope,
  reservation: ReservationEntity,
  hasEnded: boolean,
): Promise<void> {
  const ended_at = hasEnded ? (reservation.ended_at ?? scope.now) : null;
  await manager.update(ReservationEntity, getKey(scope, reservation.id), { ended_at });
}

/** An open hold has no stored outcome. A reservation of one edition ends and reopens with its hold. */
async function saveHold(
  manager: EntityManager,
  scope: VendorScope,
  { reservation, outcome }: Hold,
): Promise<void> {
  const { reservation_id, vendor_id, product_id } = outcome;
  const key = { reservation_id, vendor_id, product_id };
  const hasEnded = outcome.is_collected || outcome.release_ids.length > 0;
  if (hasEnded) await manager.upsert(HoldOutcomeEntity, outcome, Object.keys(key));
  else await manager.delete(HoldOutcomeEntity, key);
  if (!reservation.every_edition) await setEnded(manager, scope, reservation, hasEnded);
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
    const { date = getToday(scope), at, tap_id = randomUUID() } = input;
    return this.runLocked(scope, async (manager) => {
      const hold = await this.loadHold(manager, scope, id, input.product_id);
      const { outcome } = hold;
      if (!outcome.is_collected) await this.setCollected(manager, scope, hold, true, { date, at });
      outcome.collection_ids.push(tap_id);
      await saveHold(manager, scope, hold);
      return this.loadCollectedReservation(manager, scope, hold, date);
    });
  }

  releaseEditions(
    scope: VendorScope,
    id: string,
    { product_id, tap_id = randomUUID() }: ReleaseInput,
  ): Promise<Reservation> {
    return this.runLocked(scope, async (manager) => {
      const hold = await this.loadHold(manager, scope, id, product_id);
      if (hold.reservation.every_edition && !product_id) {
        await setEnded(manager, scope, hold.reservation, true);
      } else {
        hold.outcome.release_ids.push(tap_id);
        await saveHold(manager, scope, hold);
      }
      return loadReservation(manager, scope, id);
    });
  }

  /** Withdraws one collection or release. What another phone did to the same hold stays. */
  undoTap(scope: VendorScope, id: string, input: HoldUndoInput): Promise<CollectedReservation> {
    const { date = getToday(scope), at, tap_id } = input;
    return this.runLocked(scope, async (manager) => {
      const hold = await this.loadHold(manager, scope, id, input.product_id);
      const { outcome } = hold;
      outcome.collection_ids = outcome.collection_ids.filter((tapId) => tapId !== tap_id);
      outcome.release_ids = outcome.release_ids.filter((tapId) => tapId !== tap_id);
      if (outcome.sale_date && outcome.collection_ids.length === 0) {
        await this.setCollected(manager, scope, hold, false, { date: outcome.sale_date, at });
      }
      await saveHold(manager, scope, hold);
      return this.loadCollectedReservation(manager, scope, hold, date);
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
   * The publication of `productId` is not compared, because the back office may have changed it
   * while the write waited on a phone.
   */
  private async loadHold(
    manager: EntityManager,
    scope: VendorScope,
    id: string,
    productId: string | undefined,
  ): Promise<Hold> {
    const reservation = await manager.findOneByOrFail(ReservationEntity, getKey(scope, id));
    const product_id = productId ?? reservation.product_id;
    if (product_id !== reservation.product_id) {
      if (!reservation.every_edition) throw new NotFoundError();
      await this.products.assertProductsInCatalog(manager, scope, [{ product_id }]);
    }
    const key = { reservation_id: id, vendor_id: scope.vendorId, product_id };
    const outcome = await manager.findOneBy(HoldOutcomeEntity, key);
    const noOutcome = { is_collected: false, sale_date: null, collection_ids: [], release_ids: [] };
    return { reservation, outcome: outcome ?? { ...key, ...noOutcome } };
  }

  /** Adds the hold's sale to the log of `date`, or subtracts it. */
  private async setCollected(
    manager: EntityManager,
    scope: VendorScope,
    { reservation, outcome }: Hold,
    isCollected: boolean,
    { date, at }: Pick<SaleInput, "date" | "at">,
  ): Promise<void> {
    enforceRule(checkLogDate(date, scope), "date");
    const qty = isCollected ? reservation.qty : -reservation.qty;
    const sale = { pos_id: reservation.pos_id, product_id: outcome.product_id, date, qty, at };
    await this.logRows.saveChanges(manager, scope, date, getCollectionChanges(sale));
    outcome.is_collected = isCollected;
    outcome.sale_date = isCollected ? date : null;
  }

  private async loadCollectedReservation(
    manager: EntityManager,
    scope: VendorScope,
    { reservation, outcome }: Hold,
    date: CalendarDate,
  ): Promise<CollectedReservation> {
    return {
      ...(await loadReservation(manager, scope, reservation.id)),
      daily_logs: await this.logRows.loadRows(manager, scope, {
        date,
        posId: reservation.pos_id,
        productIds: [outcome.product_id],
      }),
    };
  }
}
