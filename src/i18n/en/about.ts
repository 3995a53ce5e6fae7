export const about = {
  title: "About Dawnstand",
  version: "Version",
  privacyPolicy: "Privacy policy",
  pageFailed: "The page didn’t open. Its address is {{url}}",
  update: {
    title: "Update Dawnstand",
    message:
      "This version is too old to carry on. Install the new one without removing the app, and everything you saved stays.",
    action: "Get the update",
  },
};
