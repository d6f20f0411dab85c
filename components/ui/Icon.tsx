import type { LucideIcon } from "lucide-react-native";
import { memo } from "react";
import type { ColorName } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";
import { layout } from "./layout";

interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
  strokeWidth?: number;
}

/** A decorative icon. The control around it carries the label. */
export const Icon = memo(function Icon(props: IconProps) {
  const { icon: Glyph, size = 20, color = "secondary", strokeWidth = 2 } = props;
  const colors = useColors();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={strokeWidth}
      style={layout.fixed}
    />
  );
});
