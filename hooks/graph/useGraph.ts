import { useQueryClient } from "@tanstack/react-query";
import { useAccount } from "../../contexts/AccountContext";
import { isFilterActive } from "../../lib/graph/nodes";
import type { ServiceContext } from "../../services/context";
import { arrangeGraph } from "../../services/graph/arrangeGraph";
import { loadGraph, type GraphRequest } from "../../services/graph/loadGraph";
import {
  loadCamera,
  loadPositions,
  saveCamera,
  savePositions,
} from "../../services/graph/storedLayout";
import type { Camera, Graph, GraphFilter, Point, Positions } from "../../types/graph";
import { useAccountQuery } from "../useAccountQuery";
import { useRunAction } from "../useRunAction";

export interface GraphViewRequest extends GraphRequest {
  filter: GraphFilter;
  /** Increases when the stored layout is reset. */
  layoutVersion: number;
}

export interface PositionedGraph {
  graph: Graph;
  positions: Positions;
  storedCamera: Camera | null;
  /** Changes when the content is so different that the camera starts over. */
  viewKey: string;
}

/**
 * Loads the graph with its positions. A neighborhood has its own compact layout, which lives in
 * the query cache and leaves the stored one alone.
 */
export function useGraph(request: GraphViewRequest) {
  const { serviceContext } = useAccount();
  const queryClient = useQueryClient();
  const { showErrorToast } = useRunAction();
  const { focusTaskId, filter, layoutVersion } = request;
  const queryKey = ["graph", request];
  const isMainView = !focusTaskId && !isFilterActive(filter);

  function storePositions(positions: Positions) {
    if (focusTaskId || Object.keys(positions).length === 0) return;
    savePositions(serviceContext, positions).catch(showErrorToast);
  }

  async function loadPositionedGraph(context: ServiceContext): Promise<PositionedGraph> {
    const graph = await loadGraph(context, request);
    const nodeIds = graph.nodes.map((node) => node.id);
    const knownPositions = focusTaskId
      ? (queryClient.getQueryData<PositionedGraph>(queryKey)?.positions ?? {})
      : await loadPositions(context, nodeIds);
    const storedCamera = isMainView ? await loadCamera(context) : null;
    const { positions, changedPositions } = await arrangeGraph(
      nodeIds,
      graph.edges,
      knownPositions,
    );
    storePositions(changedPositions);
    return {
      graph,
      positions,
      storedCamera,
      viewKey: JSON.stringify([focusTaskId, filter, layoutVersion]),
    };
  }

  const query = useAccountQuery(queryKey, loadPositionedGraph, {
    shouldKeepPreviousData: true,
    gcTime: 0,
  });

  /** Updates the cache directly, so that no query reloads. */
  function moveNode(nodeId: string, position: Point) {
    queryClient.setQueryData<PositionedGraph>(
      queryKey,
      (data) => data && { ...data, positions: { ...data.positions, [nodeId]: position } },
    );
    storePositions({ [nodeId]: position });
    // A load that began before the move would bring back the old position.
    if (query.isFetching) void queryClient.cancelQueries({ queryKey }).then(() => query.refetch());
  }

  function storeCamera(camera: Camera) {
    if (isMainView && !query.isPlaceholderData)
      saveCamera(serviceContext, camera).catch(showErrorToast);
  }

  return { query, moveNode, storeCamera };
}
