import { useState } from "react";
import { useTranslation } from "react-i18next";
import { openDate, openTag } from "../../hooks/editor/noteNavigation";
import type { CanvasHandlers } from "../../hooks/graph/useCanvasInteraction";
import { useGraph } from "../../hooks/graph/useGraph";
import { useGraphRequest } from "../../hooks/graph/useGraphRequest";
import { openTask } from "../../hooks/navigation";
import { DEFAULT_GRAPH_FILTER, isFilterActive } from "../../lib/graph/nodes";
import type { EdgeKind, GraphNode, NodeRelation } from "../../types/graph";
import { QueryContent } from "../shared/QueryContent";
import { Screen } from "../ui/Screen";
import { GraphEmptyState } from "./GraphEmptyState";
import { GraphFilterSheet } from "./GraphFilterSheet";
import { GraphHeader } from "./GraphHeader";
import { GraphViewport } from "./GraphViewport";
import { NodePickerSheet } from "./NodePickerSheet";
import { EdgeSheet, RelationKindSheet } from "./RelationSheets";

type OpenSheet =
  | { name: "search" | "filter" }
  | { name: "target"; from: GraphNode }
  | { name: "kind"; from: GraphNode; to: GraphNode }
  | { name: "edge"; relation: NodeRelation };

export function GraphScreen() {
  const { t } = useTranslation();
  const { request, ...actions } = useGraphRequest();
  const { query, moveNode, storeCamera } = useGraph(request);
  const [selectedKinds, setSelectedKinds] = useState<EdgeKind[]>([]);
  const [selectedNodeId, setSelectedNodeId] = useState<string | null>(null);
  const [pendingCenterNodeId, setPendingCenterNodeId] = useState<string | null>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const graphNodes = query.data?.graph.nodes ?? [];
  const isFiltered = isFilterActive(request.filter);
  const closeSheet = () => setSheet(null);

  function activateNode(node: GraphNode) {
    if (node.kind === "task") openTask(node.id);
    else if (node.kind === "date") openDate(node.name);
    else if (node.isCollapsible) actions.toggleTag(node.id);
    else openTag(node.name);
  }

  function centerNode({ id }: GraphNode) {
    closeSheet();
    if (!graphNodes.some((node) => node.id === id)) actions.revealTask(id);
    setSelectedNodeId(id);
    setPendingCenterNodeId(id);
  }

  function connectNodes(from: GraphNode, to?: GraphNode) {
    setSelectedNodeId(null);
    // The legend must not hide the edge that is about to be added.
    setSelectedKinds((kinds) => (kinds.length > 0 ? [] : kinds));
    setSheet(to ? { name: "kind", from, to } : { name: "target", from });
  }

  const handlers: CanvasHandlers = {
    onSelectNode: setSelectedNodeId,
    onPressNode: activateNode,
    onPressEdge: (relation) => setSheet({ name: "edge", relation }),
    onMoveNode: moveNode,
    onConnectNodes: connectNodes,
  };

  return (
    <Screen>
      <GraphHeader
        graph={query.data?.graph}
        isLoadingNext={query.isPlaceholderData}
        isFiltered={isFiltered}
        selectedKinds={selectedKinds}
        onChangeKinds={setSelectedKinds}
        onSearch={() => setSheet({ name: "search" })}
        onFilter={() => setSheet({ name: "filter" })}
        onLoadMore={actions.loadMoreNodes}
        onCloseNeighborhood={actions.closeNeighborhood}
      />
      <QueryContent query={query}>
        {(positionedGraph) =>
          positionedGraph.graph.nodes.length === 0 ? (
            <GraphEmptyState
              isNeighborhood={positionedGraph.graph.neighborhood !== null}
              isFiltered={isFiltered}
              onCloseNeighborhood={actions.closeNeighborhood}
              onClearFilter={() => actions.changeFilter(DEFAULT_GRAPH_FILTER)}
            />
          ) : (
            <GraphViewport
              positionedGraph={positionedGraph}
              selectedKinds={selectedKinds}
              selectedNodeId={selectedNodeId}
              pendingCenterNodeId={pendingCenterNodeId}
              handlers={handlers}
              onNodeCentered={() => setPendingCenterNodeId(null)}
              onCameraSettle={storeCamera}
            />
          )
        }
      </QueryContent>

      {sheet?.name === "search" && (
        <NodePickerSheet
          title={t("graph.search")}
          graphNodes={graphNodes}
          onPickNode={centerNode}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "filter" && (
        <GraphFilterSheet
          filter={request.filter}
          onChange={actions.changeFilter}
          onRearrange={actions.rearrangeGraph}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "target" && (
        <NodePickerSheet
          title={t("graph.connectTo")}
          graphNodes={sheet.from.kind === "task" ? graphNodes : []}
          excludedNodeId={sheet.from.id}
          onPickNode={(to) => connectNodes(sheet.from, to)}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === "kind" && (
        <RelationKindSheet from={sheet.from} to={sheet.to} onClose={closeSheet} />
      )}
      {sheet?.name === "edge" && <EdgeSheet relation={sheet.relation} onClose={closeSheet} />}
    </Screen>
  );
}
