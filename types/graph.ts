import type { Category, TaskFilter } from "./tasks";

/** In the legend's order. */
export const EDGE_KINDS = [
  "dependency",
  "parentChild",
  "reference",
  "tag",
  "log",
  "dateMention",
] as const;
export const STATUS_FILTERS = ["open", "ready", "blocked", "overdue", "done", "all"] as const;

export type EdgeKind = (typeof EDGE_KINDS)[number];
export type StatusFilter = (typeof STATUS_FILTERS)[number];
export type TaskNodeState = "open" | "done" | "blocked" | "overdue";

/** `name` is a task's title, a tag's path or a calendar date. */
export type GraphNode = { id: string; name: string } & (
  | { kind: "task"; category: Category; state: TaskNodeState }
  | { kind: "tag"; taskCount: number; isCollapsible: boolean; isCollapsed: boolean }
  | { kind: "date" }
);

export interface GraphEdge {
  kind: EdgeKind;
  fromId: string;
  toId: string;
}

/** An edge with the nodes at its ends. */
export interface NodeRelation {
  kind: EdgeKind;
  from: GraphNode;
  to: GraphNode;
}

export interface GraphFilter extends Pick<TaskFilter, "category" | "tagPath"> {
  status: StatusFilter;
}

/** A task with its direct and indirect dependencies. */
export interface Neighborhood {
  taskId: string;
  predecessorIds: string[];
  successorIds: string[];
}

export interface Graph {
  nodes: GraphNode[];
  edges: GraphEdge[];
  /** Whether the node limit left nodes out. */
  isTruncated: boolean;
  /** The tasks that pass the filter and have no node. */
  omittedTaskCount: number;
  neighborhood: Neighborhood | null;
}

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

/** Node centers in world units, by node id. */
export type Positions = Record<string, Point>;

/** Maps a world point to the viewport: `point * scale + (x, y)`. */
export interface Camera extends Point {
  scale: number;
}

/** A node's outline, which is all that hit testing on the UI thread needs. */
export interface NodeShape extends Point {
  id: string;
  isTask: boolean;
  halfWidth: number;
  halfHeight: number;
}

export interface SceneNode {
  node: GraphNode;
  shape: NodeShape;
  label: string;
}

/** A quadratic Bézier curve. */
export interface Curve {
  start: Point;
  control: Point;
  end: Point;
}

export interface SceneEdge {
  id: string;
  kind: EdgeKind;
  from: SceneNode;
  to: SceneNode;
  /** The distance of the control point from the straight line. */
  controlOffset: number;
  curve: Curve;
}

/** A graph with its geometry, in world units. */
export interface Scene {
  nodes: SceneNode[];
  edges: SceneEdge[];
  bounds: Rectangle;
}
