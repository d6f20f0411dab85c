import { useState } from "react";
import { PAGE_SIZE } from "../constants/limits";

/** The row count that a list requests. It grows by pages, and resets when `resetKey` changes. */
export function useRowLimit(resetKey = "") {
  const [state, setState] = useState({ resetKey, rowLimit: PAGE_SIZE });
  const rowLimit = state.resetKey === resetKey ? state.rowLimit : PAGE_SIZE;
  return { rowLimit, loadNextPage: () => setState({ resetKey, rowLimit: rowLimit + PAGE_SIZE }) };
}
