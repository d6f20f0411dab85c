import { useCallback, useState } from "react";
import { toggleItem } from "../../lib/collections";
import type { SectionId, TaskFilter } from "../../types/tasks";
import { useRowLimit } from "../useRowLimit";
import { useTaskOverview } from "./taskQueries";

/** The task list for `filter`, with its collapsed sections and its paging. */
export function useSectionedTasks(filter: TaskFilter) {
  // A search starts with every section expanded, so that it hides no match.
  const mode = filter.searchText ? "searching" : "browsing";
  const [collapsedIdsByMode, setCollapsedIdsByMode] = useState<Record<typeof mode, SectionId[]>>({
    browsing: ["completed"],
    searching: [],
  });
  const collapsedSectionIds = collapsedIdsByMode[mode];
  const paging = useRowLimit(JSON.stringify(filter));
  const overviewQuery = useTaskOverview({ filter, collapsedSectionIds, rowLimit: paging.rowLimit });

  const toggleSection = useCallback(
    (sectionId: SectionId) =>
      setCollapsedIdsByMode((idsByMode) => ({
        ...idsByMode,
        [mode]: toggleItem(idsByMode[mode], sectionId),
      })),
    [mode],
  );

  function loadNextPage() {
    if (overviewQuery.data?.hasMoreRows && !overviewQuery.isPlaceholderData) paging.loadNextPage();
  }

  return { overviewQuery, toggleSection, loadNextPage };
}
