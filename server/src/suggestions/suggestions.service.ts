import { getToday, LIMITS, type Page, type Suggestion } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { forecastDemand } from "./forecast.ts";
import { selectTitleHistories, selectUpcomingEditions } from "./suggestion-queries.ts";

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
  ) {}

  async listSuggestions(scope: VendorScope, posId: string): Promise<Page<Suggestion>> {
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const today = getToday(scope);
    const parameters = {
      vendorId: scope.vendorId,
      posId,
      distributorId: scope.distributorId,
      today,
    };
    const histories = await selectTitleHistories(this.manager, parameters);
    const historyByTitle = new Map(histories.map(({ title, history }) => [title, history]));
    const editions = await selectUpcomingEditions(this.manager, {
      ...parameters,
      titles: [...historyByTitle.keys()],
    });

    const items: Suggestion[] = [];
    for (const edition of editions) {
      const forecast = forecastDemand(
        historyByTitle.get(edition.title) ?? [],
        edition.edition_date,
      );
      if (!forecast) continue;
      const missingCount =
        forecast.subscriber_copies + forecast.counter_copies - edition.already_ordered;
      if (missingCount <= 0) continue;
      items.push({
        product: mapProductRow(edition, today),
        qty: Math.min(missingCount, LIMITS.orderLineQuantity),
        already_ordered: edition.already_ordered,
        forecast,
      });
    }
    return { items, next: null };
  }
}
