import type { Language } from "../../locales/types";

export const DEMO_USERNAMES: Record<Language, string> = { en: "Mei", "zh-CN": "Jun" };
export const DEMO_PASSWORD = "daylace";
