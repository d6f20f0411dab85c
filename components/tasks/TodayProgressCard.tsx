import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import type { TodayProgress } from "../../services/tasks/getTodayProgress";
import { Card } from "../ui/Card";
import { layout } from "../ui/layout";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

export function TodayProgressCard({ doneCount, remainingCount }: TodayProgress) {
  const { t } = useTranslation();
  const totalCount = doneCount + remainingCount;
  if (totalCount === 0) return null;

  return (
    <Card style={[layout.screenMargin, styles.card]}>
      <View style={styles.labels}>
        <Text variant="label">{t("tasks.progress.title")}</Text>
        <Text variant="label" color="done">
          {t("tasks.progress.count", { doneCount, totalCount })}
        </Text>
      </View>
      <ProgressBar label={t("tasks.progress.title")} fraction={doneCount / totalCount} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginBottom: 2 },
  labels: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
});
