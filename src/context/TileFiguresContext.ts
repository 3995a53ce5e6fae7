import { createContext } from "react";

export type TileFigures = {
  soldCount: number;
  /** Undefined for an edition that the point of sale has never had. */
  copiesLeft: number | undefined;
};

export const TileFiguresContext = createContext<((productId: string) => TileFigures) | null>(null);
