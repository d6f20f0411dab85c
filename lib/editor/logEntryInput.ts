import { z } from "zod";
import { MAX_LOG_ENTRY_LENGTH } from "../../constants/noteLimits";
import { LOG_ENTRY_TYPES } from "../../types/notes";
import { taskInputSchema } from "../tasks/taskInput";
import { withMessage } from "../validation";

export const logEntryInputSchema = z.object({
  type: z.enum(LOG_ENTRY_TYPES),
  text: z
    .string()
    .trim()
    .min(1, withMessage("detail.log.errors.textRequired"))
    .max(MAX_LOG_ENTRY_LENGTH, withMessage("detail.log.errors.textTooLong")),
  links: taskInputSchema.shape.links.default([]),
});

export type LogEntryInput = z.input<typeof logEntryInputSchema>;
