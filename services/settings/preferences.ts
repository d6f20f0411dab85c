import { z } from "zod";
import { LANGUAGES } from "../../locales/types";
import type { Setting } from "./settings";

export const APPEARANCE_OPTIONS = ["system", "light", "dark"] as const;
export const LANGUAGE_OPTIONS = ["system", ...LANGUAGES] as const;

const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCE_OPTIONS),
  language: z.enum(LANGUAGE_OPTIONS),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = { appearance: "system", language: "system" };

/** A device setting, because it also applies before sign-in. */
export const PREFERENCES_SETTING: Setting<Preferences> = {
  key: "preferences",
  schema: preferencesSchema.catch(DEFAULT_PREFERENCES),
};
