import CalendarArrowUp from "lucide-react-native/icons/calendar-arrow-up";
import CornerLeftUp from "lucide-react-native/icons/corner-left-up";
import Hash from "lucide-react-native/icons/hash";
import Pin from "lucide-react-native/icons/pin";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../constants/design/tokens";
import { useDates } from "../../contexts/DateContext";
import { openTask } from "../../hooks/navigation";
import { isRepeatKind } from "../../lib/tasks/schedule";
import type { Task } from "../../types/tasks";
import { getCategoryBadge, getScheduleBadges } from "../shared/taskBadges";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function TaskHeading({ task }: { task: Task }) {
  const { t } = useTranslation();
  const dates = useDates();
  const { parentId, parentTitle, startDate } = task;

  return (
    <View style={styles.heading}>
      {parentId !== null && (
        <Touchable
          role="link"
          aria-label={t("tasks.badges.subtaskOf", { title: parentTitle })}
          onPress={() => openTask(parentId)}
          style={[layout.row, styles.parentLink]}
        >
          <Icon icon={CornerLeftUp} size={14} color="hint" />
          <Text variant="caption" color="hint" numberOfLines={1} style={layout.shrink}>
            {parentTitle}
          </Text>
        </Touchable>
      )}
      <Text
        selectable
        role="heading"
        variant="pageTitle"
        color={task.isDone ? "hint" : "text"}
        style={task.isDone && layout.strikethrough}
      >
        {task.title}
      </Text>
      <View style={layout.badgeGroup}>
        {getScheduleBadges(task, t, dates).map((badge) => (
          <Badge key={badge.label} {...badge} />
        ))}
        <Badge dotColor={task.priority} label={t(`tasks.priorities.${task.priority}`)} />
        <Badge {...getCategoryBadge(task.category, t)} />
        {startDate !== null && !isRepeatKind(task.scheduleKind) && (
          <Badge
            icon={CalendarArrowUp}
            label={t("tasks.schedule.startsOn", { date: dates.formatShortDate(startDate) })}
          />
        )}
        {task.isPinned && <Badge icon={Pin} tone="accent" label={t("tasks.sections.pinned")} />}
        {task.tags.map((path) => (
          <Badge key={path} icon={Hash} label={path} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
  parentLink: { minHeight: MIN_TOUCH_SIZE, marginTop: -SPACING.sm, marginBottom: -SPACING.lg },
});
