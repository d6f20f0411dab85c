import Plus from "lucide-react-native/icons/plus";
import SearchX from "lucide-react-native/icons/search-x";
import Waypoints from "lucide-react-native/icons/waypoints";
import { useTranslation } from "react-i18next";
import { openNewTaskEditor } from "../../hooks/navigation";
import { NoResultsMessage } from "../shared/NoResultsMessage";
import { Button } from "../ui/Button";
import { StateMessage } from "../ui/StateMessage";

interface GraphEmptyStateProps {
  isNeighborhood: boolean;
  isFiltered: boolean;
  onCloseNeighborhood: () => void;
  onClearFilter: () => void;
}

export function GraphEmptyState(props: GraphEmptyStateProps) {
  const { t } = useTranslation();
  if (props.isNeighborhood) {
    return (
      <StateMessage
        icon={SearchX}
        title={t("tasks.errors.notFound")}
        message={t("detail.notFoundMessage")}
      >
        <Button label={t("graph.showWholeGraph")} onPress={props.onCloseNeighborhood} />
      </StateMessage>
    );
  }
  if (props.isFiltered) {
    return (
      <NoResultsMessage message={t("graph.noResultsMessage")} onClearFilter={props.onClearFilter} />
    );
  }
  return (
    <StateMessage
      icon={Waypoints}
      title={t("graph.empty.title")}
      message={t("graph.empty.message")}
    >
      <Button icon={Plus} label={t("tasks.addTask")} onPress={() => openNewTaskEditor()} />
    </StateMessage>
  );
}
