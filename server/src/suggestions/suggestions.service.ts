import { getToday, LIMITS, type Page, type Suggestion } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import type { VendorScope } from "../http/index.ts";
import { assertOwnPointOfSale } from "../points-of-sale/assert-own-point-of-sale.ts";
import { mapProductRow } from "../products/product-rows.ts";
import { forecastDemand } from "./forecast.ts";
import { selectTitleHistories, selectUpcomingEditions } from "./suggestion-queries.ts";

@Injectable()
export class SuggestionsService {
  constructor(private readonly manager: EntityManager) {}

  async listSuggestions(scope: VendorScope, posId: string): Promise<Page<Suggestion>> {
    await assertOwnPointOfSale(this.manager, scope, posId);
    const today = getToday(scope);
    const parameters = [scope.vendorId, posId, scope.distributorId, today];
    const histories = await selectTitleHistories(this.manager, parameters);
    const historyByTitle = new Map(histories.map(({ title, history }) => [title, history]));
    const editions = await selectUpcomingEditions(this.manager, [
      ...parameters,
      [...historyByTitle.keys()],
    ]);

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
