export const scanner = {
  title: "Scan a barcode",
  hint: "Hold the barcode inside the frame",
  continuousHint: "Take each copy away before the next",
  torchOn: "Turn the torch on",
  torchOff: "Turn the torch off",
  denied: {
    title: "Camera needed to scan",
    message: "Allow the camera in your phone’s settings. You can still search by title.",
  },
  failed: {
    title: "The camera didn’t start",
    message: "Another app may be using it. You can still search by title.",
  },
};
