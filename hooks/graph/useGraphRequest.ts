import { useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { GRAPH_PAGE_NODE_COUNT } from "../../constants/graph";
import { useAccount } from "../../contexts/AccountContext";
import { useFeedback } from "../../contexts/FeedbackContext";
import { toggleItem } from "../../lib/collections";
import { DEFAULT_GRAPH_FILTER } from "../../lib/graph/nodes";
import { resetLayout } from "../../services/graph/storedLayout";
import type { GraphFilter } from "../../types/graph";
import { useRunAction } from "../useRunAction";

/** The state that decides which nodes the Graph tab loads. */
export function useGraphRequest() {
  const { t } = useTranslation();
  const { serviceContext } = useAccount();
  const { requestConfirmation } = useFeedback();
  const { showErrorToast } = useRunAction();
  const navigation = useNavigation<{ setParams(params: { focusTaskId: undefined }): void }>();
  const focusParameter = useLocalSearchParams().focusTaskId;
  const focusTaskId = typeof focusParameter === "string" ? focusParameter : undefined;
  const [filter, setFilter] = useState(DEFAULT_GRAPH_FILTER);
  const [nodeLimit, setNodeLimit] = useState(GRAPH_PAGE_NODE_COUNT);
  const [expandedTagIds, setExpandedTagIds] = useState<string[]>([]);
  const [revealedTaskId, setRevealedTaskId] = useState<string>();
  const [layoutVersion, setLayoutVersion] = useState(0);

  function closeNeighborhood() {
    navigation.setParams({ focusTaskId: undefined });
  }

  function changeFilter(nextFilter: GraphFilter) {
    setFilter(nextFilter);
    setNodeLimit(GRAPH_PAGE_NODE_COUNT);
    setRevealedTaskId(undefined);
  }

  function revealTask(taskId: string) {
    closeNeighborhood();
    setRevealedTaskId(taskId);
  }

  async function rearrangeGraph() {
    const isConfirmed = await requestConfirmation({
      title: t("graph.rearrange.title"),
      message: t("graph.rearrange.message"),
      confirmLabel: t("graph.rearrange.confirm"),
    });
    if (!isConfirmed) return;
    await resetLayout(serviceContext).then(
      () => setLayoutVersion((version) => version + 1),
      showErrorToast,
    );
  }

  return {
    request: { filter, nodeLimit, expandedTagIds, revealedTaskId, focusTaskId, layoutVersion },
    changeFilter,
    closeNeighborhood,
    revealTask,
    rearrangeGraph,
    loadMoreNodes: () => setNodeLimit(nodeLimit + GRAPH_PAGE_NODE_COUNT),
    toggleTag: (tagId: string) => setExpandedTagIds((tagIds) => toggleItem(tagIds, tagId)),
  };
}
