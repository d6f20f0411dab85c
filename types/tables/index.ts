import type { AccountTables } from "./accounts";
import type { AssistantTables } from "./assistant";
import type { EditorTables } from "./editor";
import type { FocusTables } from "./focus";
import type { GraphTables } from "./graph";
import type { TaskTables } from "./tasks";

/** The current schema, by table name. */
export type Tables = AccountTables &
  TaskTables &
  EditorTables &
  GraphTables &
  FocusTables &
  AssistantTables;
