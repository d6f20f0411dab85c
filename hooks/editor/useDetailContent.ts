import { useCallback, useState } from "react";
import { PAGE_SIZE } from "../../constants/limits";
import {
  getDetailContent,
  INITIAL_ROW_LIMITS,
  type DetailRowLimits,
} from "../../services/editor/getDetailContent";
import { useAccountQuery } from "../useAccountQuery";

export type LoadNextPage = (sectionName: keyof DetailRowLimits) => void;

/** One query serves every section of the task's page, so that they appear in one render. */
export function useDetailContent(taskId: string) {
  const [rowLimits, setRowLimits] = useState(INITIAL_ROW_LIMITS);
  const contentQuery = useAccountQuery(
    ["tasks", "detail", taskId, rowLimits],
    (context) => getDetailContent(context, taskId, rowLimits),
    { shouldKeepPreviousData: true, gcTime: 0 },
  );
  const loadNextPage = useCallback<LoadNextPage>((sectionName) => {
    setRowLimits((limits) => ({ ...limits, [sectionName]: limits[sectionName] + PAGE_SIZE }));
  }, []);
  return { contentQuery, loadNextPage };
}
