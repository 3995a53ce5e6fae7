export const outbox = {
  title: "Not sent",
  explanation_one:
    "The distributor didn’t accept this change. It stays on this phone until you send it again or discard it.",
  explanation_other:
    "The distributor didn’t accept these {{count, number}} changes. They stay on this phone until you send them again or discard them.",
  waiting_one: "{{count, number}} change is waiting to be sent",
  waiting_other: "{{count, number}} changes are waiting to be sent",
  waitingDetail: "Saved on this phone. Sending is automatic.",
  unreadable_one: "{{count, number}} saved change can’t be read",
  unreadable_other: "{{count, number}} saved changes can’t be read",
  unreadableDetail: "Check your latest figures and your route.",
  enteredAt: "Entered {{time}}",
  lockedAdvice: "Give these figures to your distributor before you discard them.",
  resend: "Send again",
  resendAll: "Send all again",
  refusedAlert: "A change was not sent. Tap to see why.",
  figures: {
    counter: "Counter {{count, number}}",
    subscription: "Subscription {{count, number}}",
    added: "{{scheme}} +{{quantity, number}}",
    removed: "{{scheme}} −{{quantity, number}}",
    counted: "Counted {{left, number}} left",
    sold_one: "{{count, number}} copy sold",
    sold_other: "{{count, number}} copies sold",
    saleUndone_one: "{{count, number}} sale undone",
    saleUndone_other: "{{count, number}} sales undone",
    marked: "Marked delivered",
    unmarked: "Marked not delivered",
  },
  discard: {
    action: "Discard",
    all: "Discard all",
    keep: "Keep",
    title_one: "Discard this change?",
    title_other: "Discard {{count, number}} changes?",
    message: "The distributor doesn’t have these figures, and they will be gone from this phone.",
  },
  empty: {
    title: "Nothing left to send",
    message: "A change that the distributor doesn’t accept is kept here with its figures.",
  },
  storageFailure: {
    outbox: "Not saved: this phone’s storage is full or failing. Free some space and try again.",
    write:
      "This phone’s storage is full or failing. Free some space, or drafts and offline lists may be lost.",
    read: "This phone’s storage couldn’t be read. Close Dawnstand and open it again.",
  },
  errors: {
    day_locked: "This day is closed. Figures can be changed until 23:59 of the following day.",
    day_in_future: "This day hasn’t started yet.",
    duplicate_product: "A title is listed twice.",
  },
};
