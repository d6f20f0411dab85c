import type {
  EdgeKind,
  GraphEdge,
  GraphFilter,
  GraphNode,
  NodeRelation,
  TaskNodeState,
} from "../../types/graph";
import type { RelationEdge } from "../../types/notes";
import type { TaskSummary } from "../../types/tasks";

export const DATE_NODE_PREFIX = "date:";
export const DEFAULT_GRAPH_FILTER: GraphFilter = { status: "open" };

const TASK_EDGE_KINDS: EdgeKind[] = ["dependency", "parentChild", "reference", "log"];

export type TaskNodeSource = Pick<
  TaskSummary,
  "id" | "title" | "category" | "isDone" | "isBlocked" | "dueState"
>;

function getTaskNodeState({ isDone, isBlocked, dueState }: TaskNodeSource): TaskNodeState {
  if (isDone) return "done";
  if (dueState === "overdue") return "overdue";
  return isBlocked ? "blocked" : "open";
}

export function toTaskNode(task: TaskNodeSource): GraphNode {
  const { id, title, category } = task;
  return { kind: "task", id, name: title, category, state: getTaskNodeState(task) };
}

export function isFilterActive({ category, tagPath, status }: GraphFilter): boolean {
  return Boolean(category ?? tagPath) || status !== DEFAULT_GRAPH_FILTER.status;
}

/** Lists the relations that can join two nodes. One with a tag or date always starts at the task. */
export function listPossibleRelations(from: GraphNode, to: GraphNode): NodeRelation[] {
  if (from.kind !== "task") return to.kind === "task" ? listPossibleRelations(to, from) : [];
  if (to.kind === "task") return TASK_EDGE_KINDS.map((kind) => ({ kind, from, to }));
  return [{ kind: to.kind === "tag" ? "tag" : "dateMention", from, to }];
}

export function toRelationEdge({ kind, from, to }: NodeRelation): RelationEdge {
  if (kind === "tag") return { kind, fromTaskId: from.id, tagPath: to.name };
  if (kind === "dateMention") return { kind, fromTaskId: from.id, toDate: to.name };
  return { kind, fromTaskId: from.id, toTaskId: to.id };
}

/** Keeps the edges of `kinds` or, if there are none, all edges. */
export function filterEdges(edges: GraphEdge[], kinds: readonly EdgeKind[]): GraphEdge[] {
  return kinds.length === 0 ? edges : edges.filter((edge) => kinds.includes(edge.kind));
}
