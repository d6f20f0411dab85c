import { useTranslation } from "react-i18next";
import { useFeedback } from "../contexts/FeedbackContext";
import { usePlatform } from "../contexts/PlatformContext";

export function useCopyText() {
  const { t } = useTranslation();
  const { system } = usePlatform().adapters;
  const { showToast } = useFeedback();

  return function copyText(text: string) {
    return system.copyText(text).then(
      () => showToast({ message: t("common.copied") }),
      () => showToast({ message: t("common.errors.copyFailed"), isError: true }),
    );
  };
}
