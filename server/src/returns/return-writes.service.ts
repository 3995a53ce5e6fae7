import {
  checkReturnEditable,
  checkReturnLines,
  checkReturnSubmission,
  countReturnCopies,
  getReturnCap,
  normalizeReturnLines,
  type ReturnInput,
  type ReturnLine,
  type VendorReturn,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import type { EntityManager } from "typeorm";
import { ReturnFormEntity } from "../database/entities/return-form.entity.ts";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { WriteTransactions } from "../database/index.ts";
import { enforceRule, NotFoundError, RuleError, type VendorScope } from "../http/index.ts";
import { loadProductsById } from "../products/product-rows.ts";
import { StockService } from "../stock/stock.service.ts";
import { loadReturn } from "./return-rows.ts";

/**
 * Serialises a vendor's return writes until the transaction ends. The cap spans all forms, so no
 * single row could carry this lock.
 */
async function lockVendorReturns(manager: EntityManager, scope: VendorScope): Promise<void> {
  await manager.query("SELECT pg_advisory_xact_lock(hashtextextended($1, 0))", [
    `returns:${scope.vendorId}`,
  ]);
}

function loadForm(manager: EntityManager, scope: VendorScope, id: string) {
  return manager.findOneByOrFail(ReturnFormEntity, { id, distributor_id: scope.distributorId });
}

async function assertProductsExist(
  manager: EntityManager,
  scope: VendorScope,
  lines: ReturnLine[],
) {
  const productIds = new Set(lines.map((line) => line.product_id));
  const products = await loadProductsById(manager, scope, productIds);
  if (products.size < productIds.size) throw new NotFoundError();
}

@Injectable()
export class ReturnWritesService {
  constructor(
    private readonly writes: WriteTransactions,
    private readonly stock: StockService,
  ) {}

  createReturn(scope: VendorScope, input: ReturnInput): Promise<VendorReturn> {
    return this.writes.run(scope, async (manager) => {
      await lockVendorReturns(manager, scope);
      const form = await loadForm(manager, scope, input.form_id);
      await assertProductsExist(manager, scope, input.lines);
      const owner = { vendor_id: scope.vendorId, form_id: form.id };
      if (await manager.existsBy(ReturnEntity, owner)) {
        throw new RuleError("return_already_exists", { form_id: "return_already_exists" });
      }

      const columns = await this.validateInput(scope, manager, form, input);
      const { id } = await manager.save(manager.create(ReturnEntity, { ...owner, ...columns }));
      return loadReturn(manager, scope, id);
    });
  }

  /** Edits or submits a draft. What `changes` omits keeps its stored value and is checked again. */
  updateReturn(
    scope: VendorScope,
    id: string,
    changes: Partial<ReturnInput>,
  ): Promise<VendorReturn> {
    return this.writes.run(scope, async (manager) => {
      await lockVendorReturns(manager, scope);
      const stored = await manager.findOneOrFail(ReturnEntity, {
        where: { id, vendor_id: scope.vendorId },
        lock: { mode: "for_no_key_update" },
      });
      const { form_id = stored.form_id, lines = stored.lines, submit = false } = changes;
      const form = await loadForm(manager, scope, form_id);
      await assertProductsExist(manager, scope, lines);
      enforceRule(checkReturnEditable(stored.state));
      if (form.id !== stored.form_id) {
        throw new RuleError("invalid_input", { form_id: "invalid_value" });
      }

      const columns = await this.validateInput(scope, manager, form, { lines, submit });
      await manager.update(ReturnEntity, id, columns);
      return loadReturn(manager, scope, id);
    });
  }

  /** Throws a 422 for the first rule that fails. Otherwise returns the columns to store. */
  private async validateInput(
    scope: VendorScope,
    manager: EntityManager,
    form: ReturnFormEntity,
    { lines, submit }: Omit<ReturnInput, "form_id">,
  ): Promise<Pick<ReturnEntity, "lines" | "state">> {
    if (submit) {
      const deadline = form.deadline.toISOString();
      enforceRule(checkReturnSubmission({ deadline, copyCount: countReturnCopies(lines) }, scope));
    }

    const formProductIds = new Set(form.product_ids);
    const productIds = lines.map((line) => line.product_id).filter((id) => formProductIds.has(id));
    const levels = await this.stock.getLevels(scope, productIds, { manager });
    const caps = new Map([...levels].map(([productId, level]) => [productId, getReturnCap(level)]));
    const errors = checkReturnLines(lines, caps);
    if (Object.keys(errors).length > 0) throw new RuleError("invalid_input", errors);

    return { lines: normalizeReturnLines(lines), state: submit ? "submitted" : "draft" };
  }
}
