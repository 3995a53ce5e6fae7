import { Module } from "@nestjs/common";
import { NewsController } from "./news.controller.ts";
import { NewsService } from "./news.service.ts";

@Module({ controllers: [NewsController], providers: [NewsService] })
export class NewsModule {}
