import { getToday, LIMITS, type Page, type Suggestion } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { forecastDemand } from "./forecast.ts";
import { selectPublicationHistories, selectUpcomingEditions } from "./suggestion-queries.ts";
import { selectAllocationHistories } from "./supply-queries.ts";
import { getUsualAllocation } from "./usual-allocation.ts";

function indexByPublication<History>(rows: { publication_id: string; history: History }[]) {
  return new Map(rows.map((row) => [row.publication_id, row.history]));
}

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
  ) {}

  async listSuggestions(scope: VendorScope, posId: string): Promise<Page<Suggestion>> {
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const today = getToday(scope);
    const stand = { vendorId: scope.vendorId, posId, today };
    const outcomes = indexByPublication(await selectPublicationHistories(this.manager, stand));
    const parameters = { ...stand, publicationIds: [...outcomes.keys()] };
    const allocations = indexByPublication(
      await selectAllocationHistories(this.manager, parameters),
    );
    const editions = await selectUpcomingEditions(this.manager, parameters);

    const items: Suggestion[] = [];
    for (const edition of editions) {
      const { publication_id, edition_date, already_ordered, allocated } = edition;
      const forecast = forecastDemand(outcomes.get(publication_id) ?? [], edition_date);
      if (!forecast) continue;
      const expectedAllocation =
        allocated === null
          ? getUsualAllocation(allocations.get(publication_id) ?? [], edition_date)
          : 0;
      const missingCount =
        forecast.subscriber_copies + forecast.counter_copies - already_ordered - expectedAllocation;
      if (missingCount <= 0) continue;
      items.push({
        product: mapProductRow(edition, today),
        qty: Math.min(missingCount, LIMITS.orderLineQuantity),
        already_ordered,
        expected_allocation: expectedAllocation,
        forecast,
      });
    }
    return { items, next: null };
  }
}
