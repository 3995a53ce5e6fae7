export default function stopBackend() {
  return globalThis.backend.stop();
}
