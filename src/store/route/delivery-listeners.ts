import { findCurrentStop } from "@dawnstand/contract";
import type { OutboxEntry } from "../outbox/entry";
import type { DeliveryWrite } from "../outbox/kinds/delivery";
import { entryAnswered, selectRefusedEntries } from "../outbox/slice";
import { discardEntries } from "../outbox/writes";
import type { StartListening } from "../types";

function isSameStop(earlier: DeliveryWrite, later: DeliveryWrite): boolean {
  if (earlier.date !== later.date) return false;
  if (!earlier.shownStops || !later.shownStops) {
    // An entry of format 1 has no subscriber id.
    const { name, address } = earlier.stop.subscriber;
    return name === later.stop.subscriber.name && address === later.stop.subscriber.address;
  }
  const laterStops = later.shownStops.map((stop) => ({ ...stop, counted_product_ids: [] }));
  return (
    earlier.subscriberId === later.subscriberId &&
    findCurrentStop(earlier.stop.id, earlier.shownStops, laterStops)?.id === later.stop.id
  );
}

function isReplacedBy({ write }: OutboxEntry, later: DeliveryWrite): boolean {
  return write.kind === "delivery" && write.tappedAt <= later.tappedAt && isSameStop(write, later);
}

export function startDeliveryListeners(startListening: StartListening): void {
  // A refused tap is obsolete once the server has saved a later tap of the same stop.
  startListening({
    actionCreator: entryAnswered,
    effect: async ({ payload: { write, outcome } }, listener) => {
      if (write.kind !== "delivery" || outcome.status !== "sent") return;
      const ids = selectRefusedEntries(listener.getState())
        .filter((entry) => isReplacedBy(entry, write))
        .map((entry) => entry.id);
      if (ids.length > 0) await listener.dispatch(discardEntries(ids));
    },
  });
}
