import { i18n } from "../../locales/i18n";
import type { CalendarDate } from "../../types/dates";
import type { ExportTask } from "../../types/spreadsheet";
import { addDays } from "../dates/calendarDate";
import { DEFAULT_TASK_INPUT } from "../tasks/taskInput";

function buildTask(
  id: "report" | "figures" | "send" | "course" | "plants",
  fields: Partial<ExportTask>,
): ExportTask {
  return {
    ...DEFAULT_TASK_INPUT,
    id,
    title: i18n.t(`spreadsheet.example.${id}`),
    scheduleKind: "date",
    status: "open",
    isPinned: false,
    completedAt: null,
    linkedIds: [],
    ...fields,
  };
}

/** Returns the rows of the example file, in the user's language. */
export function buildExampleTasks(today: CalendarDate): ExportTask[] {
  return [
    buildTask("report", {
      body: i18n.t("spreadsheet.example.body"),
      startDate: today,
      dueDate: addDays(today, 5),
      priority: "high",
      tags: [i18n.t("spreadsheet.example.tag")],
    }),
    buildTask("figures", { dueDate: today, status: "done", parentId: "report" }),
    buildTask("send", {
      dueDate: addDays(today, 6),
      dueTime: "09:30",
      reminderLeadMinutes: 30,
      predecessorIds: ["report"],
    }),
    buildTask("course", {
      scheduleKind: "weekly",
      startDate: today,
      repeatWeekday: 3,
      category: "study",
    }),
    buildTask("plants", { scheduleKind: null, priority: "low", category: "life" }),
  ];
}
