import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";
import { Button } from "../ui/Button";
import { StateMessage } from "../ui/StateMessage";

interface NoResultsMessageProps {
  message: string;
  onClearFilter: () => void;
}

export function NoResultsMessage({ message, onClearFilter }: NoResultsMessageProps) {
  const { t } = useTranslation();
  return (
    <StateMessage icon={SearchX} title={t("tasks.noResults.title")} message={message}>
      <Button variant="secondary" label={t("tasks.noResults.action")} onPress={onClearFilter} />
    </StateMessage>
  );
}
