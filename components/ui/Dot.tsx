import { StyleSheet, View, type ViewProps } from "react-native";
import { RADIUS, type ColorName } from "../../constants/design/tokens";
import { useColors } from "../../contexts/ThemeContext";

export function Dot({ color, style, ...props }: ViewProps & { color: ColorName }) {
  const colors = useColors();
  return <View style={[styles.dot, { backgroundColor: colors[color] }, style]} {...props} />;
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: RADIUS.pill } });
