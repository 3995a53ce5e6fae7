import {
  createWeeklyHours,
  pointOfSaleInputSchema,
  WEEKDAYS,
  type PointOfSale,
  type PointOfSaleInput,
} from "@dawnstand/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm, type FieldPath, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useSavePointOfSaleMutation } from "@/src/api/points-of-sale";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";

export type PointOfSaleValues = z.input<typeof pointOfSaleInputSchema>;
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

function getValues({ name, phone, email, address, lat, lng, hours }: PointOfSale) {
  return { name, phone, email: email ?? "", address, lat, lng, hours };
}

/** Edits `pointOfSale`, or a new one when it is undefined. */
export function usePointOfSaleForm(pointOfSale: PointOfSale | undefined) {
  const form = useForm<PointOfSaleValues, unknown, PointOfSaleInput>({
    resolver: zodResolver(pointOfSaleInputSchema),
    defaultValues: NEW_VALUES,
    // A refresh of a stale cached record updates only the fields that the vendor has not edited.
    values: pointOfSale && getValues(pointOfSale),
    resetOptions: { keepDirtyValues: true, keepDirty: true },
  });
  const [savePointOfSale] = useSavePointOfSaleMutation();
  const write = useOnlineWrite(savePointOfSale);
  const recordId = useRef(pointOfSale?.id);

  /** Returns the saved record, or null when it was not saved. */
  async function saveFields(fields: PointOfSaleInput): Promise<PointOfSale | null> {
    const outcome = await write.submit({ id: recordId.current, fields });
    switch (outcome.status) {
      case "saved":
        // The form stays open in an unselected tab, where another save must update this record.
        recordId.current = outcome.record.id;
        form.reset(getValues(outcome.record), { keepDirtyValues: false, keepDirty: false });
        return outcome.record;
      case "already_saved":
        // The response to an earlier attempt was lost: update its record rather than add another.
        recordId.current = outcome.record.id;
        return saveFields(fields);
      case "failed":
        for (const path of FIELD_PATHS) {
          const message = outcome.failure.errors[path];
          if (message) form.setError(path, { message });
        }
        return null;
      case "ignored":
        return null;
    }
  }

  return { form, write, saveFields };
}
