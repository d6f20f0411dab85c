import { router } from "expo-router";
import Compass from "lucide-react-native/icons/compass";
import { useTranslation } from "react-i18next";
import { useSession } from "../../contexts/SessionContext";
import { Button } from "../ui/Button";
import { StateMessage } from "../ui/StateMessage";
import { Screen } from "../ui/Screen";

export function NotFoundScreen() {
  const { t } = useTranslation();
  const { account } = useSession();
  return (
    <Screen>
      <StateMessage
        icon={Compass}
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      >
        <Button
          label={t("common.notFound.action")}
          onPress={() => router.dismissTo(account ? "/" : "/sign-in")}
        />
      </StateMessage>
    </Screen>
  );
}
