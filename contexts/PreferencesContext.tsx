import { useLocales } from "expo-localization";
import { useLayoutEffect, useMemo, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useColorScheme } from "react-native";
import { i18n, matchLanguage } from "../locales/i18n";
import type { Preferences } from "../services/settings/preferences";
import { createRequiredContext } from "./createRequiredContext";
import { usePlatform } from "./PlatformContext";
import { ColorSchemeContext } from "./ThemeContext";

const [PreferencesContext, usePreferences] = createRequiredContext<{
  preferences: Preferences;
  applyPreferences: (preferences: Preferences) => void;
}>("PreferencesContext");

export { usePreferences };

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

/** Resolves the appearance and language preferences against the system's, and applies them. */
export function PreferencesProvider({ initialPreferences, children }: PreferencesProviderProps) {
  const { system } = usePlatform().adapters;
  const [preferences, applyPreferences] = useState(initialPreferences);
  const value = useMemo(() => ({ preferences, applyPreferences }), [preferences]);

  const { appearance } = preferences;
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  useLayoutEffect(() => {
    if (appearance === "system") return;
    system.setColorScheme(appearance);
    return () => system.setColorScheme("system");
  }, [system, appearance]);

  const systemLanguage = matchLanguage(useLocales().map((locale) => locale.languageTag));
  const language = preferences.language === "system" ? systemLanguage : preferences.language;
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <PreferencesContext value={value}>
      <ColorSchemeContext value={appearance === "system" ? systemScheme : appearance}>
        <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
      </ColorSchemeContext>
    </PreferencesContext>
  );
}
