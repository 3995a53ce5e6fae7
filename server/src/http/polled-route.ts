import { Reflector } from "@nestjs/core";

/** Marks a route that apps call on a timer. Its token look-up may wait briefly to join others. */
export const PolledRoute = Reflector.createDecorator<void>();
