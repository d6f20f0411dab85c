import { useTranslation } from "react-i18next";
import { View, type AccessibilityProps } from "react-native";
import { SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { createStyleHook } from "../../contexts/ThemeContext";
import { openTask } from "../../hooks/navigation";
import type { TaskSummary } from "../../types/tasks";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Checkbox } from "../ui/Checkbox";
import { Dot } from "../ui/Dot";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";
import { getCardBadges, type CardBadgeOptions } from "./taskBadges";

interface TaskCardProps
  extends
    CardBadgeOptions,
    Pick<AccessibilityProps, "accessibilityActions" | "onAccessibilityAction"> {
  task: TaskSummary;
  onToggleDone: () => unknown;
  /** Defined while the list is selecting tasks. A tap then calls `onToggleSelected`. */
  isSelected?: boolean;
  /** Also called for a long press. */
  onToggleSelected?: () => void;
}

export function TaskCard({
  task,
  onToggleDone,
  impliedDate,
  shouldShowUnblockCount,
  isSelected,
  onToggleSelected,
  ...accessibilityProps
}: TaskCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const badges = getCardBadges(task, t, useDates(), { impliedDate, shouldShowUnblockCount });
  const description = [
    task.title,
    t("tasks.priorityLabel", { priority: t(`tasks.priorities.${task.priority}`) }),
    ...badges.map((badge) => badge.description ?? badge.label),
  ].join(", ");
  const isSelecting = isSelected !== undefined && onToggleSelected !== undefined;

  return (
    <Card
      isPadded={false}
      style={[styles.card, !task.isDone && styles[task.dueState], isSelected && styles.selected]}
    >
      {isSelecting ? (
        <Checkbox
          shape="square"
          label={t("bulk.selectTask", { title: task.title })}
          isChecked={isSelected}
          onToggle={onToggleSelected}
        />
      ) : (
        <Checkbox label={task.title} isChecked={task.isDone} onToggle={onToggleDone} />
      )}
      <Touchable
        {...accessibilityProps}
        aria-label={description}
        onPress={isSelecting ? onToggleSelected : () => openTask(task.id)}
        onLongPress={onToggleSelected}
        style={styles.content}
      >
        <View style={styles.titleRow}>
          <Text
            variant="bodyStrong"
            color={task.isDone ? "hint" : "text"}
            numberOfLines={2}
            style={[layout.fill, task.isDone && layout.strikethrough]}
          >
            {task.title}
          </Text>
          <Dot testID="priority-dot" color={task.priority} style={styles.priorityDot} />
        </View>
        <View style={layout.badgeGroup}>
          {badges.map((badge, index) => (
            <Badge key={index} {...badge} />
          ))}
        </View>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { flexDirection: "row" },
  overdue: { borderColor: colors.dangerBorder },
  urgent: { borderColor: colors.urgentBorder },
  normal: {},
  selected: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  content: { flex: 1, gap: 6, paddingVertical: 11, paddingRight: SPACING.md },
  titleRow: { flexDirection: "row", gap: SPACING.sm },
  priorityDot: { marginTop: 6 },
}));
