import { MAX_TITLE_LENGTH } from "../../constants/limits";
import type { Schedule, TaskFilter } from "../../types/tasks";
import { pickSchedule } from "../tasks/schedule";
import { taskInputSchema, type TaskInput } from "../tasks/taskInput";
import { normalizeText } from "../text";
import { parseInput } from "../validation";
import type { ParsedCapture } from "./parseCaptureText";

/** A bullet, a list number or a checkbox at the start of a line. */
const LIST_MARKER_PATTERN =
  /^(?:[-*+–](?:\s+|$)|[•·●○◦▪□☐]\s*|\d{1,3}(?:[.)]\s+|[、）]\s*|\.(?=[\u4E00-\u9FFF])))?(?:\[[ xX]?\]\s*)?/;

/** The values of a new task that its text can replace. */
export type CaptureDefaults = Partial<Schedule & Pick<TaskInput, "priority" | "category" | "tags">>;

/** Evaluates the parser, and chrono-node with it, on the first call. */
export async function loadCaptureParser() {
  return (await import("./parseCaptureText")).parseCaptureText;
}

/** Returns the lines of `text` that are not blank, without their list markers. */
export function splitCaptureLines(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]+/)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ""))
    .filter(Boolean);
}

/** Returns the fields with which a new task passes `filter`. */
export function getFilterDefaults({ category, priority, tagPath }: TaskFilter): CaptureDefaults {
  return {
    ...(category && { category }),
    ...(priority && { priority }),
    ...(tagPath && { tags: [tagPath] }),
  };
}

/** What the text says replaces `defaults`, except that the tags of both are kept. */
export function buildCaptureFields(
  parsed: ParsedCapture,
  defaults: CaptureDefaults,
): Partial<TaskInput> {
  const paths = [...(defaults.tags ?? []), ...parsed.tags];
  return {
    ...defaults,
    ...(parsed.scheduleKind && pickSchedule(parsed)),
    ...(parsed.priority && { priority: parsed.priority }),
    title: parsed.title,
    tags: [...new Map(paths.map((path) => [normalizeText(path), path])).values()],
  };
}

/** Returns one task's fields for each line. A line with no other words is a title as a whole. */
export async function parseLines(lines: readonly string[], now: Date, defaults: CaptureDefaults) {
  const parseCaptureText = await loadCaptureParser();
  return lines.map((line) => {
    const parsed = parseCaptureText(line, now);
    return parsed.title ? buildCaptureFields(parsed, defaults) : { ...defaults, title: line };
  });
}

/** The first line gives the title and the other fields, and the remaining lines are the body. */
export async function mergeLines(
  lines: readonly string[],
  now: Date,
  defaults: CaptureDefaults,
): Promise<Partial<TaskInput>> {
  const [fields] = await parseLines(lines.slice(0, 1), now, defaults);
  return { ...fields, body: lines.slice(1).join("\n") };
}

/**
 * Cuts a title that is too long, and keeps the whole of it in the body.
 * Throws an `AppError` for any other invalid field.
 */
export function fitEditorFields({ title = "", ...fields }: Partial<TaskInput>): Partial<TaskInput> {
  const fittedTitle = Array.from(title).slice(0, MAX_TITLE_LENGTH).join("");
  const body = [fittedTitle !== title && title, fields.body].filter(Boolean).join("\n");
  return parseInput(taskInputSchema.partial(), {
    ...fields,
    ...(title && { title: fittedTitle }),
    body,
  });
}
