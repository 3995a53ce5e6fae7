import type { NewsItem, NewsQuery, Page } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, LessThanOrEqual, type SelectQueryBuilder } from "typeorm";
import { NewsEntity } from "../database/entities/news.entity.ts";
import { loadPage, sortDescending } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";

const NEWEST_FIRST = [
  sortDescending("news.published_at", "timestamptz"),
  sortDescending("news.id", "uuid"),
];

function mapNewsRow(row: NewsEntity): NewsItem {
  return {
    id: row.id,
    distributor_id: row.distributor_id,
    topic: row.topic,
    title: row.title,
    body: row.body,
    published_at: row.published_at.toISOString(),
  };
}

@Injectable()
export class NewsService {
  constructor(private readonly manager: EntityManager) {}

  listNews(scope: VendorScope, { topic, ...pageQuery }: NewsQuery): Promise<Page<NewsItem>> {
    const query = this.selectPublishedNews(scope);
    if (topic) query.andWhere({ topic });
    return loadPage(query, NEWEST_FIRST, pageQuery, mapNewsRow);
  }

  async getNewsItem(scope: VendorScope, id: string): Promise<NewsItem> {
    return mapNewsRow(await this.selectPublishedNews(scope).andWhere({ id }).getOneOrFail());
  }

  private selectPublishedNews(scope: VendorScope): SelectQueryBuilder<NewsEntity> {
    return this.manager
      .createQueryBuilder(NewsEntity, "news")
      .where({ distributor_id: scope.distributorId, published_at: LessThanOrEqual(scope.now) });
  }
}
