import type { ComponentProps } from "react";
import { useTheme } from "@/src/hooks/use-theme";

/** A street-like grid that fills its parent. It stands in for map tiles, which need a token. */
export function GridSurface({ style, ...divProps }: ComponentProps<"div">) {
  const { color } = useTheme();
  const drawStreets = (degrees: number, blockSize: number, streetWidth: number) =>
    `repeating-linear-gradient(${degrees}deg, transparent 0 ${blockSize}px, ${color.sheet} ${blockSize + 1}px ${blockSize + streetWidth}px, transparent ${blockSize + streetWidth + 1}px)`;
  return (
    <div
      role="group"
      {...divProps}
      style={{
        position: "relative",
        flex: 1,
        overflow: "hidden",
        userSelect: "none",
        backgroundColor: color.well,
        backgroundImage: `${drawStreets(12, 64, 6)}, ${drawStreets(102, 92, 8)}`,
        ...style,
      }}
    />
  );
}
