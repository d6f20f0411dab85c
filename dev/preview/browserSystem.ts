import type { SystemAdapter } from "../../types/adapters";

export const browserSystem: SystemAdapter = {
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
  },
  openSettings: async () => alert("A phone opens the system settings here."),
  openUrl: async (url) => void window.open(url, "_blank", "noopener"),
  copyText: (text) => navigator.clipboard.writeText(text),
  shareText: async (text) => alert(`A phone shares this text:\n\n${text}`),
};
