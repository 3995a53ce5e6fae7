/**
 * In display order. A link that launches the app opens in the alphabetically first `group`,
 * which must therefore be Today's.
 */
export const TABS = [
  { name: "today", group: "(home)", icon: "sunny" },
  { name: "orders", group: "(orders)", icon: "cube" },
  { name: "subscribers", group: "(subscribers)", icon: "people" },
  { name: "account", group: "(money)", icon: "wallet" },
  { name: "more", group: "(more)", icon: "ellipsis-horizontal-circle" },
] as const;
