import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import PlugZap from "lucide-react-native/icons/plug-zap";
import Power from "lucide-react-native/icons/power";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useAssistantConfig } from "../../hooks/assistant/assistantQueries";
import { useConfigForm } from "../../hooks/assistant/useConfigForm";
import { goBack } from "../../hooks/navigation";
import type { AssistantConfig } from "../../services/assistant/config";
import { QueryContent } from "../shared/QueryContent";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ListCard } from "../ui/Card";
import { FieldError } from "../ui/FieldError";
import { layout } from "../ui/layout";
import { ListRow } from "../ui/ListRow";
import { Screen, ScreenScrollView } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { useAnnouncement } from "../ui/useAnnouncement";
import { EndpointField, KeyField, ModelField, ProviderField } from "./ConfigFields";
import { FailureCard } from "./FailureCard";

function ConfigEditor({ config }: { config: AssistantConfig | null }) {
  const { t } = useTranslation();
  const form = useConfigForm(config);
  const { checkResult } = form;
  const successMessage =
    checkResult && !checkResult.error ? t("assistant.settings.testPassed") : undefined;
  useAnnouncement(successMessage);

  return (
    <ScreenScrollView>
      {config && !config.confirmedOrigin ? (
        <Banner tone="urgent" icon={CircleAlert} message={t("assistant.settings.restored")} />
      ) : (
        <Banner icon={ShieldCheck} message={t("assistant.settings.privacy")} />
      )}
      <ProviderField form={form} />
      <EndpointField form={form} />
      <KeyField form={form} keyOrigin={config?.hasKey ? config.confirmedOrigin : null} />
      <ModelField form={form} />
      <FieldError message={form.formErrorMessage} />
      {checkResult?.error && <FailureCard error={checkResult.error} />}
      {!!successMessage && <Banner tone="done" icon={CircleCheck} message={successMessage} />}
      <View style={layout.buttonGroup}>
        <Button
          variant="secondary"
          icon={PlugZap}
          label={t("assistant.settings.test")}
          onPress={form.testConfig}
          style={layout.grow}
        />
        <Button label={t("common.save")} onPress={form.saveConfig} style={layout.grow} />
      </View>
      <View style={layout.grow} />
      {config && (
        <ListCard>
          <ListRow
            icon={Power}
            title={t("assistant.settings.turnOff")}
            titleColor="danger"
            onPress={form.confirmAndDisableAssistant}
          />
        </ListCard>
      )}
    </ScreenScrollView>
  );
}

export function AssistantSettingsScreen() {
  const { t } = useTranslation();
  const configQuery = useAssistantConfig();
  return (
    <Screen>
      <ScreenHeader title={t("assistant.settings.title")} onBack={goBack} />
      <QueryContent query={configQuery}>
        {(config) => <ConfigEditor config={config} />}
      </QueryContent>
    </Screen>
  );
}
