import { utils, write, type CellObject, type WorkSheet } from "xlsx";
import type { CalendarDate, Instant, TimeOfDay } from "../../types/dates";
import type { ExportTask } from "../../types/spreadsheet";
import { toCalendarDate, toTimeOfDay } from "../dates/localTime";
import { isRepeatKind } from "../tasks/schedule";
import { formatListCell } from "./listCell";
import { EPOCH_1900, toSerialNumber } from "./serialNumber";
import { WEEKDAY_NAMES, type ColumnName } from "./vocabulary";

/** In column order. Widths count characters. */
const WIDTH_BY_COLUMN: Record<ColumnName, number> = {
  title: 40,
  body: 50,
  scheduleKind: 15,
  dueDate: 12,
  priority: 10,
  category: 11,
  status: 9,
  tags: 26,
  startDate: 12,
  dueTime: 11,
  repeatWeekday: 17,
  repeatInterval: 16,
  id: 7,
  parent: 9,
  predecessors: 15,
  linkedTasks: 14,
  reminderMinutes: 19,
  pinned: 9,
  completedAt: 18,
};
const COLUMN_NAMES = Object.keys(WIDTH_BY_COLUMN) as ColumnName[];
/** Excel counts a 29 February 1900, so it shows no earlier serial number as the right day. */
const MIN_CELL_DATE = "1900-03-01";

type Cell = CellObject | undefined;

/** A string cell is never a formula. In a workbook `_x0041_` means "A" unless it is escaped. */
function buildTextCell(text: string | null | undefined): Cell {
  return text ? { t: "s", v: text.replace(/_(?=x[\da-f]{4}_)/gi, "_x005F_") } : undefined;
}

function buildNumberCell(value: number | undefined, numberFormat?: string): Cell {
  return value === undefined ? undefined : { t: "n", v: value, z: numberFormat };
}

function buildDateCell(date: CalendarDate | null): Cell {
  if (!date || date < MIN_CELL_DATE) return buildTextCell(date);
  return buildNumberCell(toSerialNumber(date), "yyyy-mm-dd");
}

function buildTimeCell(time: TimeOfDay | null): Cell {
  return time ? buildNumberCell(toSerialNumber(EPOCH_1900, time), "hh:mm") : undefined;
}

function buildInstantCell(instant: Instant | null): Cell {
  if (!instant) return undefined;
  const serialNumber = toSerialNumber(toCalendarDate(instant), toTimeOfDay(instant));
  return buildNumberCell(serialNumber, "yyyy-mm-dd hh:mm");
}

/** The default, a reminder at the task's time, is a blank cell. */
function buildReminderCell(leadMinutes: number | null): Cell {
  return leadMinutes === null ? buildTextCell("off") : buildNumberCell(leadMinutes || undefined);
}

function buildRow(task: ExportTask, numberById: ReadonlyMap<string | null, number>): Cell[] {
  function buildReferenceCell(taskIds: readonly (string | null)[]): Cell {
    const numbers = taskIds.flatMap((taskId) => numberById.get(taskId) ?? []);
    return numbers.length > 1 ? buildTextCell(numbers.join(", ")) : buildNumberCell(numbers[0]);
  }

  const cells: Record<ColumnName, Cell> = {
    // The text format keeps a title such as `=1+1` text after it is edited too.
    title: { t: "s", ...buildTextCell(task.title), z: "@" },
    body: buildTextCell(task.body),
    scheduleKind: buildTextCell(task.scheduleKind),
    dueDate: buildDateCell(task.dueDate),
    priority: buildTextCell(task.priority),
    category: buildTextCell(task.category),
    status: buildTextCell(task.status),
    tags: buildTextCell(formatListCell(task.tags)),
    startDate: buildDateCell(task.startDate),
    dueTime: buildTimeCell(task.dueTime),
    repeatWeekday: buildTextCell(
      task.repeatWeekday === null ? null : WEEKDAY_NAMES[task.repeatWeekday],
    ),
    repeatInterval: buildNumberCell(
      isRepeatKind(task.scheduleKind) ? task.repeatInterval : undefined,
    ),
    id: buildReferenceCell([task.id]),
    parent: buildReferenceCell([task.parentId]),
    predecessors: buildReferenceCell(task.predecessorIds),
    linkedTasks: buildReferenceCell(task.linkedIds),
    reminderMinutes: buildReminderCell(task.reminderLeadMinutes),
    pinned: buildTextCell(task.isPinned ? "yes" : null),
    completedAt: buildInstantCell(task.completedAt),
  };
  return COLUMN_NAMES.map((columnName) => cells[columnName]);
}

/** Returns an .xlsx file. Tasks are numbered from 1, and references to other files are omitted. */
export function writeWorkbook(
  tasks: readonly ExportTask[],
  { shouldCompress }: { shouldCompress: boolean },
): Uint8Array {
  const numberById = new Map(tasks.map((task, index) => [task.id, index + 1]));
  const range = utils.encode_range({ r: 0, c: 0 }, { r: tasks.length, c: COLUMN_NAMES.length - 1 });
  const rows = [
    COLUMN_NAMES.map(buildTextCell),
    ...tasks.map((task) => buildRow(task, numberById)),
  ];
  const sheet: WorkSheet = {
    // A dense sheet may have undefined cells, which its type does not say.
    "!data": rows as CellObject[][],
    "!ref": range,
    "!autofilter": { ref: range },
    "!cols": Object.values(WIDTH_BY_COLUMN).map((width) => ({ wch: width })),
  };
  return write(utils.book_new(sheet, "Tasks"), {
    bookType: "xlsx",
    // This gives a `Uint8Array` where there is no `Buffer`. "array" converts through a string.
    type: "buffer",
    // SheetJS unescapes a string twice on reading unless it is in the shared string table.
    bookSST: true,
    compression: shouldCompress,
  }) as Uint8Array;
}
