/** In display order. `name` is the tab's route group and its translation key. */
export const TABS = [
  { name: "today", icon: "sunny" },
  { name: "orders", icon: "cube" },
  { name: "subscribers", icon: "people" },
  { name: "account", icon: "wallet" },
  { name: "more", icon: "ellipsis-horizontal-circle" },
] as const;
