import { defineAccountTable } from "./definitions";

export const GRAPH_STATEMENTS = [
  defineAccountTable(
    "graphPositions",
    "x real not null check (abs(x) < 1e7), y real not null check (abs(y) < 1e7)",
  ),
  ...["tasks", "tags"].map(
    (tableName) => `create trigger graphPositions_${tableName}_delete after delete on ${tableName}
      begin delete from graphPositions where accountId = old.accountId and id = old.id; end`,
  ),
  // Finds the dates that no task mentions any more.
  "create index relations_toDate on relations (toDate, accountId) where toDate is not null",
];
