import { taskInputSchema } from "../tasks/taskInput";

/** Splits off the first line as a title. If that line is not a valid title, all of `text` is body. */
export function splitTitle(text: string): { title?: string; body: string } {
  const [firstLine, ...otherLines] = text.trim().split("\n");
  const title = taskInputSchema.shape.title.safeParse(firstLine).data;
  return { title, body: (title ? otherLines.join("\n") : text).trim() };
}
