export interface PushMessage {
  complaintId: string;
  /** True when the vendor tapped the notification, false when it was only delivered. */
  opened: boolean;
}

export interface PushGateway {
  /** Asks for the notification permission and starts delivery. Resolves to false when denied. */
  register(): Promise<boolean>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** Stops delivery and removes the notifications that are still displayed. */
  unregister(): Promise<void>;
}
