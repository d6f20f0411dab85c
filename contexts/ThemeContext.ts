import { createContext, use } from "react";
import { StyleSheet } from "react-native";
import { COLORS, type Colors, type ColorScheme } from "../constants/design/tokens";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Colors {
  return COLORS[use(ColorSchemeContext)];
}

/** Builds the styles once for each scheme, and returns a hook that selects the current ones. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[use(ColorSchemeContext)];
  };
}
