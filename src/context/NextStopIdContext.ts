import { createContext } from "react";

/** Only a stop's outline reads it, so a change of next stop redraws no card. */
export const NextStopIdContext = createContext<string | undefined>(undefined);
