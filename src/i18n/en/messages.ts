export const messages = {
  authors: { vendor: "You", distributor: "Distributor", subscriber: "Subscriber" },
  empty: "No messages yet",
  loadFailed: "Some messages may be missing",
  showEarlier: "Show earlier messages",
  placeholder: "Write a reply",
  send: "Send reply",
  needsConnection: "Replies need a connection. Your text is kept.",
};
