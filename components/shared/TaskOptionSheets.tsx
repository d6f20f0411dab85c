import { useTranslation } from "react-i18next";
import { CATEGORIES, PRIORITIES, type Category, type Priority } from "../../types/tasks";
import { Dot } from "../ui/Dot";
import { OptionSheet, type OptionSheetProps } from "../ui/OptionSheet";
import { CATEGORY_ICONS } from "./taskBadges";

type TaskOptionSheetProps<Value> = Omit<OptionSheetProps<Value>, "title" | "options">;

export function PrioritySheet(props: TaskOptionSheetProps<Priority>) {
  const { t } = useTranslation();
  const options = PRIORITIES.map((value) => ({
    value,
    title: t(`tasks.priorities.${value}`),
    leading: <Dot color={value} />,
  }));
  return <OptionSheet title={t("tasks.priority")} options={options} {...props} />;
}

export function CategorySheet(props: TaskOptionSheetProps<Category>) {
  const { t } = useTranslation();
  const options = CATEGORIES.map((value) => ({
    value,
    title: t(`tasks.categories.${value}`),
    icon: CATEGORY_ICONS[value],
    iconColor: value,
  }));
  return <OptionSheet title={t("tasks.category")} options={options} {...props} />;
}
