import {
  idSchema,
  instantSchema,
  type NewsItem,
  type NewsQuery,
  type Page,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, LessThanOrEqual, type SelectQueryBuilder } from "typeorm";
import { z } from "zod";
import { NewsEntity } from "../database/entities/news.entity.ts";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";

const sortKeySchema = z.tuple([instantSchema, idSchema]);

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

  async listNews(scope: VendorScope, { topic, after, limit }: NewsQuery): Promise<Page<NewsItem>> {
    const query = this.selectPublishedNews(scope);
    if (topic) query.andWhere({ topic });
    const sortKey = decodeCursor(after, sortKeySchema);
    if (sortKey) {
      const [publishedAt, id] = sortKey;
      query.andWhere("(published_at, id) < (:publishedAt, :id)", {
        publishedAt: new Date(publishedAt),
        id,
      });
    }
    const rows = await query
      .orderBy({ published_at: "DESC", id: "DESC" })
      .limit(limit + 1)
      .getMany();
    return createPage(rows, limit, (row) => [row.published_at, row.id], mapNewsRow);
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
