import {
  addDays,
  getToday,
  listDeferredResources,
  RESOURCES,
  type ChangeQuery,
  type ChangeReport,
  type FigureChanges,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { LogRowsService } from "../daily-logs/log-rows.service.ts";
import { prepareJsonQuery, prepareQuery } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { RouteStopsService } from "../route-stops/route-stops.service.ts";
import {
  COUNTER_NAMES,
  decodeComplaintVersion,
  decodeFigureVersion,
  decodeMarker,
  encodeMarker,
  getCount,
  isMarkerCurrent,
  listChangedCounters,
  setCount,
  type CounterName,
  type Marker,
} from "./marker.ts";
import { loadEditedProducts, loadEditHorizon } from "./product-edits.ts";
import { RefetchBudget } from "./refetch-budget.ts";

/** Concurrent writers add rows to a counter. Beyond this many, a poll merges them. */
const MAX_ROWS_PER_COUNTER = 3;

type MarkedReport = ChangeReport & { since: string };
type Owners = Pick<VendorScope, "vendorId" | "distributorId">;

const selectCounts = prepareJsonQuery<
  Owners,
  { resource: string; total: number; row_count: number }
>(`
  SELECT resource, sum(change_count) AS total, count(*) AS row_count FROM change_counters
  WHERE owner_id IN (:vendorId, :distributorId) GROUP BY resource`);

const mergeCounters = prepareQuery<Owners>(`
  WITH merged AS (
    DELETE FROM change_counters WHERE ctid = ANY (ARRAY(
      SELECT ctid FROM change_counters WHERE owner_id IN (:vendorId, :distributorId)
      FOR UPDATE SKIP LOCKED))
    RETURNING *
  )
  INSERT INTO change_counters
  SELECT owner_id, resource, sum(change_count) FROM merged GROUP BY owner_id, resource`);

/** Returns what `since` has become if the client's own writes are the only changes after it. */
function addKnownFigures({ since, figures_since, figures_known }: ChangeQuery): string | undefined {
  // An earlier `figures_since` means that the client has skipped figures, which it now needs.
  return since && figures_known && Number(figures_since) === decodeFigureVersion(since)
    ? encodeMarker(setCount(decodeMarker(since), "figures", Number(figures_known)))
    : since;
}

@Injectable()
export class ChangesService {
  private readonly refetchBudget = new RefetchBudget();

  constructor(
    private readonly manager: EntityManager,
    private readonly logRows: LogRowsService,
    private readonly routeStops: RouteStopsService,
  ) {}

  /**
   * Returns what changed after `query.since`, with the next marker. Read any other rows of the
   * response afterwards: a poll can then repeat a change, but not miss one.
   * It runs no query when nothing changed but the figures that the client knows.
   */
  async reportChanges(scope: VendorScope, query: ChangeQuery) {
    const expected = addKnownFigures(query);
    const isIdle = expected !== undefined && isMarkerCurrent(expected, scope.changes);
    const report: MarkedReport = isIdle ? { since: expected } : await this.loadReport(scope, query);

    const version = decodeFigureVersion(report.since);
    const knownVersion = isIdle && expected !== query.since ? version : Number(query.figures_since);
    if (query.figures_since === "latest" || (query.figures_since && report.is_reset)) {
      report.figures = { version, daily_logs: [], route_stops: [] };
    } else if (query.figures_since && knownVersion !== version) {
      report.figures = await this.loadFigures(scope, knownVersion, version);
    }
    if (this.claimRefetch(query, report)) report.may_refetch_now = true;
    const previousComplaintVersion = query.since ? decodeComplaintVersion(query.since) : undefined;
    return { report, previousComplaintVersion };
  }

  private claimRefetch({ deferred }: ChangeQuery, { changed = [] }: ChangeReport): boolean {
    const resources = listDeferredResources(changed.concat(deferred?.split(",") ?? []));
    return resources.length > 0 && this.refetchBudget.claimRefetch(resources);
  }

  private async loadReport(scope: VendorScope, query: ChangeQuery): Promise<MarkedReport> {
    const previous = query.since === undefined ? undefined : decodeMarker(query.since);
    const current = await this.loadMarker(scope, previous);
    const changes = previous && (await this.compareMarkers(scope, previous, current, query));
    return { since: encodeMarker(current), ...changes };
  }

  private async loadMarker(scope: VendorScope, previous: Marker | undefined): Promise<Marker> {
    const rows = await selectCounts(this.manager, scope);
    if (rows.some((row) => row.row_count > MAX_ROWS_PER_COUNTER)) {
      await mergeCounters(this.manager, scope);
    }
    const totals = new Map(rows.map((row) => [row.resource, row.total]));
    const getTotal = (name: CounterName) => totals.get(name) ?? 0;
    const hasSameCatalog =
      previous?.epoch === scope.changes.epoch &&
      getCount(previous, "products") === getTotal("products");
    const editHorizon = hasSameCatalog
      ? previous.editHorizon
      : await loadEditHorizon(this.manager, scope);
    return { ...scope.changes, editHorizon, counts: COUNTER_NAMES.map(getTotal) };
  }

  private async compareMarkers(
    scope: VendorScope,
    previous: Marker,
    current: Marker,
    query: ChangeQuery,
  ): Promise<ChangeReport> {
    const names = listChangedCounters(previous, current);
    if (!names) return { changed: [...RESOURCES], is_reset: true };
    if (query.figures_since === undefined) {
      if (names.has("figures")) names.add("daily-logs").add("stock");
      if (names.has("marks")) names.add("route-stops");
    }

    const report: ChangeReport = {};
    if (names.has("products") && !names.has("product-details")) {
      const products = await loadEditedProducts(this.manager, scope, previous.editHorizon);
      if (!products) names.add("product-details");
      else if (products.length > 0) report.edited_products = products;
    }
    const changed = RESOURCES.filter((resource) => names.has(resource));
    return changed.length > 0 ? { ...report, changed } : report;
  }

  private async loadFigures(
    scope: VendorScope,
    sinceVersion: number,
    version: number,
  ): Promise<FigureChanges> {
    const filter = { sinceVersion, firstDate: addDays(getToday(scope), -1) };
    return {
      version,
      daily_logs: await this.logRows.loadChangedRows(this.manager, scope, filter),
      route_stops: await this.routeStops.listChangedStops(scope, filter),
    };
  }
}
