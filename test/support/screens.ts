/**
 * By route. `testId` appears once the screen has its data. The app launches at the route, or at
 * the result of `getPath`, and then each test id of `taps` is tapped.
 */
export const SCREENS = {
  "/": { testId: "task-shortage" },
  "/+not-found": { testId: "not-found", getPath: () => "/no-such-screen" },
  "/account": { testId: "movement-row" },
  "/cart": {
    testId: "cart-reserve",
    getPath: () => "/search",
    taps: ["product-add"],
  },
  "/check-in/[id]": { testId: "check-in-row", getPath: ({ order }) => `/check-in/${order.id}` },
  "/complaint/[id]": {
    testId: "complaint-evidence",
    getPath: ({ complaint }) => `/complaint/${complaint.id}`,
  },
  "/confirm-order": {
    testId: "order-line",
    getPath: () => "/search",
    taps: ["product-add", "cart-review"],
  },
  "/enter-code": {
    testId: "sign-in-code",
    getPath: () => "/enter-code?email=vendor@example.com",
    isSignedOut: true,
  },
  "/figure-questions": { testId: "empty-view" },
  "/more": { testId: "more-vendor" },
  "/news": { testId: "news-row" },
  "/news/[id]": { testId: "news-article", getPath: ({ news }) => `/news/${news.id}` },
  "/not-sent": { testId: "empty-view" },
  "/order-complaints": { testId: "order-complaint-row" },
  "/order-complaints/[id]": {
    testId: "message-bubble",
    getPath: ({ orderComplaint }) => `/order-complaints/${orderComplaint.id}`,
  },
  "/order-complaints/new": {
    testId: "order-complaint-line",
    getPath: ({ order }) => `/order-complaints/new?order_id=${order.id}&shortage=1`,
  },
  "/order/[id]": { testId: "order-line", getPath: ({ order }) => `/order/${order.id}` },
  "/orders": { testId: "order-row" },
  "/packing-list": { testId: "packing-row" },
  "/points-of-sale": { testId: "pos-row" },
  "/points-of-sale/[id]": {
    testId: "pos-name",
    getPath: ({ pointOfSale }) => `/points-of-sale/${pointOfSale.id}`,
  },
  "/points-of-sale/new": { testId: "pos-name" },
  "/publication/[id]": {
    testId: "publication-list",
    getPath: () => "/search",
    taps: ["publication-editions"],
  },
  "/record-day": { testId: "record-row" },
  "/reservations": { testId: "reservation-sheet", taps: ["reservation-row"] },
  "/reservations/new": { testId: "reservation-customer", taps: ["reservation-edition"] },
  "/return-form/[id]": {
    testId: "return-item",
    getPath: ({ returnForm }) => `/return-form/${returnForm.id}`,
  },
  "/return-query/[id]": {
    testId: "message-input",
    getPath: ({ creditedReturn }) => `/return-query/${creditedReturn.id}`,
  },
  "/return/[id]": {
    testId: "return-line",
    getPath: ({ creditedReturn }) => `/return/${creditedReturn.id}`,
  },
  "/returns": { testId: "return-form-row" },
  "/route-map": { testId: "stop-row" },
  "/sales": { testId: "sales-chart" },
  "/search": { testId: "product-row" },
  "/settings": { testId: "settings-language" },
  "/settings/passkeys": { testId: "empty-view" },
  "/settings/phones": { testId: "session-row" },
  "/shelf-count": { testId: "shelf-row" },
  "/sign-in": { testId: "sign-in-email", isSignedOut: true },
  "/standing-orders": { testId: "standing-orders-search" },
  "/standing-orders/[id]": {
    testId: "standing-order-from",
    getPath: ({ order, pointOfSale }) =>
      `/standing-orders/${order.lines[0].product_id}?pos_id=${pointOfSale.id}`,
  },
  "/stock": { testId: "stock-row" },
  "/subscribers": { testId: "stop-row" },
  "/suggestions": { testId: "empty-view" },
  "/till": { testId: "till-tile" },
};
