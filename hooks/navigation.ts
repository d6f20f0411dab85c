import { router } from "expo-router";
import type { TaskInput } from "../lib/tasks/taskInput";

/** A screen that a link opened has nothing below it, so going back from it opens the first screen. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export function openTask(taskId: string): void {
  router.navigate({ pathname: "/task/[taskId]", params: { taskId } });
}

export function openTaskEditor(taskId: string): void {
  router.navigate({ pathname: "/task/edit", params: { taskId } });
}

export function openNewTaskEditor(fields: Partial<TaskInput> = {}): void {
  router.navigate({ pathname: "/task/edit", params: { fields: JSON.stringify(fields) } });
}

/** Closes the screens above the tabs. `navigate` alone would push a second set of tabs over them. */
export function openTab(pathname: "/" | "/focus"): void {
  if (router.canDismiss()) router.dismissTo(pathname);
  else router.navigate(pathname);
}
