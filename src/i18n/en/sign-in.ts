export const signIn = {
  tagline: "Your stand, your round and your account, in one hand.",
  email: "E-mail",
  emailHint: "The address your distributor has for you",
  sendCode: "Send me a code",
  haveCode: "I already have a code",
  usePasskey: "Sign in with a passkey",
  notAVendorHelp: "Ask your distributor to register this address, or try another one.",
  noContact: "Signed out after 30 days without a connection",
  noContactHelp: "Anything you hadn’t sent is still on this phone. Sign in to see it.",
  code: {
    title: "Check your e-mail",
    sentTo: "We sent a six-digit code to",
    label: "Six-digit code",
    hint: "Use the newest code. It works once and lasts 10 minutes.",
    submit: "Sign in",
    resend: "Send a new code",
    resendIn: "Send a new code in {{seconds}} s",
    resent: "A new code is on its way",
  },
  passkeyOffer: {
    title: "Skip the code next time",
    message: "Add a passkey and sign in with your fingerprint, face or screen lock.",
    decline: "Not now",
  },
  errors: {
    code_six_digits: "Enter all six digits",
    wrong_code: "That code is wrong or has expired. Check it, or ask for a new one.",
    too_many_codes:
      "Too many codes asked for. Use the last one, switch between Wi-Fi and mobile data, or wait an hour.",
    too_many_attempts:
      "Too many wrong codes. Use a passkey, switch between Wi-Fi and mobile data, or try again tomorrow.",
    passkey_rejected: "That passkey wasn’t accepted. You can always use an e-mail code.",
    passkey_unavailable: "This phone couldn’t use a passkey. You can always use an e-mail code.",
  },
};
