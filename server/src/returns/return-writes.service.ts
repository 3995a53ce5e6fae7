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
import { ProductsService } from "../products/products.service.ts";
import { StockService } from "../stock/stock.service.ts";
import { checkReturnLines, getReturnCap, normalizeReturnLines } from "./return-rules.ts";
import { ReturnsService } from "./returns.service.ts";

function loadForm(manager: EntityManager, scope: VendorScope, id: string) {
  return manager.findOneByOrFail(ReturnFormEntity, { id, distributor_id: scope.distributorId });
}

@Injectable()
export class ReturnWritesService {
  constructor(
    private readonly writes: WriteTransactions,
    private readonly products: ProductsService,
    private readonly returns: ReturnsService,
    private readonly stock: StockService,
  ) {}

  createReturn(scope: VendorScope, input: ReturnInput): Promise<VendorReturn> {
    return this.writes.run(scope, async (manager) => {
      await lockVendorRows(manager, scope, "returns");
      const form = await loadForm(manager, scope, input.form_id);
      await this.products.assertProductsInCatalog(manager, scope, input.lines);
      const owner = { vendor_id: scope.vendorId, form_id: form.id };
      if (await manager.existsBy(ReturnEntity, owner)) {
        throw new RuleError("return_already_exists", { form_id: "return_already_exists" });
      }

      const columns = await this.validateReturn(manager, scope, form, input);
      const { id } = await manager.save(manager.create(ReturnEntity, { ...owner, ...columns }));
      return this.returns.loadReturn(manager, scope, id);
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
      await this.products.assertProductsInCatalog(manager, scope, lines);
      enforceRule(checkReturnEditable(stored.state));
      if (form.id !== stored.form_id) {
        throw new RuleError("invalid_input", { form_id: "invalid_value" });
      }

      const columns = await this.validateReturn(manager, scope, form, { lines, submit });
      await manager.update(ReturnEntity, id, columns);
      return this.returns.loadReturn(manager, scope, id);
    });
  }

  /** Throws a 422 for the first rule that fails. Otherwise returns the columns to store. */
  private async validateReturn(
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
    const levels = await this.stock.loadStockLevels(manager, scope, productIds);
    const caps = new Map([...levels].map(([productId, level]) => [productId, getReturnCap(level)]));
    const errors = checkReturnLines(lines, caps);
    if (Object.keys(errors).length > 0) throw new RuleError("invalid_input", errors);

    return { lines: normalizeReturnLines(lines), state: submit ? "submitted" : "draft" };
  }
}
