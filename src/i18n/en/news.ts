export const news = {
  title: "News",
  topicFilter: "Topic",
  topics: { product: "Product", delivery: "Delivery" },
  empty: {
    title: "No news",
    message: "What the distributor publishes about titles and deliveries appears here.",
    action: "Check again",
  },
};
