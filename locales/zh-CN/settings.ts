import type { Messages, Translation } from "../types";

export const settings: Translation<Messages["settings"]> = {
  title: "设置",
  account: "账户",
  accountSummary: "密码与恢复码",
  general: "通用",
  data: "数据",
  appearance: "外观",
  appearances: { system: "跟随系统", light: "浅色", dark: "深色" },
  language: "语言",
  languages: { system: "跟随系统", en: "English", "zh-CN": "简体中文" },
};
