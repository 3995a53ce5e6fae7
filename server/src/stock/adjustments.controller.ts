import {
  type AdjustmentUndoInput,
  adjustmentUndoInputSchema,
  type IdParams,
  idParamsSchema,
  type StockAdjustmentInput,
  stockAdjustmentInputSchema,
  stockAdjustmentSchema,
  type StockHistoryQuery,
  stockHistoryQuerySchema,
  stockHistorySchema,
} from "@dawnstand/contract";
import { Body, Controller, Get, HttpStatus, Param, Post, Query } from "@nestjs/common";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";
import { AdjustmentsService } from "./adjustments.service.ts";

@Controller()
export class AdjustmentsController {
  constructor(private readonly adjustments: AdjustmentsService) {}

  @Post("stock-adjustments")
  @RespondsWith(stockAdjustmentSchema, HttpStatus.CREATED)
  createAdjustment(
    @Scope() scope: VendorScope,
    @Body({ schema: stockAdjustmentInputSchema }) body: StockAdjustmentInput,
  ) {
    return this.adjustments.createAdjustment(scope, body);
  }

  @Post("stock-adjustments/:id/undo")
  @RespondsWith(stockAdjustmentSchema)
  undoAdjustment(
    @Scope() scope: VendorScope,
    @Param({ schema: idParamsSchema }) { id }: IdParams,
    @Body({ schema: adjustmentUndoInputSchema }) body: AdjustmentUndoInput,
  ) {
    return this.adjustments.undoAdjustment(scope, id, body);
  }

  @Get("stock/history")
  @RespondsWith(stockHistorySchema)
  getStockHistory(
    @Scope() scope: VendorScope,
    @Query({ schema: stockHistoryQuerySchema }) query: StockHistoryQuery,
  ) {
    return this.adjustments.getHistory(scope, query.product_id);
  }
}
