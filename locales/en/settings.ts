export const settings = {
  title: "Settings",
  account: "Account",
  accountUsage_one: "{{count, number}} task · {{size}} on this phone",
  accountUsage_other: "{{count, number}} tasks · {{size}} on this phone",
  on: "On",
  off: "Off",
  general: "General",
  data: "Data",
  appearance: "Appearance",
  appearances: { system: "System", light: "Light", dark: "Dark" },
  language: "Language",
  languages: { system: "System", en: "English", "zh-CN": "简体中文" },
};
