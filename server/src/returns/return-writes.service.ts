import {
  checkReturnEditable,
  checkReturnSubmission,
  sumQuantities,
  type ReturnInput,
  type VendorReturn,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import type { EntityManager } from "typeorm";
import { ReturnFormEntity } from "../database/entities/return-form.entity.ts";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { lockVendorRows, WriteTransactions } from "../database/index.ts";
import { enforceRule, RuleError, type VendorScope } from "../http/index.ts";
import { assertProductsInCatalog } from "../products/product-rows.ts";
import { loadStockLevels } from "../stock/stock-levels.ts";
import { loadReturn } from "./return-rows.ts";
import { checkReturnLines, getReturnCap, normalizeReturnLines } from "./return-rules.ts";

function loadForm(manager: EntityManager, scope: VendorScope, id: string) {
  return manager.findOneByOrFail(ReturnFormEntity, { id, distributor_id: scope.distributorId });
}

/** Throws a 422 for the first rule that fails. Otherwise returns the columns to store. */
async function validateReturn(
  manager: EntityManager,
  scope: VendorScope,
  form: ReturnFormEntity,
  { lines, submit }: Omit<ReturnInput, "form_id">,
): Promise<Pick<ReturnEntity, "lines" | "state">> {
  if (submit) {
    const deadline = form.deadline.toISOString();
    enforceRule(checkReturnSubmission({ deadline, copyCount: sumQuantities(lines) }, scope));
  }

  const formProductIds = new Set(form.product_ids);
  const productIds = lines.map((line) => line.product_id).filter((id) => formProductIds.has(id));
  const levels = await loadStockLevels(manager, scope, productIds);
  const caps = new Map([...levels].map(([productId, level]) => [productId, getReturnCap(level)]));
  const errors = checkReturnLines(lines, caps);
  if (Object.keys(errors).length > 0) throw new RuleError("invalid_input", errors);

  return { lines: normalizeReturnLines(lines), state: submit ? "submitted" : "draft" };
}

@Injectable()
export class ReturnWritesService {
  constructor(private readonly writes: WriteTransactions) {}

  createReturn(scope: VendorScope, input: ReturnInput): Promise<VendorReturn> {
    return this.writes.run(scope, async (manager) => {
      await lockVendorRows(manager, scope, "returns");
      const form = await loadForm(manager, scope, input.form_id);
      await assertProductsInCatalog(manager, scope, input.lines);
      const owner = { vendor_id: scope.vendorId, form_id: form.id };
      if (await manager.existsBy(ReturnEntity, owner)) {
        throw new RuleError("return_already_exists", { form_id: "return_already_exists" });
      }

      const columns = await validateReturn(manager, scope, form, input);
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
      await lockVendorRows(manager, scope, "returns");
      const stored = await manager.findOneOrFail(ReturnEntity, {
        where: { id, vendor_id: scope.vendorId },
        lock: { mode: "for_no_key_update" },
      });
      const { form_id = stored.form_id, lines = stored.lines, submit = false } = changes;
      const form = await loadForm(manager, scope, form_id);
      await assertProductsInCatalog(manager, scope, lines);
      enforceRule(checkReturnEditable(stored.state));
      if (form.id !== stored.form_id) {
        throw new RuleError("invalid_input", { form_id: "invalid_value" });
      }

      const columns = await validateReturn(manager, scope, form, { lines, submit });
      await manager.update(ReturnEntity, id, columns);
      return loadReturn(manager, scope, id);
    });
  }
}
