import { usePreferences } from "../../contexts/PreferencesContext";
import { PREFERENCES_SETTING, type Preferences } from "../../services/settings/preferences";
import { setDeviceSetting } from "../../services/settings/settings";
import { useRunAction } from "../useRunAction";

export function useUpdatePreferences() {
  const { preferences, applyPreferences } = usePreferences();
  const { runAction } = useRunAction();

  return function updatePreferences(changes: Partial<Preferences>) {
    const nextPreferences = { ...preferences, ...changes };
    return runAction((context) => setDeviceSetting(context, PREFERENCES_SETTING, nextPreferences), {
      onSuccess: () => applyPreferences(nextPreferences),
    });
  };
}
