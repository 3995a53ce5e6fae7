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
import type { VendorScope } from "../http/index.ts";
import { RouteStopsService } from "../route-stops/route-stops.service.ts";
import { CounterLoader } from "./counter-loader.service.ts";
import {
  decodeComplaintVersion,
  decodeFigureVersion,
  decodeMarker,
  encodeMarker,
  getCount,
  isMarkerCurrent,
  listChangedCounters,
  setCount,
  type Marker,
} from "./marker.ts";
import { SharedChangesService } from "./shared-changes.service.ts";
import { RefetchBudget } from "./refetch-budget.ts";

type MarkedReport = ChangeReport & { since: string };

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
    private readonly counters: CounterLoader,
    private readonly sharedChanges: SharedChangesService,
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
    if (query.deferred || report.changed)
      Object.assign(report, await this.paceRefetch(scope, query, report));
    const previousComplaintVersion = query.since ? decodeComplaintVersion(query.since) : undefined;
    return { report, previousComplaintVersion };
  }

  /** Grants the refetch of the deferred resources, or else sends the news that cannot wait for it. */
  private async paceRefetch(
    scope: VendorScope,
    { since, deferred = "" }: ChangeQuery,
    { changed = [], is_reset }: ChangeReport,
  ): Promise<ChangeReport> {
    const resources = listDeferredResources([...changed, ...deferred.split(",")]);
    // A reset names every resource, and the client reloads without a grant.
    if (resources.length === 0 || is_reset) return {};
    if (this.refetchBudget.claimRefetch(resources)) return { may_refetch_now: true };
    if (!since || !changed.includes("news")) return {};
    const { newsTimeMs } = decodeMarker(since);
    return { latest_news: await this.sharedChanges.loadLatestNews(scope, newsTimeMs) };
  }

  private async loadReport(scope: VendorScope, query: ChangeQuery): Promise<MarkedReport> {
    const previous = query.since === undefined ? undefined : decodeMarker(query.since);
    const current = await this.loadMarker(scope, previous);
    const changes = previous && (await this.compareMarkers(scope, previous, current, query));
    return { since: encodeMarker(current), ...changes };
  }

  private async loadMarker(scope: VendorScope, previous: Marker | undefined): Promise<Marker> {
    const current = { ...scope.changes, ...(await this.counters.loadCounters(scope)) };
    const hasSameCatalog =
      previous?.epoch === current.epoch &&
      getCount(previous, "products") === getCount(current, "products");
    return hasSameCatalog ? { ...current, editHorizon: previous.editHorizon } : current;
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
      const products = await this.sharedChanges.loadEditedProducts(scope, previous.editHorizon);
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
