import {
  createPageSchema,
  idParamsSchema,
  newsItemSchema,
  newsQuerySchema,
  type IdParams,
  type NewsItem,
  type NewsQuery,
  type Page,
} from "@dawnstand/contract";
import { Controller, Get, Param, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { NewsService } from "./news.service.ts";

@Controller("news")
export class NewsController {
  constructor(private readonly news: NewsService) {}

  @Get()
  @RespondsWith(createPageSchema(newsItemSchema))
  listNews(
    @Scope() scope: VendorScope,
    @Query({ schema: newsQuerySchema }) query: NewsQuery,
  ): Promise<Page<NewsItem>> {
    return this.news.listNews(scope, query);
  }

  @Get(":id")
  @RespondsWith(newsItemSchema)
  getNewsItem(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ): Promise<NewsItem> {
    return this.news.getNewsItem(scope, id);
  }
}
