import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";

export function ImportButton() {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      label={t("spreadsheet.import.button")}
      onPress={() => router.navigate("/import")}
    />
  );
}
