import type { VendorProfile } from "@dawnstand/contract";
import { useAppSelector } from "@/src/store/hooks";

/** Returns the signed-in vendor. For screens behind the sign-in only. */
export function useVendor(): VendorProfile {
  const vendor = useAppSelector((state) => state.session.vendor);
  if (!vendor) throw new Error("useVendor was called before a vendor signed in.");
  return vendor;
}
