import { selectionAsync } from "expo-haptics";
import { useFocusEffect } from "expo-router";
import { useCallback, useMemo, useState } from "react";
import { Keyboard } from "react-native";
import { useAccount } from "../../contexts/AccountContext";
import { listSectionTaskIds } from "../../services/bulk/bulkEdit";
import type { SectionId, TaskFilter } from "../../types/tasks";
import { useRunAction } from "../useRunAction";

const EMPTY_SELECTION: ReadonlySet<string> = new Set();

/** The tasks that a bulk action applies to. Leaving the screen clears them. */
export function useTaskSelection() {
  const { serviceContext } = useAccount();
  const { showErrorToast } = useRunAction();
  const [selectedIds, setSelectedIds] = useState(EMPTY_SELECTION);

  const clearSelection = useCallback(() => setSelectedIds(EMPTY_SELECTION), []);
  useFocusEffect(useCallback(() => clearSelection, [clearSelection]));

  const toggleTask = useCallback((taskId: string) => {
    void selectionAsync();
    Keyboard.dismiss();
    setSelectedIds((currentIds) => {
      const nextIds = new Set(currentIds);
      if (!nextIds.delete(taskId)) nextIds.add(taskId);
      return nextIds;
    });
  }, []);

  /** Also covers the rows that the list has not loaded. */
  const setSectionSelected = useCallback(
    (sectionId: SectionId, filter: TaskFilter, isSelected: boolean) =>
      listSectionTaskIds(serviceContext, sectionId, filter).then((taskIds) => {
        setSelectedIds((currentIds) => {
          const nextIds = new Set(currentIds);
          for (const taskId of taskIds) {
            if (isSelected) nextIds.add(taskId);
            else nextIds.delete(taskId);
          }
          return nextIds;
        });
      }, showErrorToast),
    [serviceContext, showErrorToast],
  );

  return useMemo(
    () => ({
      selectedIds,
      isSelecting: selectedIds.size > 0,
      toggleTask,
      setSectionSelected,
      clearSelection,
    }),
    [selectedIds, toggleTask, setSectionSelected, clearSelection],
  );
}

export type TaskSelection = ReturnType<typeof useTaskSelection>;
