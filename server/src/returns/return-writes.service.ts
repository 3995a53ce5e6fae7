import {
  type CheckReadInput,
  checkReturnEditable,
  checkReturnSubmission,
  type KeptCopiesInput,
  LIMITS,
  reconcileReturnCounts,
  type ReturnCount,
  type ReturnInput,
  type ReturnUpdate,
  sumQuantities,
  type VendorReturn,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { type EntityManager, In } from "typeorm";
import { PointOfSaleEntity } from "../database/entities/point-of-sale.entity.ts";
import { ReturnFormEntity } from "../database/entities/return-form.entity.ts";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { lockVendorRows, WriteTransactions } from "../database/index.ts";
import {
  assertVersion,
  ConflictError,
  enforceRule,
  NotFoundError,
  RuleError,
  type VendorScope,
} from "../http/index.ts";
import { ProductsService } from "../products/products.service.ts";
import { keepReturnedCopies, loadReturnCaps, selectReturnDifferences } from "./return-queries.ts";
import {
  checkKeptLines,
  checkReturnLines,
  expandCountGroups,
  normalizeReturnCounts,
  normalizeReturnLines,
} from "./return-rules.ts";
import { ReturnsService } from "./returns.service.ts";

function loadForm(manager: EntityManager, scope: VendorScope, id: string) {
  return manager.findOneByOrFail(ReturnFormEntity, { id, distributor_id: scope.distributorId });
}

async function lockReturn(manager: EntityManager, scope: VendorScope, id: string) {
  await lockVendorRows(manager, scope, "returns");
  return manager.findOneOrFail(ReturnEntity, {
    where: { id, vendor_id: scope.vendorId },
    lock: { mode: "for_no_key_update" },
  });
}

async function assertOwnPointsOfSale(
  manager: EntityManager,
  scope: VendorScope,
  counts: readonly ReturnCount[],
): Promise<void> {
  const posIds = [...new Set(counts.flatMap((count) => count.pos_id ?? []))];
  const where = { id: In(posIds), vendor_id: scope.vendorId };
  if ((await manager.countBy(PointOfSaleEntity, where)) < posIds.length) throw new NotFoundError();
}

/** Throws a 422 when the lines have more products than a return may. */
function listInputLines(
  { lines, count_groups = [] }: Pick<ReturnInput, "lines" | "count_groups">,
  form: ReturnFormEntity,
): ReturnCount[] {
  const allLines = [...lines, ...expandCountGroups(count_groups, form.product_ids)];
  const productCount = new Set(allLines.map((line) => line.product_id)).size;
  enforceRule(productCount > LIMITS.rowsPerSave ? "max_2000_rows" : null, "lines");
  return allLines;
}

@Injectable()
export class ReturnWritesService {
  constructor(
    private readonly writes: WriteTransactions,
    private readonly products: ProductsService,
    private readonly returns: ReturnsService,
  ) {}

  createReturn(scope: VendorScope, input: ReturnInput): Promise<VendorReturn> {
    return this.writes.run(scope, async (manager) => {
      await lockVendorRows(manager, scope, "returns");
      const form = await loadForm(manager, scope, input.form_id);
      const lines = listInputLines(input, form);
      await this.products.assertProductsInCatalog(manager, scope, lines);
      await assertOwnPointsOfSale(manager, scope, lines);
      const owner = { vendor_id: scope.vendorId, form_id: form.id };
      const existing = await manager.findOne(ReturnEntity, { where: owner, select: { id: true } });
      if (existing) {
        const stored = await this.returns.loadReturn(manager, scope, existing.id);
        throw new ConflictError("return_already_exists", stored, {
          form_id: "return_already_exists",
        });
      }

      const columns = await this.validateReturn(manager, scope, form, { ...input, lines });
      const { id } = await manager.save(manager.create(ReturnEntity, { ...owner, ...columns }));
      return this.returns.loadReturn(manager, scope, id);
    });
  }

  /** Edits or submits a draft. What `changes` omits keeps its stored value and is checked again. */
  updateReturn(
    scope: VendorScope,
    id: string,
    changes: Partial<ReturnUpdate>,
  ): Promise<VendorReturn> {
    return this.writes.run(scope, async (manager) => {
      const stored = await lockReturn(manager, scope, id);
      const { form_id = stored.form_id, submit = false } = changes;
      const form = await loadForm(manager, scope, form_id);
      const lines = changes.lines
        ? listInputLines({ ...changes, lines: changes.lines }, form)
        : reconcileReturnCounts(stored.lines, stored.counts);
      await this.products.assertProductsInCatalog(manager, scope, lines);
      await assertOwnPointsOfSale(manager, scope, lines);
      enforceRule(checkReturnEditable(stored.state));
      await assertVersion(stored, changes.version, () =>
        this.returns.loadReturn(manager, scope, id),
      );
      if (form.id !== stored.form_id) {
        throw new RuleError("invalid_input", { form_id: "invalid_value" });
      }

      const columns = await this.validateReturn(manager, scope, form, { lines, submit });
      await manager.update(ReturnEntity, id, columns);
      return this.returns.loadReturn(manager, scope, id);
    });
  }

  deleteReturn(scope: VendorScope, id: string): Promise<void> {
    return this.writes.run(scope, async (manager) => {
      const { state } = await lockReturn(manager, scope, id);
      enforceRule(checkReturnEditable(state));
      await manager.delete(ReturnEntity, id);
    });
  }

  keepCopies(scope: VendorScope, id: string, { lines }: KeptCopiesInput): Promise<VendorReturn> {
    return this.writes.run(scope, async (manager) => {
      await lockReturn(manager, scope, id);
      await this.products.assertProductsInCatalog(manager, scope, lines);
      const errors = checkKeptLines(
        lines,
        await selectReturnDifferences(manager, { returnId: id }),
      );
      if (Object.keys(errors).length > 0) throw new RuleError("invalid_input", errors);

      await keepReturnedCopies(manager, { returnId: id, lines: JSON.stringify(lines) });
      return this.returns.loadReturn(manager, scope, id);
    });
  }

  markCheckRead(scope: VendorScope, id: string, { version }: CheckReadInput): Promise<void> {
    return this.writes.run(scope, async (manager) => {
      const stored = await lockReturn(manager, scope, id);
      if ((version ?? stored.version) !== stored.version) return;
      await manager.update(ReturnEntity, id, { is_check_unread: false });
    });
  }

  /** Throws a 422 for the first rule that fails. Otherwise returns the columns to store. */
  private async validateReturn(
    manager: EntityManager,
    scope: VendorScope,
    form: ReturnFormEntity,
    { lines, submit }: Omit<ReturnInput, "form_id">,
  ): Promise<Pick<ReturnEntity, "lines" | "counts" | "state">> {
    if (submit) {
      const deadline = form.deadline.toISOString();
      enforceRule(checkReturnSubmission({ deadline, copyCount: sumQuantities(lines) }, scope));
    }

    const formProductIds = new Set(form.product_ids);
    const productIds = lines.map((line) => line.product_id).filter((id) => formProductIds.has(id));
    const errors = checkReturnLines(lines, await loadReturnCaps(manager, scope, productIds));
    if (Object.keys(errors).length > 0) throw new RuleError("invalid_input", errors);

    return {
      lines: normalizeReturnLines(lines),
      counts: normalizeReturnCounts(lines),
      state: submit ? "submitted" : "draft",
    };
  }
}
