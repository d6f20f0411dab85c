export const settings = {
  title: "Settings",
  account: "Account",
  accountSummary: "Password and recovery code",
  general: "General",
  data: "Data",
  appearance: "Appearance",
  appearances: { system: "System", light: "Light", dark: "Dark" },
  language: "Language",
  languages: { system: "System", en: "English", "zh-CN": "简体中文" },
};
