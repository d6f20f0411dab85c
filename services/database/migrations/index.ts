import { ACCOUNT_STATEMENTS } from "./version1/accounts";
import { ASSISTANT_STATEMENTS } from "./version1/assistant";
import { EDITOR_STATEMENTS } from "./version1/editor";
import { FOCUS_STATEMENTS } from "./version1/focus";
import { GRAPH_STATEMENTS } from "./version1/graph";
import { TASK_STATEMENTS } from "./version1/tasks";
import { VERSION_2_STATEMENTS } from "./version2";

/**
 * The entry at index N takes the schema from `user_version` N to N + 1.
 * A released migration never changes: append a new one.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    ...ACCOUNT_STATEMENTS,
    ...TASK_STATEMENTS,
    ...EDITOR_STATEMENTS,
    ...GRAPH_STATEMENTS,
    ...FOCUS_STATEMENTS,
    ...ASSISTANT_STATEMENTS,
  ],
  VERSION_2_STATEMENTS,
];
