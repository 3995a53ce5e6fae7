import {
  type DemandForecast,
  getToday,
  parseCents,
  serializeCents,
  type StandingOrder,
  type Suggestion,
  type SuggestionPage,
  sumQuantities,
  type SupplyChange,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import type { ReservationEntity } from "../database/entities/reservation.entity.ts";
import { mapProductRow } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "../points-of-sale/points-of-sale.service.ts";
import { ReservationsService } from "../reservations/reservations.service.ts";
import { RegularSupplyService } from "../standing-orders/regular-supply.service.ts";
import { adviseOneOffOrder, proposeSupplyChanges, type PublicationHistory } from "./advice.ts";
import {
  type CopyValue,
  selectBestSellers,
  selectCopyValues,
  selectPublicationHistories,
  selectUpcomingEditions,
} from "./suggestion-queries.ts";

type ProposedChange = Omit<SupplyChange, "monthly_worth">;

/** What the advice for one point of sale is based on. Both maps are by publication id. */
interface StandTrade {
  posId: string;
  orders: Map<string, StandingOrder>;
  histories: Map<string, PublicationHistory>;
  reservations: ReservationEntity[];
}

const MAX_SUPPLY_CHANGE_COUNT = 20;

const EMPTY_HISTORY: PublicationHistory = { history: [], dates: [] };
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
    private readonly reservations: ReservationsService,
  ) {}

  async listSuggestions(scope: VendorScope, posId: string): Promise<SuggestionPage> {
    await this.pointsOfSale.assertOwnPointOfSale(this.manager, scope, posId);
    const trade = await this.loadStandTrade(scope, posId);
    return {
      items: await this.listOneOffOrders(scope, trade),
      next: null,
      supply_changes: await this.listSupplyChanges(scope, trade),
    };
  }

  private async loadStandTrade(scope: VendorScope, posId: string): Promise<StandTrade> {
    const parameters = { vendorId: scope.vendorId, posId, today: getToday(scope) };
    const bestSellers = await selectBestSellers(this.manager, parameters);
    const publicationIds = bestSellers.map((row) => row.publication_id);
    const vendorReservations = await this.reservations.loadOpenReservations(scope);
    const reservations = vendorReservations.filter(({ pos_id }) => pos_id === posId);
    const orders = await this.regularSupply.getStandingOrders(scope, posId, [
      ...publicationIds,
      ...reservations.map(({ product }) => product.publication_id),
    ]);
    const rows = await selectPublicationHistories(this.manager, {
      ...parameters,
      publicationIds,
      dailyIds: publicationIds.filter((id) => orders.get(id)?.is_daily),
    });
    const histories = new Map(rows.map((row) => [row.publication_id, row]));
    return { posId, orders, histories, reservations };
  }

  private async listOneOffOrders(
    scope: VendorScope,
    { posId, orders, histories, reservations }: StandTrade,
  ): Promise<Suggestion[]> {
    const { manager, regularSupply } = this;
    const today = getToday(scope);
    const editions = await selectUpcomingEditions(manager, {
      publicationIds: [...orders.keys()],
      reservedIds: reservations.map(({ product_id }) => product_id),
      today,
    });
    const supplies = await regularSupply.getEditionSupplies(
      scope,
      posId,
      editions,
      manager,
      orders,
    );
    const reservedCounts = await this.reservations.countReservedCopies(
      scope,
      reservations,
      editions,
    );

    const items: Suggestion[] = [];
    for (const edition of editions) {
      const order = orders.get(edition.publication_id);
      const supply = supplies.get(edition.id);
      if (!order || !supply) continue;
      const reservedCount = reservedCounts.get(edition.id) ?? 0;
      const advice = adviseOneOffOrder(
        { ...(histories.get(edition.publication_id) ?? EMPTY_HISTORY), order, today },
        { ...supply, date: edition.edition_date, reservedCount },
      );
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
    return items;
  }

  private async listSupplyChanges(
    scope: VendorScope,
    { posId, orders, histories, reservations }: StandTrade,
  ): Promise<SupplyChange[]> {
    const { vendorId } = scope;
    const today = getToday(scope);
    const changes = [...orders].flatMap(([id, order]) => {
      const regulars = reservations.filter(
        ({ every_edition, product }) => every_edition && product.publication_id === id,
      );
      const trade = { ...(histories.get(id) ?? EMPTY_HISTORY), order, today };
      const proposals = proposeSupplyChanges(trade, sumQuantities(regulars));
      return proposals.map((proposal) => ({ ...proposal, standing_order: order }));
    });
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
