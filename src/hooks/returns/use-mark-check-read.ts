import type { VendorReturn } from "@dawnstand/contract";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useMarkCheckReadMutation } from "@/src/api/returns";
import { useIsOnline } from "@/src/hooks/use-connectivity";

/** Removes the check's card from Today, on every phone, once the return is on screen. */
export function useMarkCheckRead(vendorReturn: VendorReturn | undefined): void {
  const [markCheckRead] = useMarkCheckReadMutation();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const id = vendorReturn?.is_check_unread ? vendorReturn.id : undefined;
  const version = vendorReturn?.version;

  useEffect(() => {
    if (id && isFocused && isOnline) void markCheckRead({ id, version });
  }, [id, isFocused, isOnline, markCheckRead, version]);
}
