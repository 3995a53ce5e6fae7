export const settings = {
  more: {
    standGroup: "Your stand",
    distributorGroup: "Your distributor",
    phoneGroup: "This phone",
    pointsOfSale: { title: "Points of sale", subtitle: "Contact details, hours and map pin" },
    reservations: { title: "Reservations", subtitle: "Copies kept for your customers" },
    stock: { title: "Stock", subtitle: "What is left of each edition" },
    sales: { title: "Sales figures", subtitle: "Takings, earnings and best sellers" },
    suggestions: { title: "Suggested orders", subtitle: "Quantities from your own sales" },
    returns: { title: "Returns", subtitle: "Send unsold copies back" },
    orderComplaints: { title: "Order complaints", subtitle: "Missing, damaged or wrong copies" },
    news: { title: "News", subtitle: "Products and deliveries" },
    notSent: { title: "Not sent", subtitle: "Figures still on this phone" },
    settings: { title: "Settings", subtitle: "Language, notifications and sign-out" },
  },
  title: "Settings",
  followPhone: "Automatic",
  language: { title: "Language", en: "English", es: "Español" },
  theme: { title: "Theme", day: "Day", night: "Night" },
  notifications: {
    title: "Notifications",
    email: "Complaint e-mails",
    emailDetail: "When a subscriber complaint stays new for two minutes",
    push: "Push notifications",
    pushDetail: "As soon as a subscriber complains",
  },
  signInGroup: "Sign-in",
  lastUsed: "Last used {{date}}",
  passkeys: {
    title: "Passkeys",
    unnamed: "Passkey",
    addedOn: "Added {{date}}",
    emptyTitle: "No passkeys yet",
    add: "Add a passkey",
    added: "Passkey added",
    unsupported: "This phone doesn’t support passkeys",
    removeNamed: "Remove passkey: {{name}}",
    removeTitle: "Remove this passkey?",
    removeMessage: "“{{name}}” will no longer sign you in. E-mail codes keep working.",
    removed: "Passkey removed",
  },
  phones: {
    title: "Signed-in phones",
    intro:
      "Not sure which is which? Open this screen on the phones you have: each marks itself as “This phone”.",
    unnamed: "Unnamed phone",
    current: "This phone",
    signedInOn: "Signed in {{date}}",
    signOutNamed: "Sign out: {{name}}",
    signOutTitle: "Sign that phone out?",
    signOutMessage:
      "“{{name}}” is signed out when it next connects. A passkey or an e-mail code can sign it in again.",
    signedOut: "Phone signed out",
    lost: {
      action: "I lost this phone",
      title: "Lock that phone out?",
      message:
        "“{{name}}” will be signed out, and all your passkeys removed.\n\nIf it has no signal, it keeps showing what it has saved for up to 30 days. If it can open your e-mail, change that password too.",
      confirm: "Lock it out",
      done: "Phone locked out and passkeys removed",
    },
  },
  signOut: {
    action: "Sign out",
    title: "Sign out?",
    message:
      "Your cart and anything you haven’t saved will be deleted. You will need a connection to sign in again.",
    unsavedLogs: "Record day has figures that you haven’t saved.",
    anyway: "Sign out anyway",
    unsent_one:
      "{{count, number}} change hasn’t been sent. It stays on this phone until you sign in again, and its day may lock before then.",
    unsent_other:
      "{{count, number}} changes haven’t been sent. They stay on this phone until you sign in again, and their day may lock before then.",
  },
  errors: {
    passkey_not_created:
      "No passkey was added. This phone may already have one, or may have no screen lock.",
  },
};
