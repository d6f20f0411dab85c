import { z } from "zod";
import { LANGUAGES, type Language } from "../../locales/types";
import type { ServiceContext } from "../context";
import { getAccountSetting, setAccountSetting, type Setting } from "../settings/settings";

const SPEECH_LANGUAGE: Setting<Language | null> = {
  key: "speechLanguage",
  schema: z.enum(LANGUAGES).nullable().catch(null),
};

/** Returns null until the user has picked a language. */
export function getSpeechLanguage(context: ServiceContext) {
  return getAccountSetting(context, SPEECH_LANGUAGE);
}

export function setSpeechLanguage(context: ServiceContext, language: Language) {
  return setAccountSetting(context, SPEECH_LANGUAGE, language);
}
