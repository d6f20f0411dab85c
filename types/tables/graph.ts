import type { AccountRowKey } from "./columns";

export interface GraphTables {
  /** `id` is the graph node's id: a task's id, a tag's id or `date:YYYY-MM-DD`. */
  graphPositions: AccountRowKey & { x: number; y: number };
}
