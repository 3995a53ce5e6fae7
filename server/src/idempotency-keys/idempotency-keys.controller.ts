import {
  idempotencyKeyParamsSchema,
  settlementSchema,
  type IdempotencyKeyParams,
  type Settlement,
} from "@dawnstand/contract";
import { Controller, Param, Post } from "@nestjs/common";
import { WriteTransactions } from "../database/index.ts";
import { RespondsWith, Scope, type VendorScope } from "../http/index.ts";

@Controller("idempotency-keys")
export class IdempotencyKeysController {
  constructor(private readonly writes: WriteTransactions) {}

  @Post(":key/settle")
  @RespondsWith(settlementSchema)
  settleKey(
    @Scope() scope: VendorScope,
    @Param({ schema: idempotencyKeyParamsSchema }) { key }: IdempotencyKeyParams,
  ): Promise<Settlement> {
    return this.writes.settleKey(scope, key);
  }
}
