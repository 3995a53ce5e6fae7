import { createContext } from "react";

export type TileFigures = { soldCount: number; receivedCount: number; copiesLeft: number };

export const TileFiguresContext = createContext<((productId: string) => TileFigures) | null>(null);
