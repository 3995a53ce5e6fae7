import type { scanner as english } from "../en/scanner";

export const scanner: typeof english = {
  title: "Escanear un código",
  hint: "Coloca el código de barras en el recuadro",
  continuousHint: "Retira cada ejemplar antes del siguiente",
  torchOn: "Encender la linterna",
  torchOff: "Apagar la linterna",
  denied: {
    title: "Se necesita la cámara para escanear",
    message: "Permite la cámara en los ajustes del teléfono. También puedes buscar por título.",
  },
  failed: {
    title: "La cámara no se ha iniciado",
    message: "Puede que otra app la esté usando. También puedes buscar por título.",
  },
};
