import { addHours } from "date-fns/addHours";
import { MAX_REMINDER_LEAD_MINUTES } from "../../constants/backup";
import { i18n } from "../../locales/i18n";
import type { TableRow } from "../../types/spreadsheet";
import type { Priority } from "../../types/tasks";
import { toCalendarDate, toTimeOfDay } from "../dates/localTime";
import {
  addLogEntries,
  createMigratedTask,
  keepOtherColumns,
  keepValue,
  type ImportTask,
  type RowOptions,
} from "./importTask";
import { parseListCell } from "./listCell";
import { parseDateText, parseInstantText, type DateTime } from "./parseDateText";
import { parseRepeatRule } from "./parseRepeatRule";
import { readCell, readCode, rejectValue } from "./readCell";
import { BOOLEAN_WORDS, findWord } from "./vocabulary";

/** 0 means no priority. */
const PRIORITY_BY_CODE: Record<number, Priority> = {
  0: "medium",
  1: "low",
  3: "medium",
  5: "high",
};
const STATE_BY_CODE: Record<number, "abandoned" | "open" | "done"> = {
  [-1]: "abandoned",
  0: "open",
  1: "done",
  2: "done",
};
/** The columns that are read, and those that hold only TickTick's display state. */
const USED_KEYS = new Set([
  ...["foldername", "listname", "columnname", "title", "tags", "content", "priority", "status"],
  ...["startdate", "duedate", "reminder", "repeat", "timezone", "isallday", "taskid", "parentid"],
  ...["createdtime", "completedtime", "kind", "ischecklist", "isfloating", "order", "columnorder"],
  ...["viewmode", "projectkind"],
]);
/** One ISO 8601 duration. A minus sign puts the reminder before the task's time. */
const REMINDER_PATTERN = /^(?:TRIGGER:)?(-?)P(?:(\d+)D)?T?(?:(\d+)H)?(?:(\d+)M)?(?:0S)?$/;

const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function createFormatter(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat("en-US", {
      timeZone,
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
      hour: "2-digit",
      minute: "2-digit",
    });
  } catch {
    return rejectValue("timeZone", timeZone);
  }
}

function convertToTimeZone(instant: Date, timeZone: string, options: RowOptions) {
  const formatter = formatterByTimeZone.get(timeZone) ?? createFormatter(timeZone);
  formatterByTimeZone.set(timeZone, formatter);
  const dateTime = parseDateText(formatter.format(instant), {
    ...options,
    dateOrder: "monthFirst",
  });
  return dateTime ?? rejectValue("timeZone", timeZone);
}

/** Converts a UTC instant to the wall clock of the row's time zone, or else of the device's. */
function readDateTime({ values }: TableRow, key: string, options: RowOptions): DateTime | null {
  const parsed = readCell(values[key], "date", (text) => parseDateText(text, options));
  if (!parsed?.time) return parsed;

  const instant = new Date(parsed.instant ?? `${parsed.date}T${parsed.time}:00Z`);
  const allDayFlag = findWord(BOOLEAN_WORDS, values.isallday ?? "");
  if (allDayFlag === "yes" && !values.timezone) {
    // The instant is midnight in an unknown zone. Noon of that day has its date in most zones.
    return { date: toCalendarDate(addHours(instant, 12)), time: null };
  }
  const { date, time } = values.timezone
    ? convertToTimeZone(instant, values.timezone, options)
    : { date: toCalendarDate(instant), time: toTimeOfDay(instant) };
  const isAllDay = allDayFlag ? allDayFlag === "yes" : time === "00:00";
  return { date, time: isAllDay ? null : time };
}

/** Returns null unless `text` is one reminder at or before the task's time. */
function parseLeadMinutes(text = ""): number | null {
  const [match, sign, days = 0, hours = 0, minutes = 0] = REMINDER_PATTERN.exec(text) ?? [];
  const leadMinutes = (Number(days) * 24 + Number(hours)) * 60 + Number(minutes);
  const maxLeadMinutes = sign ? MAX_REMINDER_LEAD_MINUTES : 0;
  return match && leadMinutes <= maxLeadMinutes ? leadMinutes : null;
}

function convertChecklist(content: string): string {
  return content.replace(/^▫\uFE0F? */gm, "- [ ] ").replace(/^▪\uFE0F? */gm, "- [x] ");
}

/** Reads a row of a TickTick or Dida365 backup. */
export function readTickTickRow(row: TableRow, options: RowOptions): ImportTask {
  const { values } = row;
  const { priority, status, foldername = "", listname = "", columnname = "" } = values;
  const state = readCode(status, "status", STATE_BY_CODE) ?? "open";
  const hasOwnStart = values.startdate !== values.duedate;
  const start = hasOwnStart ? readDateTime(row, "startdate", options) : null;
  const due = readDateTime(row, "duedate", options) ?? start;
  const repeat =
    values.repeat && state === "open"
      ? parseRepeatRule(values.repeat, due?.date ?? options.today)
      : null;
  const leadMinutes = due?.time ? parseLeadMinutes(values.reminder) : null;

  const fields = {
    title: values.title,
    body: convertChecklist(values.content ?? ""),
    priority: readCode(priority, "priority", PRIORITY_BY_CODE) ?? "medium",
    tags: [`${foldername}/${listname}`, columnname, ...parseListCell(values.tags)],
    startDate: start && due && start.date < due.date ? start.date : null,
    dueDate: due?.date ?? null,
    ...(due?.time && {
      dueTime: due.time,
      reminderLeadMinutes: values.reminder ? (leadMinutes ?? 0) : null,
    }),
    ...repeat?.schedule,
  };
  const task = createMigratedTask(row, fields, options);
  task.references = { id: values.taskid, parent: values.parentid };
  task.createdAt = parseInstantText(values.createdtime, options);
  if (state !== "open") {
    task.status = "done";
    task.completedAt = parseInstantText(values.completedtime, options);
  }
  if (state === "abandoned")
    addLogEntries(task, i18n.t("spreadsheet.abandonedLog"), task.completedAt);

  if (!repeat?.isExact) keepValue(task, "repeat", values.repeat);
  if (leadMinutes === null) keepValue(task, "reminder", values.reminder?.replaceAll("\n", ", "));
  if (start && start !== due && (start.time || start.date !== task.input.startDate)) {
    keepValue(task, "start", `${start.date} ${start.time ?? ""}`.trim());
  }
  keepOtherColumns(task, row, USED_KEYS, options);
  return task;
}
