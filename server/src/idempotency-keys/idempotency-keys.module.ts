import { Module } from "@nestjs/common";
import { IdempotencyKeysController } from "./idempotency-keys.controller.ts";

@Module({ controllers: [IdempotencyKeysController] })
export class IdempotencyKeysModule {}
