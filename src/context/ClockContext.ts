import type { Clock } from "@dawnstand/contract";
import { createContext } from "react";

export const ClockContext = createContext<Clock | null>(null);
