import { GRAPH_PAGE_NODE_COUNT } from "../../constants/graph";
import { DATE_NODE_PREFIX, DEFAULT_GRAPH_FILTER } from "../../lib/graph/nodes";
import type { Graph, GraphEdge, GraphNode } from "../../types/graph";
import type { ServiceContext } from "../context";
import { loadTimeReference } from "../tasks/timeReference";
import { listEdges, listTagRows, listTaskNodes } from "./graphRows";
import { selectNeighborhood } from "./selectNeighborhood";
import { selectNodes, type SelectionRequest } from "./selectNodes";

export interface GraphRequest extends Partial<SelectionRequest> {
  /** Loads this task's neighborhood, to which only `nodeLimit` applies. */
  focusTaskId?: string;
}

/** Keeps the edges between `nodes`, in the nodes' order, so that a layout does not depend on ids. */
function selectVisibleEdges(edges: GraphEdge[], nodes: GraphNode[]): GraphEdge[] {
  const connectableNodes = nodes.filter((node) => node.kind !== "tag" || !node.isCollapsed);
  const indexById = new Map(connectableNodes.map((node, index) => [node.id, index]));
  const getIndex = (id: string) => indexById.get(id) ?? -1;
  return edges
    .filter(({ fromId, toId }) => fromId !== toId && indexById.has(fromId) && indexById.has(toId))
    .sort(
      (first, second) =>
        getIndex(first.fromId) - getIndex(second.fromId) ||
        getIndex(first.toId) - getIndex(second.toId),
    );
}

export async function loadGraph(
  context: ServiceContext,
  request: GraphRequest = {},
): Promise<Graph> {
  const {
    filter = DEFAULT_GRAPH_FILTER,
    nodeLimit = GRAPH_PAGE_NODE_COUNT,
    expandedTagIds = [],
    revealedTaskId,
    focusTaskId,
  } = request;
  const time = await loadTimeReference(context);
  const { nodeIds, largeTagTaskCounts, ...summary } = focusTaskId
    ? await selectNeighborhood(context, focusTaskId, nodeLimit)
    : await selectNodes(context, { filter, nodeLimit, expandedTagIds, revealedTaskId }, time);

  const taskNodes = await listTaskNodes(context, nodeIds, time);
  const tagNodes = (await listTagRows(context, nodeIds)).map(({ id, path }): GraphNode => {
    const isCollapsible = largeTagTaskCounts.has(id);
    const isCollapsed = isCollapsible && !expandedTagIds.includes(id);
    return {
      kind: "tag",
      id,
      name: path,
      taskCount: largeTagTaskCounts.get(id) ?? 0,
      isCollapsible,
      isCollapsed,
    };
  });
  const dateNodes = nodeIds
    .filter((id) => id.startsWith(DATE_NODE_PREFIX))
    .sort()
    .map((id): GraphNode => ({ kind: "date", id, name: id.slice(DATE_NODE_PREFIX.length) }));

  const taskIds = taskNodes.map((node) => node.id);
  if (focusTaskId && !taskIds.includes(focusTaskId)) return { ...summary, nodes: [], edges: [] };
  const nodes = [...tagNodes, ...taskNodes, ...dateNodes];
  return { ...summary, nodes, edges: selectVisibleEdges(await listEdges(context, taskIds), nodes) };
}
