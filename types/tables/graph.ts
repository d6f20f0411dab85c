import type { AccountRowKey } from "./columns";

export interface GraphTables {
  /** `id` is the graph node's id. */
  graphPositions: AccountRowKey & { x: number; y: number };
}
