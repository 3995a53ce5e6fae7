import type { LayoutRectangle } from "react-native";

export interface Point {
  x: number;
  y: number;
}

export function isInsideFrame({ x, y }: Point, frame: LayoutRectangle): boolean {
  return x >= frame.x && x < frame.x + frame.width && y >= frame.y && y < frame.y + frame.height;
}
