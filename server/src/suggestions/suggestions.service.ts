import {
  type DemandForecast,
  getToday,
  parseCents,
  serializeCents,
  type Suggestion,
  type SuggestionPage,
  type SupplyChange,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { RegularSupplyService } from "../standing-orders/regular-supply.service.ts";
import { adviseOneOffOrder, proposeSupplyChanges } from "./advice.ts";
import {
  type CopyValue,
  selectCopyValues,
  selectPublicationHistories,
  selectUpcomingEditions,
} from "./suggestion-queries.ts";

type ProposedChange = Omit<SupplyChange, "monthly_worth">;

const MAX_SUPPLY_CHANGE_COUNT = 20;

const EMPTY_FORECAST: DemandForecast = {
  subscriber_copies: 0,
  counter_copies: 0,
  basis: "latest_editions",
  edition_count: 0,
  average_sold: 0,
  sell_out_count: 0,
};

function calculateMonthlyWorth(change: ProposedChange, value: CopyValue | undefined) {
  if (!value?.cost) return null;
  const costCents = parseCents(value.cost);
  const isIncrease = change.proposed_qty > change.current_qty;
  const centsPerCopy = isIncrease ? parseCents(value.price) - costCents : costCents;
  return serializeCents(centsPerCopy * BigInt(change.monthly_copies));
}

/** Ranks by the cover price, which is known where the cost is not. */
function getCoverValue({ standing_order, monthly_copies }: ProposedChange): number {
  return Number(standing_order.product.price) * monthly_copies;
}

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly pointsOfSale: PointsOfSaleService,
    private readonly regularSupply: RegularSupplyService,
  ) {}

  async listSuggestions(scope: VendorScope, posId: string): Promise<SuggestionPage> {
    const { manager, regularSupply } = this;
    await this.pointsOfSale.assertOwnPointOfSale(manager, scope, posId);
    const today = getToday(scope);
    const rows = await selectPublicationHistories(manager, {
      vendorId: scope.vendorId,
      posId,
      today,
    });
    const histories = new Map(rows.map((row) => [row.publication_id, row.history]));
    const publicationIds = [...histories.keys()];
    const orders = await regularSupply.getStandingOrders(scope, posId, publicationIds);
    const editions = await selectUpcomingEditions(manager, { publicationIds, today });
    const supplies = await regularSupply.getEditionSupplies(
      scope,
      posId,
      editions,
      manager,
      orders,
    );
    const trades = new Map(
      [...orders].map(([id, order]) => [id, { order, history: histories.get(id) ?? [], today }]),
    );

    const items: Suggestion[] = [];
    for (const edition of editions) {
      const trade = trades.get(edition.publication_id);
      const supply = supplies.get(edition.id);
      if (!trade || !supply) continue;
      const reservedCount = 0;
      const advice = adviseOneOffOrder(trade, {
        ...supply,
        date: edition.edition_date,
        reservedCount,
      });
      if (advice.qty === 0) continue;
      items.push({
        product: mapProductRow(edition, today),
        qty: advice.qty,
        already_ordered: advice.already_ordered,
        expected_allocation: advice.expected_allocation,
        reserved_copies: reservedCount,
        forecast: advice.forecast ?? EMPTY_FORECAST,
      });
    }
    const changes = [...trades.values()].flatMap((trade) =>
      proposeSupplyChanges(trade, 0).map((change) => ({ ...change, standing_order: trade.order })),
    );
    return { items, next: null, supply_changes: await this.valueChanges(scope, posId, changes) };
  }

  /** Returns the largest of `changes`, each with its worth. */
  private async valueChanges(
    { vendorId }: VendorScope,
    posId: string,
    changes: ProposedChange[],
  ): Promise<SupplyChange[]> {
    const largestChanges = changes
      .toSorted((left, right) => getCoverValue(right) - getCoverValue(left))
      .slice(0, MAX_SUPPLY_CHANGE_COUNT);
    const productIds = largestChanges.map((change) => change.standing_order.product.id);
    const values = await selectCopyValues(this.manager, { vendorId, posId, productIds });
    return largestChanges.map((change) => {
      const value = values.find(
        ({ product_id }) => product_id === change.standing_order.product.id,
      );
      return { ...change, monthly_worth: calculateMonthlyWorth(change, value) };
    });
  }
}
