import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import {
  FONT_FAMILY,
  TEXT_STYLES,
  type ColorName,
  type TextVariant,
} from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";

export const MAX_FONT_SCALE = 2;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = "body", color = "text", style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { fontFamily: FONT_FAMILY, color: colors[color] }, style]}
      {...props}
    />
  );
}
