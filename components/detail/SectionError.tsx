import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { Banner } from "../ui/Banner";

/** Stands in for one section of the detail whose query failed. */
export function SectionError({ onRetry }: { onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="danger"
      icon={TriangleAlert}
      message={t("common.errors.loadFailed")}
      action={{ label: t("common.retry"), onPress: () => onRetry() }}
    />
  );
}
