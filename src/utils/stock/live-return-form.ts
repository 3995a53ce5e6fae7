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
import { countReservedCopies } from "../reservations/live-reservations";
import type { LocalStockState } from "./live-stock";
import { type LocalSources, sumSourceChanges } from "./local-sources";
import { applyOpenLogs } from "./open-logs";

/** Adds an empty holding for each point of sale that has an edition only through a move in the outbox. */
function listHoldings(form: ReturnForm, sources: LocalSources): Holding[] {
  const holdings = [...form.holdings];
  for (const product_id of new Set(form.holdings.map((holding) => holding.product_id))) {
    for (const { pos_id, moved } of sources.get(product_id) ?? []) {
      if (
        !moved ||
        holdings.some((held) => held.product_id === product_id && held.pos_id === pos_id)
      )
        continue;
      holdings.push({ product_id, pos_id, on_hand: 0, reserved: 0, recent_logs: [], sources: [] });
    }
  }
  return holdings;
}

function getLiveHolding(holding: Holding, localState: LocalStockState): Holding {
  const { openLogs, sources, reservations } = localState;
  const { soldChange, deliveredChange } = applyOpenLogs(holding, holding.pos_id, openLogs);
  const { received, moved, lost } = sumSourceChanges(holding, holding.pos_id, sources);
  const change = received + moved - lost - soldChange - deliveredChange;
  return {
    ...holding,
    on_hand: holding.on_hand + change,
    reserved: countReservedCopies(holding, holding.pos_id, reservations),
  };
}

/** Returns the copies entered as lost at `posId`, or at every point of sale if that is null, by product id. */
export function sumLostCopies(
  form: ReturnForm,
  posId: string | null,
  sources: LocalSources,
): Map<string, number> {
  const lostCounts = new Map<string, number>();
  for (const holding of listHoldings(form, sources)) {
    if (posId !== null && holding.pos_id !== posId) continue;
    const fetchedCount = holding.sources.reduce((total, { lost = 0 }) => total + lost, 0);
    const count = fetchedCount + sumSourceChanges(holding, holding.pos_id, sources).lost;
    lostCounts.set(holding.product_id, (lostCounts.get(holding.product_id) ?? 0) + count);
  }
  return lostCounts;
}

/** Lists by how many copies the outbox raises or lowers each of the form's unsold figures. */
function listUnsoldChanges(form: ReturnForm, localState: LocalStockState) {
  const { openLogs, sources, reservations } = localState;
  return listHoldings(form, sources).flatMap((holding) => {
    const [row] = openLogs.flatMap((log) => log.rows.get(holding.product_id) ?? []);
    const product = (
      row ??
      sources.get(holding.product_id)?.[0] ??
      reservations.claims.get(holding.product_id)
    )?.product;
    if (!product) return [];
    const qty = countUnsoldCopies(getLiveHolding(holding, localState)) - countUnsoldCopies(holding);
    return qty === 0 ? [] : { product, qty };
  });
}

/** Returns `form` with `unsold_count` and `unsold_value` as the outbox leaves them. */
export function getLiveReturnForm<Form extends ReturnForm>(
  form: Form,
  localState: LocalStockState,
): Form {
  const changes = listUnsoldChanges(form, localState);
  return {
    ...form,
    unsold_count: form.unsold_count + sumQuantities(changes),
    unsold_value: sumAmounts([form.unsold_value, getCoverValue(changes)]),
  };
}

/** As `getLiveReturnForm`, with the items too. An unchanged form or item keeps its identity. */
export function getLiveReturnFormDetail(
  form: ReturnFormDetail,
  localState: LocalStockState,
): ReturnFormDetail {
  const changedIds = new Set(listUnsoldChanges(form, localState).map(({ product }) => product.id));
  if (changedIds.size === 0) return form;
  const figuresByProductId = sumUnsoldCopies(
    listHoldings(form, localState.sources)
      .filter((holding) => changedIds.has(holding.product_id))
      .map((holding) => getLiveHolding(holding, localState)),
  );
  const items = form.items.map((item) => {
    const figures = figuresByProductId.get(item.product.id);
    return figures ? { ...item, ...figures } : item;
  });
  return { ...getLiveReturnForm(form, localState), items };
}
