import assert from "node:assert";
import {
  coversEdition,
  getToday,
  sumQuantities,
  type HeldEdition,
  type ReservableEdition,
  type ReservationList,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, EntityManager, IsNull } from "typeorm";
import { HoldOutcomeEntity } from "../database/entities/hold-outcome.entity.ts";
import { ReservationEntity } from "../database/entities/reservation.entity.ts";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { RegularSupplyService } from "../standing-orders/regular-supply.service.ts";
import { StockService } from "../stock/stock.service.ts";
import { mapReservation } from "./map-reservation.ts";
import { selectHolds, type HoldRow } from "./select-holds.ts";

@Injectable()
export class ReservationsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly stock: StockService,
    private readonly regularSupply: RegularSupplyService,
  ) {}

  async listReservations(scope: VendorScope): Promise<ReservationList> {
    const today = getToday(scope);
    const reservations = await this.loadOpenReservations(scope);
    const holds = await selectHolds(this.manager, { vendorId: scope.vendorId, today });

    const editions: HeldEdition[] = [];
    for (const posId of new Set(holds.map((hold) => hold.pos_id))) {
      const standHolds = holds.filter((hold) => hold.pos_id === posId);
      editions.push(...(await this.loadHeldEditions(scope, posId, standHolds)));
    }
    const items = reservations.map((reservation) => mapReservation(reservation, holds, today));
    return { items, next: null, editions };
  }

  /** Maps each of `editions`, however far ahead, to the copies that `reservations` still expect. */
  async countReservedCopies(
    scope: VendorScope,
    reservations: readonly ReservationEntity[],
    editions: readonly ReservableEdition[],
  ): Promise<Map<string, number>> {
    const outcomes = await this.manager.findBy(HoldOutcomeEntity, {
      vendor_id: scope.vendorId,
      reservation_id: Any(reservations.map(({ id }) => id)),
      product_id: Any(editions.map(({ id }) => id)),
    });
    const endedHolds = new Set(
      outcomes.map((outcome) => `${outcome.reservation_id}/${outcome.product_id}`),
    );

    const listClaims = (edition: ReservableEdition) =>
      reservations.filter(
        (reservation) =>
          coversEdition(reservation, edition) && !endedHolds.has(`${reservation.id}/${edition.id}`),
      );
    return new Map(editions.map((edition) => [edition.id, sumQuantities(listClaims(edition))]));
  }

  loadOpenReservations(scope: VendorScope): Promise<ReservationEntity[]> {
    return this.manager.find(ReservationEntity, {
      where: { vendor_id: scope.vendorId, ended_at: IsNull() },
      relations: { product: true },
      order: { created_at: "ASC", id: "ASC" },
    });
  }

  private async loadHeldEditions(
    scope: VendorScope,
    posId: string,
    holds: HoldRow[],
  ): Promise<HeldEdition[]> {
    const today = getToday(scope);
    const productIds = holds.map(({ id }) => id);
    const levels = await this.stock.loadStockLevels(this.manager, scope, productIds, posId, {
      withSources: true,
    });
    const upcomingEditions = holds.filter((hold) => hold.edition_date >= today);
    const supplies = await this.regularSupply.getEditionSupplies(scope, posId, upcomingEditions);

    return holds.map((hold) => {
      const level = levels.get(hold.id);
      assert(level, `loadStockLevels returned no level for product ${hold.id}.`);
      const incoming = hold.on_order + (supplies.get(hold.id)?.expected_allocation ?? 0);
      return {
        ...level,
        product: mapProductRow(hold, today),
        pos_id: posId,
        due: hold.due,
        incoming,
      };
    });
  }
}
