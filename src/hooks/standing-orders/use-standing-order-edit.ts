import {
  arePlansEqual,
  areQuantitiesEqual,
  getLatestPlan,
  getRemainingPlan,
  type StandingOrder,
  type StandingOrderInput,
  type SupplyPlan,
} from "@dawnstand/contract";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/context/ServicesContext";
import { useVersionedSave } from "@/src/hooks/requests/use-versioned-save";
import { useToday } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useToast } from "@/src/hooks/use-toast";
import { standingOrderWrite } from "@/src/store/standing-orders/standing-order-write";
import { describePause, describeQuantityKey } from "@/src/utils/standing-orders/describe-plan";
import {
  copyPlanFields,
  getPlanFields,
  getQuantity,
  listQuantityKeys,
} from "@/src/utils/standing-orders/plan-fields";

interface PlanEdit {
  /** The record when the edit began, or was last merged. */
  base: StandingOrder;
  plan: SupplyPlan;
}

/** Edits `order`, and follows it until the first change. `onSaved` runs once all input is saved. */
export function useStandingOrderEdit(order: StandingOrder, onSaved?: () => void) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const showToast = useToast();
  const today = useToday();
  // The input ends with the component, so the write of an earlier one is a change from elsewhere.
  const [writeId] = useState(useServices().createUuid);
  const [renderedEdit, setRenderedEdit] = useState<PlanEdit | null>(null);
  const currentEdit = useRef(renderedEdit);
  const quantityKeys = listQuantityKeys(order);
  const emptyEdit = { base: order, plan: getLatestPlan(order, today) };

  function getEdit(): PlanEdit {
    const { base, plan } = currentEdit.current ?? emptyEdit;
    return { base, plan: getRemainingPlan(plan, today) };
  }

  function setEdit(edit: PlanEdit | null) {
    currentEdit.current = edit;
    setRenderedEdit(edit);
  }

  function changePlan(update: (plan: SupplyPlan) => SupplyPlan) {
    const { base, plan } = getEdit();
    setEdit({ base, plan: update(plan) });
  }

  function readEdit() {
    const { base, plan } = getEdit();
    const basePlan = getLatestPlan(base, today);
    const baseFields = getPlanFields(basePlan, quantityKeys);
    // The start date belongs to a changed quantity, so another phone's date is a conflict.
    if (!areQuantitiesEqual(plan.quantities, basePlan.quantities)) delete baseFields.from_date;
    return { base: baseFields, fields: getPlanFields(plan, quantityKeys) };
  }

  function rebase(stored: StandingOrder, incomingKeys: string[]) {
    const plan = copyPlanFields(getEdit().plan, getLatestPlan(stored, today), incomingKeys);
    setEdit({ base: stored, plan });
  }

  function describeField(plan: SupplyPlan, fieldKey: string) {
    const key = quantityKeys.find((quantityKey) => quantityKey === fieldKey);
    if (key) {
      const text = formatters.formatCount(getQuantity(plan.quantities, key));
      return { label: describeQuantityKey(t, key), text };
    }
    return fieldKey === "pause"
      ? { label: t("standingOrders.pause.title"), text: describePause(t, formatters, plan.pause) }
      : {
          label: t("standingOrders.fromDate"),
          text: formatters.formatDate(plan.from_date, "compact"),
        };
  }

  function describeConflict(fieldKey: string, stored: StandingOrder) {
    const { label, text } = describeField(getEdit().plan, fieldKey);
    return {
      label,
      mine: text,
      theirs: describeField(getLatestPlan(stored, today), fieldKey).text,
    };
  }

  function finishSave(written: StandingOrder) {
    if (arePlansEqual(getEdit().plan, getLatestPlan(written, today))) {
      setEdit(null);
      return onSaved?.();
    }
    rebase(written, []);
    showToast({ tone: "amber", message: t("standingOrders.requestedEarlier") });
  }

  function buildInput(): StandingOrderInput | null {
    if (!currentEdit.current) return null;
    const { base, plan } = getEdit();
    return { ...plan, pos_id: base.pos_id, product_id: base.product.id, version: base.version };
  }

  const write = useVersionedSave(standingOrderWrite, writeId, {
    getFields: (record) => getPlanFields(getLatestPlan(record, today), quantityKeys),
    readEdit,
    rebase,
    describeConflict,
    onSaved: ({ written }) => finishSave(written),
  });

  const { base, plan } = renderedEdit ?? emptyEdit;
  const remainingPlan = getRemainingPlan(plan, today);
  return {
    plan: remainingPlan,
    isChanged: !arePlansEqual(remainingPlan, getLatestPlan(base, today)),
    changePlan,
    sendRequest: () => void write.submit(buildInput),
    write,
  };
}
