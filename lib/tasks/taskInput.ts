import { z } from "zod";
import { MAX_BODY_LENGTH, MAX_REPEAT_INTERVAL, MAX_TITLE_LENGTH } from "../../constants/limits";
import type { CalendarDate } from "../../types/dates";
import { CATEGORIES, PRIORITIES, SCHEDULE_KINDS } from "../../types/tasks";
import { AppError } from "../AppError";
import { attachmentSchema } from "../attachments/attachment";
import { tagPathSchema } from "../tags/tagPath";
import { countCharacters } from "../text";
import { parseInput, withMessage } from "../validation";
import { resolveSchedule } from "./schedule";

/** The rules of a task's fields, for the editor's form and for the services. */
export const taskInputSchema = z.object({
  title: z
    .string()
    .overwrite((title) => title.replace(/\s+/g, " ").trim())
    .min(1, withMessage("tasks.errors.titleRequired"))
    .refine(
      (title) => countCharacters(title) <= MAX_TITLE_LENGTH,
      withMessage("tasks.errors.titleTooLong"),
    ),
  body: z
    .string()
    .refine((body) => body.length <= MAX_BODY_LENGTH, withMessage("tasks.errors.bodyTooLong")),
  scheduleKind: z.enum(SCHEDULE_KINDS).nullable(),
  startDate: z.iso.date().nullable(),
  dueDate: z.iso.date().nullable(),
  dueTime: z.iso.time({ precision: -1 }).nullable(),
  repeatWeekday: z.int().min(0).max(6).nullable(),
  repeatInterval: z.int().min(1).max(MAX_REPEAT_INTERVAL),
  reminderLeadMinutes: z.int().min(0).nullable(),
  priority: z.enum(PRIORITIES),
  category: z.enum(CATEGORIES),
  parentId: z.string().nullable(),
  subtaskIds: z.array(z.string()),
  predecessorIds: z.array(z.string()),
  successorIds: z.array(z.string()),
  tags: z.array(tagPathSchema),
  /** The targets of the `[[title]]` tokens in `body`. */
  links: z.array(z.object({ title: z.string(), taskId: z.string() })),
  attachments: z.array(attachmentSchema),
});

/** An import validates thousands of rows. Compiling on first use keeps it out of the app's startup. */
let compiledInputSchema: typeof taskInputSchema | undefined;

export type TaskInput = z.infer<typeof taskInputSchema>;

export const DEFAULT_TASK_INPUT: TaskInput = {
  title: "",
  body: "",
  scheduleKind: "today",
  startDate: null,
  dueDate: null,
  dueTime: null,
  repeatWeekday: null,
  repeatInterval: 1,
  reminderLeadMinutes: 0,
  priority: "medium",
  category: "work",
  parentId: null,
  subtaskIds: [],
  predecessorIds: [],
  successorIds: [],
  tags: [],
  links: [],
  attachments: [],
};

/** Validates `input` and resolves its schedule. Throws an `AppError` that names the field. */
export function resolveTaskInput(input: TaskInput, today: CalendarDate): TaskInput {
  compiledInputSchema ??= z.compile(taskInputSchema);
  const parsedInput = parseInput(compiledInputSchema, input);
  const schedule = resolveSchedule(parsedInput, today);
  const { startDate, dueDate } = schedule;
  if (startDate && dueDate && startDate > dueDate) {
    throw new AppError(
      "tasks.errors.startAfterDue",
      `startDate ${startDate} is after dueDate ${dueDate}`,
      { field: "startDate" },
    );
  }
  return { ...parsedInput, ...schedule };
}
