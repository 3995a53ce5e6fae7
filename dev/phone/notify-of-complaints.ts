import { i18n } from "@/src/i18n";
import { selectLatestArrivals } from "@/src/store/complaints/live-complaints";
import type { AppStore } from "@/src/store/types";
import type { NotifeePushGateway } from "./notifee-push-gateway";

/** Raises a notification for each new complaint that the app's polling finds. */
export function notifyOfComplaints(store: AppStore, gateway: NotifeePushGateway): void {
  let notifiedArrivals = selectLatestArrivals(store.getState());

  store.subscribe(() => {
    const arrivals = selectLatestArrivals(store.getState());
    if (arrivals === notifiedArrivals) return;
    notifiedArrivals = arrivals;
    for (const { id, subscriber, product } of arrivals) {
      const values = { name: subscriber.name, title: product.title };
      void gateway.displayComplaint(id, i18n.t("subscriberComplaints.alert.single", values));
    }
  });
}
