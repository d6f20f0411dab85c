import { z } from "zod";
import { LANGUAGES } from "../../locales/types";

const STORAGE_KEY = "previewOptions";

const previewOptionsSchema = z.object({
  /** `empty` has no account, and `generated` has one with `taskCount` tasks. */
  data: z.enum(["demo", "empty", "generated"]).default("demo"),
  taskCount: z.coerce.number().int().min(0).default(10_000),
  /** Signs in to the account of this language when the data is created. */
  account: z.enum(LANGUAGES).optional(),
  /** The local date and time at which the clock starts. */
  now: z.iso.datetime({ local: true }).optional(),
  /** Comma-separated names for `FailureSwitch`. */
  fail: z.string().default(""),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

/** Reads the options from the page's query. The tab remembers them, so a reload keeps them. */
export function readPreviewOptions(): PreviewOptions {
  const query = new URLSearchParams(location.search);
  if (Object.keys(previewOptionsSchema.shape).some((name) => query.has(name))) {
    sessionStorage.setItem(STORAGE_KEY, location.search);
  }
  const storedQuery = new URLSearchParams(sessionStorage.getItem(STORAGE_KEY) ?? "");
  return previewOptionsSchema.parse(Object.fromEntries(storedQuery));
}
