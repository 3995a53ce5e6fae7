import type { VendorPreferences } from "@dawnstand/contract";
import { useUpdatePreferencesMutation } from "@/src/api/preferences";
import { useOnlineWrite } from "@/src/hooks/requests/use-online-write";
import { useLocale } from "@/src/hooks/use-locale";
import { useVendor } from "@/src/hooks/use-vendor";
import { useAppStore } from "@/src/store/hooks";
import { selectVendor, vendorRefreshed } from "@/src/store/session/slice";

/** `submit` saves `changes` to the vendor's preferences, together with the app's language. */
export function useSavePreferences() {
  const store = useAppStore();
  const { id: vendorId, preferences } = useVendor();
  const { language } = useLocale();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const write = useOnlineWrite(updatePreferences);

  async function submitChanges(changes: Partial<VendorPreferences>) {
    const input = { ...preferences, language, ...changes };
    let outcome = await write.submit(input);
    // An earlier save went through although its response was lost. This input replaces it.
    if (outcome.status === "already_saved") outcome = await write.submit(input);
    const vendor = selectVendor(store.getState());
    if (outcome.status === "saved" && vendor?.id === vendorId) {
      store.dispatch(vendorRefreshed({ ...vendor, preferences: outcome.record }));
    }
  }

  return { ...write, submit: submitChanges };
}
