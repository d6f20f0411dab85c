import type { Messages, Translation } from "../types";

export const settings: Translation<Messages["settings"]> = {
  title: "设置",
  account: "账户",
  accountUsage_other: "{{count, number}} 项任务 · 占用本机 {{size}}",
  on: "已开启",
  off: "未开启",
  general: "通用",
  data: "数据",
  appearance: "外观",
  appearances: { system: "跟随系统", light: "浅色", dark: "深色" },
  language: "语言",
  languages: { system: "跟随系统", en: "English", "zh-CN": "简体中文" },
};
