import { MAX_REMINDER_LEAD_MINUTES } from "../../constants/backup";
import { MAX_REPEAT_INTERVAL } from "../../constants/limits";
import type { TableRow } from "../../types/spreadsheet";
import type { Schedule } from "../../types/tasks";
import { isRepeatKind } from "../tasks/schedule";
import { DEFAULT_TASK_INPUT } from "../tasks/taskInput";
import { createImportTask, keepValue, type ImportTask, type RowOptions } from "./importTask";
import { parseListCell } from "./listCell";
import { parseDateText, parseInstantText, parseTimeText } from "./parseDateText";
import { parseScheduleText } from "./parseScheduleText";
import { parseInteger, readCell, readWord } from "./readCell";
import {
  BOOLEAN_WORDS,
  CATEGORY_WORDS,
  findWord,
  PRIORITY_WORDS,
  SCHEDULE_KIND_WORDS,
  STATUS_WORDS,
  WEEKDAY_NAMES,
  WEEKDAY_WORDS,
  type ColumnName,
} from "./vocabulary";

type RowValues = Partial<Record<ColumnName, string>>;

function parseInterval(text: string): number | null {
  const interval = parseInteger(text) ?? 0;
  return interval >= 1 && interval <= MAX_REPEAT_INTERVAL ? interval : null;
}

function parseReminder(text: string): { leadMinutes: number | null } | null {
  const leadMinutes = parseInteger(text);
  const isValid =
    leadMinutes === null
      ? findWord(BOOLEAN_WORDS, text) === "no"
      : leadMinutes >= 0 && leadMinutes <= MAX_REMINDER_LEAD_MINUTES;
  return isValid ? { leadMinutes } : null;
}

function readSchedule(values: RowValues, options: RowOptions): Schedule {
  const due = readCell(values.dueDate, "date", (text) => parseScheduleText(text, options));
  const start = readCell(values.startDate, "date", (text) => parseDateText(text, options));
  const time = readCell(values.dueTime, "time", (text): Partial<Schedule> | null => {
    const dueTime = parseTimeText(text);
    return dueTime ? { dueTime } : parseScheduleText(text, options);
  });
  const kind = readCell(values.scheduleKind, "schedule", (text): Partial<Schedule> | null => {
    const scheduleKind = findWord(SCHEDULE_KIND_WORDS, text);
    return scheduleKind ? { scheduleKind } : parseScheduleText(text, options);
  });
  const weekdayName = readWord(values.repeatWeekday, "weekday", WEEKDAY_WORDS);
  const interval = readCell(values.repeatInterval, "interval", parseInterval);

  const rule = isRepeatKind(due?.scheduleKind ?? null) ? due : (kind ?? due ?? time);
  const scheduleKind = rule?.scheduleKind ?? null;
  const dueDate = due?.dueDate ?? time?.dueDate ?? rule?.dueDate ?? null;
  const defaultStartDate = isRepeatKind(scheduleKind) ? (dueDate ?? rule?.startDate) : null;
  return {
    scheduleKind,
    startDate: start?.date ?? defaultStartDate ?? null,
    dueDate,
    dueTime: time?.dueTime ?? due?.dueTime ?? rule?.dueTime ?? null,
    repeatWeekday: weekdayName ? WEEKDAY_NAMES.indexOf(weekdayName) : (rule?.repeatWeekday ?? null),
    repeatInterval: interval ?? rule?.repeatInterval ?? 1,
  };
}

/** Reads a row of Daylace's own export, or of a table that a person made. */
export function readSpreadsheetRow(row: TableRow, options: RowOptions): ImportTask {
  const values: RowValues = row.values;
  const schedule = readSchedule(values, options);
  const status = readWord(values.status, "status", STATUS_WORDS);
  const completedAt = readCell(values.completedAt, "date", (text) =>
    parseInstantText(text, options),
  );
  const reminder = readCell(values.reminderMinutes, "reminder", parseReminder);
  const categoryText = readCell(values.category, "value", (text) => text);
  const category = categoryText ? findWord(CATEGORY_WORDS, categoryText) : undefined;
  const categoryTags = categoryText && !category ? [categoryText] : [];

  const fields = {
    title: values.title,
    body: values.body ?? "",
    priority: readWord(values.priority, "priority", PRIORITY_WORDS) ?? DEFAULT_TASK_INPUT.priority,
    category: category ?? DEFAULT_TASK_INPUT.category,
    tags: [...parseListCell(values.tags), ...categoryTags],
    reminderLeadMinutes: reminder ? reminder.leadMinutes : DEFAULT_TASK_INPUT.reminderLeadMinutes,
    ...schedule,
  };
  const task = createImportTask(row, fields, options);
  task.isPinned = readWord(values.pinned, "value", BOOLEAN_WORDS) === "yes";
  task.references = values;

  const isDone = status
    ? status === "done"
    : completedAt !== null && completedAt <= options.now.toISOString();
  if (isRepeatKind(schedule.scheduleKind)) {
    // A repeating task has no last day, and only its occurrences can be done.
    if (isDone) keepValue(task, "status", values.status);
    if (schedule.dueDate && schedule.dueDate !== schedule.startDate) {
      keepValue(task, "deadline", schedule.dueDate);
    }
  } else if (isDone) {
    task.status = "done";
    task.completedAt = completedAt;
  }
  if (completedAt && !task.completedAt) keepValue(task, "completedAt", values.completedAt);
  if (schedule.dueTime && !task.input.dueTime) keepValue(task, "time", schedule.dueTime);
  return task;
}
