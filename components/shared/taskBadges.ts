import type { TFunction } from "i18next";
import Briefcase from "lucide-react-native/icons/briefcase";
import Calendar from "lucide-react-native/icons/calendar";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Hash from "lucide-react-native/icons/hash";
import Leaf from "lucide-react-native/icons/leaf";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Paperclip from "lucide-react-native/icons/paperclip";
import Repeat from "lucide-react-native/icons/repeat";
import type { DateFormatter } from "../../lib/dates/dateFormatter";
import { describeRepeat } from "../../lib/tasks/describeSchedule";
import type { CalendarDate } from "../../types/dates";
import type { Category, TaskSummary } from "../../types/tasks";
import type { BadgeProps } from "../ui/Badge";

const MAX_CARD_TAG_COUNT = 2;

export const CATEGORY_ICONS = { work: Briefcase, study: GraduationCap, life: Leaf };

const DUE_STYLES = {
  overdue: { tone: "danger", icon: CircleAlert },
  urgent: { tone: "urgent", icon: Clock },
  normal: { tone: "neutral", icon: Calendar },
} as const;

export interface TaskBadge extends BadgeProps {
  /** What a screen reader says, where the icon or the color carries part of the meaning. */
  description?: string;
}

export function getCategoryBadge(category: Category, t: TFunction): TaskBadge {
  return {
    label: t(`tasks.categories.${category}`),
    icon: CATEGORY_ICONS[category],
    iconColor: category,
  };
}

/** The due date and the repeat rule, where the task has them. A time on `impliedDate` stands alone. */
export function getScheduleBadges(
  task: TaskSummary,
  t: TFunction,
  dates: DateFormatter,
  impliedDate?: CalendarDate | null,
) {
  const { effectiveDate, dueTime } = task;
  const badges: TaskBadge[] = [];
  if (effectiveDate) {
    const dueText = dates.appendTime(dates.formatRelativeDate(effectiveDate), dueTime);
    const label = dueTime && effectiveDate === impliedDate ? dates.formatTime(dueTime) : dueText;
    const description =
      task.dueState === "overdue" ? t("tasks.badges.overdue", { date: dueText }) : dueText;
    badges.push({ label, description, ...DUE_STYLES[task.isDone ? "normal" : task.dueState] });
  }
  const repeatLabel = describeRepeat(task, t, dates);
  if (repeatLabel) badges.push({ label: repeatLabel, icon: Repeat });
  return badges;
}

export interface CardBadgeOptions {
  /** The day that the list is about. */
  impliedDate?: CalendarDate | null;
  shouldShowUnblockCount?: boolean;
}

export function getCardBadges(
  task: TaskSummary,
  t: TFunction,
  dates: DateFormatter,
  { impliedDate, shouldShowUnblockCount }: CardBadgeOptions,
): TaskBadge[] {
  const { blockerTitle, stepCount, doneStepCount, attachmentCount, openSuccessorCount } = task;
  const badges = [
    ...getScheduleBadges(task, t, dates, impliedDate),
    getCategoryBadge(task.category, t),
  ];
  if (blockerTitle) {
    const description = t("tasks.badges.waitsFor", { title: blockerTitle });
    badges.push({ label: blockerTitle, description, icon: Lock });
  }
  if (shouldShowUnblockCount && openSuccessorCount > 0) {
    const label = t("tasks.badges.unblocks", { count: openSuccessorCount });
    badges.push({ label, icon: LockOpen, tone: "accent" });
  }
  if (stepCount > 0) {
    const description = t("tasks.badges.steps", {
      doneCount: doneStepCount,
      totalCount: stepCount,
    });
    badges.push({ label: `${doneStepCount}/${stepCount}`, description, icon: ListChecks });
  }
  if (attachmentCount > 0) {
    const description = t("tasks.badges.attachments", { count: attachmentCount });
    badges.push({ label: String(attachmentCount), description, icon: Paperclip });
  }
  for (const path of task.tags.slice(0, MAX_CARD_TAG_COUNT)) {
    badges.push({ label: path, description: `#${path}`, icon: Hash });
  }
  return badges;
}
