import { getToday, getWeekday, type Product, type StandingOrder } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { isPublishedDaily } from "../comparable-editions.ts";
import type { VendorScope } from "../http/index.ts";
import { mapStandingOrder } from "./map-standing-order.ts";
import { selectPublications, selectRequests } from "./standing-order-queries.ts";
import { selectAllocationHistories, selectEditionSupplies } from "./supply-queries.ts";
import { getAllocationHistoryLength } from "./usual-allocation.ts";

type Edition = Pick<Product, "id" | "edition_date"> & { publication_id: string };

export interface EditionSupply {
  /** Copies on submitted orders and allocations. */
  already_ordered: number;
  /** The standing order's copies, or else the usual allocation. 0 once the edition is allocated. */
  expected_allocation: number;
  is_allocated: boolean;
}

/** Reads what a point of sale receives without ordering. The caller checks that `posId` is the vendor's. */
@Injectable()
export class RegularSupplyService {
  constructor(private readonly manager: EntityManager) {}

  /** Returns a record for each of `publicationIds`, by that id and from A to Z. */
  async getStandingOrders(
    scope: VendorScope,
    posId: string,
    publicationIds: Iterable<string>,
    manager = this.manager,
  ): Promise<Map<string, StandingOrder>> {
    const { vendorId, timeZone } = scope;
    const today = getToday(scope);
    const parameters = { vendorId, posId, today, publicationIds: [...new Set(publicationIds)] };
    const publications = await selectPublications(manager, parameters);
    const allRequests = await selectRequests(manager, parameters);
    const histories = await selectAllocationHistories(manager, {
      ...parameters,
      publicationIds: publications.map((publication) => publication.publication_id),
      editionCounts: publications.map(({ latest_editions }) =>
        getAllocationHistoryLength(isPublishedDaily(latest_editions)),
      ),
    });
    const historiesById = new Map(histories.map((row) => [row.publication_id, row.history]));

    const orders = new Map<string, StandingOrder>();
    for (const publication of publications) {
      const id = publication.publication_id;
      const requests = allRequests.filter((request) => request.publication_id === id);
      const rows = { publication, requests, allocations: historiesById.get(id) ?? [] };
      orders.set(id, mapStandingOrder(rows, { posId, today, timeZone }));
    }
    return orders;
  }

  /** Returns the supply by product id. Pass `loadedOrders` if the standing orders are already read. */
  async getEditionSupplies(
    scope: VendorScope,
    posId: string,
    editions: readonly Edition[],
    manager = this.manager,
    loadedOrders?: Map<string, StandingOrder>,
  ): Promise<Map<string, EditionSupply>> {
    const dates = editions.map((edition) => edition.edition_date).sort();
    const [firstDate, lastDate] = [dates[0], dates.at(-1)];
    if (!firstDate || !lastDate) return new Map();

    const publicationIds = editions.map((edition) => edition.publication_id);
    const orders =
      loadedOrders ?? (await this.getStandingOrders(scope, posId, publicationIds, manager));
    const usualCopiesById = new Map(
      editions.map(({ id, publication_id, edition_date }) => [
        id,
        orders.get(publication_id)?.usual_quantities[getWeekday(edition_date)],
      ]),
    );
    const productIds = [...usualCopiesById.keys()];
    const rows = await selectEditionSupplies(manager, {
      vendorId: scope.vendorId,
      posId,
      productIds,
      firstDate,
      lastDate,
    });

    return new Map(
      rows.map(({ product_id, already_ordered, allocated, standing_copies }) => {
        const regularCopies = standing_copies ?? usualCopiesById.get(product_id) ?? 0;
        const is_allocated = allocated !== null;
        const expected_allocation = is_allocated ? 0 : regularCopies;
        return [product_id, { already_ordered, expected_allocation, is_allocated }];
      }),
    );
  }
}
