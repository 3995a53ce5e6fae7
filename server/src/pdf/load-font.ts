import { openSync } from "fontkit";

export type ParsedFont = ReturnType<typeof openSync>;

const fontsByPath = new Map<string, ParsedFont>();

/** Parses each font once per thread, because parsing takes far longer than drawing a page. */
export function loadFont(path: string): ParsedFont {
  const font = fontsByPath.get(path) ?? openSync(path);
  fontsByPath.set(path, font);
  return font;
}
