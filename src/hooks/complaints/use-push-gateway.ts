import { useEffect, useEffectEvent } from "react";
import type { PushMessage } from "@/src/context/push-gateway";
import { useServices } from "@/src/context/ServicesContext";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectSettings, settingsChanged } from "@/src/store/settings";

/** Keeps the entry's PushGateway, if it has one, registered while the notification setting is on. */
export function usePushGateway(onMessage: (message: PushMessage) => void): void {
  const { logger, pushGateway } = useServices();
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => selectSettings(state).pushEnabled);
  const handleMessage = useEffectEvent(onMessage);

  useEffect(() => {
    if (!pushGateway || !isEnabled) return;
    // Settings must not show notifications as on when the phone will not deliver them.
    const disablePush = () => dispatch(settingsChanged({ pushEnabled: false }));
    // A tap that launched the app is emitted during register(), so the listener comes first.
    const removeListener = pushGateway.onMessage((message) => handleMessage(message));
    pushGateway.register().then(
      (isGranted) => {
        if (!isGranted) disablePush();
      },
      (error: unknown) => {
        logger.logError("Failed to register the PushGateway.", error);
        disablePush();
      },
    );

    return () => {
      removeListener();
      void pushGateway.unregister();
    };
  }, [dispatch, isEnabled, logger, pushGateway]);
}
