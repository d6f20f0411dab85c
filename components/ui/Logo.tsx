import Svg, { Circle, G, Path, Rect } from "react-native-svg";
import { LOGO } from "../../constants/design/logo";
import { useColors } from "../../contexts/ThemeContext";

export function Logo({ size }: { size: number }) {
  const { primary, onPrimary } = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={23} fill={primary} />
      <G stroke={onPrimary} strokeWidth={LOGO.strokeWidth}>
        <Path d={LOGO.edgePath} />
        {LOGO.nodes.map(({ x, y, radius, isFilled }) => (
          <Circle key={x} cx={x} cy={y} r={radius} fill={isFilled ? onPrimary : "none"} />
        ))}
      </G>
    </Svg>
  );
}
