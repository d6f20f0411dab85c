import type { ParseKeys } from "i18next";
import type { en } from "./en";

export const LANGUAGES = ["en", "zh-CN"] as const;

export type Language = (typeof LANGUAGES)[number];
export type Messages = typeof en;
export type MessageKey = ParseKeys;

/** The keys of the English `Source`, without the singular forms, which Chinese does not have. */
export type Translation<Source> = {
  [Key in keyof Source as Key extends `${string}_one` ? never : Key]: Source[Key] extends string
    ? string
    : Translation<Source[Key]>;
};

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}
