import { ALERT_DAY_COUNT, getToday, type NewsItem, type Product } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import {
  formatInstant,
  mapProductRow,
  prepareJsonQuery,
  PRODUCT_JSON_COLUMNS,
  type ProductRow,
  shareQuery,
} from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

const MAX_EDITED_PRODUCT_COUNT = 20;
const MAX_NEWS_COUNT = 3;
const DAY_MS = 24 * 60 * 60 * 1000;

interface EditFilter {
  distributorId: string;
  horizon: number;
}

// A restored database can hold ids that its new cluster has not reached.
const selectEditedProducts = prepareJsonQuery<EditFilter, ProductRow>(`
  SELECT ${PRODUCT_JSON_COLUMNS} FROM product_edits AS edit JOIN products ON products.id = product_id
  WHERE edit.distributor_id = :distributorId AND transaction_id > :horizon
    AND transaction_id < (SELECT pg_snapshot_xmax(pg_current_snapshot())::text::bigint)
  LIMIT ${MAX_EDITED_PRODUCT_COUNT + 1}`);

const selectLatestNews = prepareJsonQuery<
  { distributorId: string; after: Date; until: Date },
  NewsItem
>(`
  SELECT id, distributor_id, topic, title, body, ${formatInstant("published_at")} AS published_at
  FROM news
  WHERE distributor_id = :distributorId AND published_at > :after AND published_at <= :until
  ORDER BY news.published_at DESC, id DESC LIMIT ${MAX_NEWS_COUNT}`);

/** Reads the rows that every phone of a distributor receives with its poll, all within 3 s. */
@Injectable()
export class SharedChangesService {
  private readonly loadProductRows;
  private readonly loadNewsRows;

  constructor(manager: EntityManager) {
    this.loadProductRows = shareQuery(manager, selectEditedProducts);
    this.loadNewsRows = shareQuery(manager, selectLatestNews);
  }

  /** Returns the products edited after `horizon`, or null if they are too many for a poll. */
  async loadEditedProducts(scope: VendorScope, horizon: number): Promise<Product[] | null> {
    const rows = await this.loadProductRows({ distributorId: scope.distributorId, horizon });
    if (rows.length > MAX_EDITED_PRODUCT_COUNT) return null;
    const today = getToday(scope);
    return rows.map((row) => mapProductRow(row, today));
  }

  /** Returns the newest of the items that fell due after `afterMs` and raise an alert. */
  async loadLatestNews(scope: VendorScope, afterMs: number): Promise<NewsItem[]> {
    const { distributorId, changes, now } = scope;
    if (afterMs >= changes.newsTimeMs) return [];
    const filter = { distributorId, after: new Date(afterMs), until: new Date(changes.newsTimeMs) };
    const firstAlertMs = now.getTime() - ALERT_DAY_COUNT * DAY_MS;
    return (await this.loadNewsRows(filter)).filter(
      (item) => Date.parse(item.published_at) > firstAlertMs,
    );
  }
}
