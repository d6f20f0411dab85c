import Languages from "lucide-react-native/icons/languages";
import SunMoon from "lucide-react-native/icons/sun-moon";
import { useTranslation } from "react-i18next";
import { usePreferences } from "../../contexts/PreferencesContext";
import { useUpdatePreferences } from "../../hooks/settings/useUpdatePreferences";
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS } from "../../services/settings/preferences";
import { OptionRow } from "../ui/OptionRow";

export function AppearanceRow() {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  return (
    <OptionRow
      icon={SunMoon}
      title={t("settings.appearance")}
      options={APPEARANCE_OPTIONS.map((value) => ({
        value,
        title: t(`settings.appearances.${value}`),
      }))}
      selectedValue={usePreferences().preferences.appearance}
      onSelect={(appearance) => updatePreferences({ appearance })}
    />
  );
}

export function LanguageRow() {
  const { t } = useTranslation();
  const updatePreferences = useUpdatePreferences();
  return (
    <OptionRow
      icon={Languages}
      title={t("settings.language")}
      options={LANGUAGE_OPTIONS.map((value) => ({
        value,
        title: t(`settings.languages.${value}`),
      }))}
      selectedValue={usePreferences().preferences.language}
      onSelect={(language) => updatePreferences({ language })}
    />
  );
}
