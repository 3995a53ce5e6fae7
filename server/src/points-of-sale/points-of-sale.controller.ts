import {
  createPageSchema,
  idParamsSchema,
  pageQuerySchema,
  pointOfSaleInputSchema,
  pointOfSaleSchema,
  pointOfSaleUpdateSchema,
  type IdParams,
  type PageQuery,
  type PointOfSaleInput,
  type PointOfSaleUpdate,
} from "@dawnstand/contract";
import { Body, Controller, Get, HttpStatus, Param, Post, Put, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { PointsOfSaleService } from "./points-of-sale.service.ts";

@Controller("points-of-sale")
export class PointsOfSaleController {
  constructor(private readonly pointsOfSale: PointsOfSaleService) {}

  @Get()
  @RespondsWith(createPageSchema(pointOfSaleSchema))
  listPointsOfSale(
    @Scope() scope: VendorScope,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ) {
    return this.pointsOfSale.listPointsOfSale(scope, query);
  }

  @Get(":id")
  @RespondsWith(pointOfSaleSchema)
  getPointOfSale(@Scope() scope: VendorScope, @Param({ schema: idParamsSchema }) { id }: IdParams) {
    return this.pointsOfSale.getPointOfSale(scope, id);
  }

  @Post()
  @RespondsWith(pointOfSaleSchema, HttpStatus.CREATED)
  createPointOfSale(
    @Scope() scope: VendorScope,
    @Body({ schema: pointOfSaleInputSchema }) body: PointOfSaleInput,
  ) {
    return this.pointsOfSale.createPointOfSale(scope, body);
  }

  @Put(":id")
  @RespondsWith(pointOfSaleSchema)
  updatePointOfSale(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: pointOfSaleUpdateSchema }) body: PointOfSaleUpdate,
  ) {
    return this.pointsOfSale.updatePointOfSale(scope, id, body);
  }

  @Post(":id/close")
  @RespondsWith(pointOfSaleSchema)
  closePointOfSale(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ) {
    return this.pointsOfSale.setClosed(scope, id, true);
  }

  @Post(":id/reopen")
  @RespondsWith(pointOfSaleSchema)
  reopenPointOfSale(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
  ) {
    return this.pointsOfSale.setClosed(scope, id, false);
  }
}
