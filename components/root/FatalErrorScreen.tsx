import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { PreferencesProvider } from "../../contexts/PreferencesContext";
import type { MessageKey } from "../../locales/types";
import { DEFAULT_PREFERENCES } from "../../services/settings/preferences";
import { Button } from "../ui/Button";
import { StateMessage } from "../ui/StateMessage";
import { Screen } from "../ui/Screen";

interface FatalErrorProps {
  titleKey: MessageKey;
  messageKey: MessageKey;
  onRetry: () => unknown;
}

function FatalErrorContent({ titleKey, messageKey, onRetry }: FatalErrorProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateMessage
        icon={TriangleAlert}
        iconColor="danger"
        title={t(titleKey)}
        message={t(messageKey)}
      >
        <Button label={t("common.retry")} onPress={onRetry} />
      </StateMessage>
    </Screen>
  );
}

/** Replaces the whole app. It needs no database, and so follows the system's scheme and language. */
export function FatalErrorScreen(props: FatalErrorProps) {
  return (
    <PreferencesProvider initialPreferences={DEFAULT_PREFERENCES}>
      <FatalErrorContent {...props} />
    </PreferencesProvider>
  );
}
