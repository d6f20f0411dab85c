import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { openAssistantSettings } from "../../hooks/assistant/assistantNavigation";
import { useAssistantConfig } from "../../hooks/assistant/assistantQueries";
import { ListRow } from "../ui/ListRow";

export function AssistantSettingsRow() {
  const { t } = useTranslation();
  const { data: config, isSuccess } = useAssistantConfig();
  const status = config?.confirmedOrigin
    ? t(`assistant.providers.${config.providerType}`)
    : t("settings.off");
  return (
    <ListRow
      icon={Sparkles}
      title={t("assistant.title")}
      value={isSuccess ? status : undefined}
      hasChevron
      onPress={openAssistantSettings}
    />
  );
}
