import type { VendorPreferences } from "@dawnstand/contract";
import { preferencesApi } from "@/src/api/preferences";
import { useServices } from "@/src/context/ServicesContext";
import { useAppDispatch } from "@/src/store/hooks";
import { refreshVendor } from "@/src/store/session-thunks";
import { useAsyncAction } from "./use-async-action";
import { useLocale } from "./use-locale";
import { useVendor } from "./use-vendor";

/** Saves `changes` to the vendor's preferences, together with the app's current language. */
export function useSavePreferences() {
  const dispatch = useAppDispatch();
  const { createUuid } = useServices();
  const { preferences } = useVendor();
  const { language } = useLocale();
  const [updatePreferences] = preferencesApi.useUpdatePreferencesMutation();

  return useAsyncAction(async (changes: Partial<VendorPreferences>) => {
    const input = { ...preferences, language, ...changes };
    await updatePreferences({ input, idempotencyKey: createUuid() }).unwrap();
    await dispatch(refreshVendor());
    return null;
  });
}
