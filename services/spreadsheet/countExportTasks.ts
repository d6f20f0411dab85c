import type { ServiceContext } from "../context";
import { selectActiveTasks } from "../tasks/taskRows";

export async function countExportTasks(context: ServiceContext): Promise<number> {
  const { taskCount } = await selectActiveTasks(context)
    .select(({ fn }) => fn.countAll<number>().as("taskCount"))
    .executeTakeFirstOrThrow();
  return taskCount;
}
