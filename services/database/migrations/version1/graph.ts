import { defineAccountTable } from "./definitions";

export const GRAPH_STATEMENTS = [
  defineAccountTable("graphPositions", "x real not null, y real not null"),
];
