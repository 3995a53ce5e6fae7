export const writes = {
  conflict: {
    title: "Changed elsewhere",
    message:
      "Another phone or the distributor changed this too. Choose what to keep. All other changes are kept.",
    mine: "On this phone",
    theirs: "Saved elsewhere",
    blank: "Left blank",
    confirm: "Continue",
    keepAllStored: "Keep all those saved elsewhere",
  },
  notReceived: {
    order: "The distributor didn’t receive your order.",
    cancellation: "The distributor didn’t receive your cancellation.",
    deletion: "Your draft wasn’t deleted.",
    complaint: "The distributor didn’t receive your complaint.",
    pointOfSale: "Your point of sale wasn’t saved.",
    reply: "Your reply wasn’t sent.",
    resolution: "The complaint wasn’t marked resolved.",
    return: "The distributor didn’t receive your return.",
    passkey: "The passkey wasn’t removed.",
    session: "The other phone wasn’t signed out.",
  },
  errors: {
    not_confirmed: "Not confirmed yet. The app will check as soon as it reaches the distributor.",
  },
};
