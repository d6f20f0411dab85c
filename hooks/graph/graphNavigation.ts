import { router } from "expo-router";

/** Returns to the Graph tab, showing the task's neighborhood. */
export function openTaskInGraph(taskId: string): void {
  router.dismissTo({ pathname: "/graph", params: { focusTaskId: taskId } });
}
