import type { VendorPreferences } from "@dawnstand/contract";
import { useUpdatePreferencesMutation } from "@/src/api/preferences";
import { useAppStore } from "@/src/store/hooks";
import { selectVendor, vendorRefreshed } from "@/src/store/session";
import { useLocale } from "./use-locale";
import { useOnlineWrite } from "./use-online-write";
import { useVendor } from "./use-vendor";

/** `submit` saves `changes` to the vendor's preferences, together with the app's language. */
export function useSavePreferences() {
  const store = useAppStore();
  const { id: vendorId, preferences } = useVendor();
  const { language } = useLocale();
  const [updatePreferences] = useUpdatePreferencesMutation();
  const write = useOnlineWrite(updatePreferences);

  async function submitChanges(changes: Partial<VendorPreferences>) {
    const outcome = await write.submit({ ...preferences, language, ...changes });
    const vendor = selectVendor(store.getState());
    if ("record" in outcome && vendor?.id === vendorId) {
      store.dispatch(vendorRefreshed({ ...vendor, preferences: outcome.record }));
    }
  }

  return { ...write, submit: submitChanges };
}
