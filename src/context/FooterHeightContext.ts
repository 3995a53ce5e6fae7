import { createContext } from "react";

/** Lets a scrolling body keep the focused field above the footer. */
export const FooterHeightContext = createContext(0);
