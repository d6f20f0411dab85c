// Hermes has no `Intl.PluralRules`.
import "intl-pluralrules";
import { createInstance } from "i18next";
import { en } from "./en";
import type { Language } from "./types";
import { zhCN } from "./zh-CN";

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, "zh-CN": { translation: zhCN } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});

/** Returns the first of the user's `languageTags` that the app speaks, or English. */
export function matchLanguage(languageTags: readonly string[]): Language {
  const languageTag = languageTags.find((tag) => /^(en|zh)\b/.test(tag));
  return languageTag?.startsWith("zh") ? "zh-CN" : "en";
}
