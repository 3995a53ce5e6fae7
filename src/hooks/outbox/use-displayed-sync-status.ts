import { useState } from "react";
import type { SyncStatus } from "@/src/store/outbox/entry";

/**
 * Returns `status`, except that "sent" only confirms a write that this row has shown as unsent.
 * `recordKey` identifies the record, because a recycled row keeps its state.
 */
export function useDisplayedSyncStatus(status: SyncStatus | null, recordKey: string) {
  const [writtenKey, setWrittenKey] = useState<string | null>(null);
  const isUnsent = status === "waiting" || status === "not_sent";
  if (isUnsent && writtenKey !== recordKey) setWrittenKey(recordKey);

  return writtenKey === recordKey ? status : null;
}
