export const storage = {
  unreadable: {
    title: "Your saved work didn’t open",
    message:
      "This phone couldn’t read something that Dawnstand saved. Nothing was deleted. Retry, or restart the phone.",
  },
  discard: {
    action: "Open without it",
    title: "Delete what can’t be read?",
    message:
      "It may be a sale that wasn’t sent, your unsaved figures or your cart. Everything else is kept. Check your latest figures and your route afterwards.",
    confirm: "Delete and open",
  },
};
