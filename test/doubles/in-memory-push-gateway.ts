import type { PushGateway, PushMessage } from "@/src/context/push-gateway";

/** A PushGateway that emits scripted messages. */
export function createInMemoryPushGateway({ isPermissionGranted = true } = {}) {
  const listeners = new Set<(message: PushMessage) => void>();
  let isRegistered = false;

  const gateway: PushGateway = {
    async register() {
      isRegistered = isPermissionGranted;
      return isPermissionGranted;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    async unregister() {
      isRegistered = false;
    },
  };

  return {
    ...gateway,
    isRegistered: () => isRegistered,
    /** Delivers `message` only while registered. */
    emit(message: PushMessage) {
      if (isRegistered) listeners.forEach((listener) => listener(message));
    },
  };
}
