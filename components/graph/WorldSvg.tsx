import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Rectangle } from "../../types/graph";

export interface SvgWindow {
  region: Rectangle;
  /** The zoom at which the drawing is sharp. */
  scale: number;
}

/**
 * An SVG that covers `region` and takes world coordinates. Phones draw an SVG into a bitmap of its
 * layout size, so it is laid out at its size on screen and then scaled back to world units.
 */
export function WorldSvg({ region, scale, children }: SvgWindow & { children: ReactNode }) {
  const { x, y, width, height } = region;
  // react-native-svg truncates a fractional size.
  const size = { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
  return (
    <View
      aria-hidden
      style={[styles.frame, size, { left: x, top: y, transform: [{ scale: 1 / scale }] }]}
    >
      <Svg {...size} viewBox={`${x} ${y} ${size.width / scale} ${size.height / scale}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", transformOrigin: "left top", pointerEvents: "none" },
});
