/** The rows of the More tab. `key` names a group's or a row's strings under `settings.more`. */
export const MORE_GROUPS = [
  {
    key: "standGroup",
    links: [
      { key: "pointsOfSale", href: "/points-of-sale", icon: "storefront-outline" },
      { key: "reservations", href: "/reservations", icon: "bookmark-outline" },
      { key: "stock", href: "/stock", icon: "layers-outline" },
      { key: "sales", href: "/sales", icon: "bar-chart-outline" },
      { key: "suggestions", href: "/suggestions", icon: "bulb-outline" },
    ],
  },
  {
    key: "distributorGroup",
    links: [
      { key: "returns", href: "/returns", icon: "return-up-back-outline" },
      { key: "orderComplaints", href: "/order-complaints", icon: "alert-circle-outline" },
      { key: "news", href: "/news", icon: "newspaper-outline" },
    ],
  },
  {
    key: "phoneGroup",
    links: [
      { key: "notSent", href: "/not-sent", icon: "cloud-upload-outline" },
      { key: "settings", href: "/settings", icon: "settings-outline" },
    ],
  },
] as const;
