import {
  createWeeklyHours,
  pointOfSaleInputSchema,
  WEEKDAYS,
  type PointOfSale,
  type PointOfSaleInput,
} from "@dawnstand/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { useForm, type FieldPath, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/context/ServicesContext";
import { useVersionedSave } from "@/src/hooks/requests/use-versioned-save";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useToast } from "@/src/hooks/use-toast";
import { pointOfSaleWrite } from "@/src/store/points-of-sale/point-of-sale-write";
import { describePointOfSaleField } from "@/src/utils/points-of-sale/describe-point-of-sale-field";
import { findDuplicate } from "@/src/utils/points-of-sale/find-duplicate";
import {
  copyPointOfSaleFields,
  getFormValues,
  getPointOfSaleFields,
  type PointOfSaleValues,
} from "@/src/utils/points-of-sale/point-of-sale-fields";
import { areFieldsEqual, planMerge } from "@/src/utils/requests/merge-fields";
import { useSelectedPointOfSale } from "./use-selected-point-of-sale";

export type PointOfSaleFormApi = UseFormReturn<PointOfSaleValues, unknown, PointOfSaleInput>;

export const DEFAULT_DAY_HOURS = { open: "06:00", close: "14:00" };

/** `lat` and `lng` have no default, so that a pin is saved only where the vendor put it. */
const NEW_VALUES = {
  name: "",
  phone: "",
  email: "",
  address: "",
  lat: undefined,
  lng: undefined,
  hours: createWeeklyHours(DEFAULT_DAY_HOURS),
};

const FIELD_PATHS: FieldPath<PointOfSaleValues>[] = [
  ...pointOfSaleInputSchema.keyof().options,
  ...WEEKDAYS.flatMap((day) => [`hours.${day}.open`, `hours.${day}.close`] as const),
];

const REBASE_OPTIONS = { keepErrors: true, keepFieldsRef: true, keepIsSubmitted: true };

const getFields = (record: PointOfSale | PointOfSaleInput) =>
  getPointOfSaleFields(getFormValues(record));

/** Edits `pointOfSale`, or a new one when it is undefined. `onSaved` runs once all input is saved. */
export function usePointOfSaleForm(pointOfSale: PointOfSale | undefined, onSaved: () => void) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const showToast = useToast();
  const form = useForm<PointOfSaleValues, unknown, PointOfSaleInput>({
    resolver: zodResolver(pointOfSaleInputSchema),
    defaultValues: pointOfSale ? getFormValues(pointOfSale) : NEW_VALUES,
  });
  const base = useRef(pointOfSale);
  // The input ends with the form, so the write of an earlier form is a change from elsewhere.
  const [writeId] = useState(useServices().createUuid);
  const { pointsOfSale } = useSelectedPointOfSale();
  const [duplicate, setDuplicate] = useState<PointOfSale>();
  const [acceptedDuplicateId, setAcceptedDuplicateId] = useState<string>();

  function readEdit() {
    return {
      base: base.current ? getFields(base.current) : null,
      fields: getPointOfSaleFields(form.getValues()),
    };
  }

  function rebase(stored: PointOfSale, incomingKeys: string[]) {
    const values = copyPointOfSaleFields(form.getValues(), getFormValues(stored), incomingKeys);
    base.current = stored;
    form.reset(getFormValues(stored), REBASE_OPTIONS);
    form.reset(values, { ...REBASE_OPTIONS, keepDefaultValues: true });
  }

  function describeConflict(key: string, stored: PointOfSale) {
    const mine = describePointOfSaleField(t, formatters, form.getValues(), key);
    const theirs = describePointOfSaleField(t, formatters, getFormValues(stored), key);
    return { label: mine.label, mine: mine.text, theirs: theirs.text };
  }

  function finishSave(written: PointOfSale) {
    const input = pointOfSaleInputSchema.safeParse(form.getValues()).data;
    const isAllSaved = input && areFieldsEqual(getFields(input), getFields(written));
    rebase(written, isAllSaved ? Object.keys(getFields(written)) : []);
    if (isAllSaved) onSaved();
    else showToast({ tone: "amber", message: t("pointsOfSale.savedEarlier") });
  }

  const write = useVersionedSave(pointOfSaleWrite, writeId, {
    getFields,
    readEdit,
    rebase,
    describeConflict,
    onSaved: ({ written }) => finishSave(written),
  });

  // A conflict leaves the base stale, so that the next save asks about it.
  const followRefresh = useEffectEvent((refreshed: PointOfSale) => {
    if (base.current && refreshed.version <= base.current.version) return;
    const { incomingKeys, conflictKeys } = planMerge(readEdit(), getFields(refreshed));
    if (conflictKeys.length === 0) rebase(refreshed, incomingKeys);
  });
  const isWritePending = write.isSaving || write.isUnconfirmed;
  useEffect(() => {
    if (pointOfSale && !isWritePending) followRefresh(pointOfSale);
  }, [pointOfSale, isWritePending]);

  const { setError } = form;
  const fieldErrors = write.failure?.errors;
  useEffect(() => {
    for (const path of FIELD_PATHS) {
      const message = fieldErrors?.[path];
      if (message) setError(path, { message });
    }
  }, [fieldErrors, setError]);

  const submitValues = () => write.submit(() => ({ base: base.current, values: form.getValues() }));

  async function saveForm(input: PointOfSaleInput) {
    // After a lost response, the match can be the record that this form created.
    const match = isWritePending ? undefined : findDuplicate(pointsOfSale, input, base.current);
    if (match && match.id !== acceptedDuplicateId) setDuplicate(match);
    else await submitValues();
  }

  const duplicatePrompt = duplicate && {
    duplicate,
    onCancel: () => setDuplicate(undefined),
    onConfirm: () => {
      setAcceptedDuplicateId(duplicate.id);
      setDuplicate(undefined);
      void submitValues();
    },
  };
  return { form, write, saveForm, duplicatePrompt };
}
