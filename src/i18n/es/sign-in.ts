import type { signIn as english } from "../en/sign-in";

export const signIn: typeof english = {
  tagline: "Tu quiosco, tu reparto y tu cuenta, en una mano.",
  email: "Correo electrónico",
  emailHint: "La dirección que tiene tu distribuidora",
  sendCode: "Enviarme un código",
  haveCode: "Ya tengo un código",
  usePasskey: "Entrar con llave de acceso",
  notAVendorHelp: "Pide a tu distribuidora que registre esta dirección o prueba con otra.",
  noContact: "Sesión cerrada tras 30 días sin conexión",
  noContactHelp: "Lo que no habías enviado sigue en este teléfono. Entra para verlo.",
  code: {
    title: "Revisa tu correo",
    sentTo: "Enviamos un código de seis dígitos a",
    label: "Código de seis dígitos",
    hint: "Usa el código más reciente. Sirve una sola vez y dura 10 minutos.",
    submit: "Entrar",
    resend: "Enviar otro código",
    resendIn: "Enviar otro código en {{seconds}} s",
    resent: "Te hemos enviado otro código",
  },
  passkeyOffer: {
    title: "La próxima vez, sin código",
    message: "Añade una llave de acceso y entra con tu huella, tu cara o el bloqueo de pantalla.",
    decline: "Ahora no",
  },
  errors: {
    code_six_digits: "Escribe los seis dígitos",
    wrong_code: "El código es incorrecto o ha caducado. Revísalo o pide otro.",
    too_many_codes:
      "Has pedido demasiados códigos. Usa el último, cambia entre wifi y datos móviles o espera una hora.",
    too_many_attempts:
      "Demasiados códigos incorrectos. Usa una llave de acceso, cambia entre wifi y datos móviles o inténtalo mañana.",
    passkey_rejected: "No se aceptó esa llave de acceso. Siempre puedes usar un código por correo.",
    passkey_unavailable:
      "Este teléfono no pudo usar una llave de acceso. Siempre puedes usar un código por correo.",
  },
};
