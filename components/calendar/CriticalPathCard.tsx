import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import type { CriticalPath } from "../../services/calendar/getCriticalPath";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { TextButton } from "../ui/TextButton";
import { MAX_CHART_FONT_SCALE } from "./TimelineLayer";

interface CriticalPathCardProps {
  path: CriticalPath;
  isShown: boolean;
  onToggle: () => void;
}

export function CriticalPathCard({ path, isShown, onToggle }: CriticalPathCardProps) {
  const { t } = useTranslation();
  const duration = t("calendar.gantt.dayCount", { count: path.dayCount });
  return (
    <Card isFloating style={[layout.row, styles.card]}>
      <Icon icon={Route} color="urgent" />
      <View accessible style={layout.fill}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {`${t("calendar.criticalPath.title")} · ${duration}`}
        </Text>
        <Text
          variant="caption"
          color="hint"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
        >
          {t("calendar.criticalPath.summary", {
            title: path.firstTitle,
            count: path.taskIds.length - 1,
          })}
        </Text>
      </View>
      <TextButton
        label={t(isShown ? "calendar.criticalPath.hide" : "calendar.criticalPath.show")}
        onPress={onToggle}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md, paddingVertical: SPACING.sm } });
