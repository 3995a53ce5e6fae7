import {
  countUnsoldCopies,
  getCoverValue,
  sumAmounts,
  sumQuantities,
  sumUnsoldCopies,
  type Holding,
  type ReturnForm,
  type ReturnFormDetail,
} from "@dawnstand/contract";
import { applyOpenLogs, type OpenLog } from "./open-logs";

function getLiveHolding(holding: Holding, openLogs: readonly OpenLog[]): Holding {
  const { soldChange, deliveredChange } = applyOpenLogs(holding, holding.pos_id, openLogs);
  return { ...holding, on_hand: holding.on_hand - soldChange - deliveredChange };
}

/** Lists by how many copies `openLogs` raise or lower each of the form's unsold figures. */
function listUnsoldChanges(form: ReturnForm, openLogs: readonly OpenLog[]) {
  return form.holdings.flatMap((holding) => {
    const [row] = openLogs.flatMap((log) => log.rows.get(holding.product_id) ?? []);
    if (!row) return [];
    const qty = countUnsoldCopies(getLiveHolding(holding, openLogs)) - countUnsoldCopies(holding);
    return qty === 0 ? [] : { product: row.product, qty };
  });
}

/** Returns `form` with `unsold_count` and `unsold_value` as `openLogs` leave them. */
export function getLiveReturnForm<Form extends ReturnForm>(
  form: Form,
  openLogs: readonly OpenLog[],
): Form {
  const changes = listUnsoldChanges(form, openLogs);
  return {
    ...form,
    unsold_count: form.unsold_count + sumQuantities(changes),
    unsold_value: sumAmounts([form.unsold_value, getCoverValue(changes)]),
  };
}

/** As `getLiveReturnForm`, with the items too. An unchanged form or item keeps its identity. */
export function getLiveReturnFormDetail(
  form: ReturnFormDetail,
  openLogs: readonly OpenLog[],
): ReturnFormDetail {
  const changedIds = new Set(listUnsoldChanges(form, openLogs).map(({ product }) => product.id));
  if (changedIds.size === 0) return form;
  const figuresByProductId = sumUnsoldCopies(
    form.holdings
      .filter((holding) => changedIds.has(holding.product_id))
      .map((holding) => getLiveHolding(holding, openLogs)),
  );
  const items = form.items.map((item) => {
    const figures = figuresByProductId.get(item.product.id);
    return figures ? { ...item, ...figures } : item;
  });
  return { ...getLiveReturnForm(form, openLogs), items };
}
