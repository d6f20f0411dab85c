import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { RADIUS, SPACING } from "../../constants/design/tokens";
import { createStyleHook } from "../../contexts/ThemeContext";
import { Card } from "./Card";
import { layout } from "./layout";

const TITLE_WIDTHS = ["70%", "50%", "80%", "60%"] as const;

/** Placeholder cards for content that is loading. */
export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t("common.loading")} style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <Card key={width} style={layout.stack}>
          <View style={[styles.bar, { width }]} />
          <View style={styles.bar} />
        </Card>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  list: { flexShrink: 1, gap: SPACING.sm, padding: SPACING.lg, overflow: "hidden" },
  bar: { width: "35%", height: 18, borderRadius: RADIUS.badge, backgroundColor: colors.muted },
}));
