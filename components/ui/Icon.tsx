import type { LucideIcon } from "lucide-react-native";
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
export function Icon({ icon: Glyph, size = 20, color = "secondary", strokeWidth = 2 }: IconProps) {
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
}
