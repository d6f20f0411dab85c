import fc from "fast-check";
import { createRandom } from "../../dev/demo/random";
import { createDemoAccount } from "../../dev/demo/seedDemoData";
import { listConversations } from "../../services/assistant/conversations";
import { createBackup } from "../../services/backup/createBackup";
import { prepareRestore } from "../../services/backup/prepareRestore";
import { restoreBackup } from "../../services/backup/restoreBackup";
import { listGanttRowIds } from "../../services/calendar/ganttRows";
import { getCriticalPath } from "../../services/calendar/getCriticalPath";
import { getDayTasks } from "../../services/calendar/getDayTasks";
import { getGanttWindow } from "../../services/calendar/getGanttWindow";
import { getMonthCounts } from "../../services/calendar/getMonthCounts";
import { buildSummary } from "../../services/assistant/summary/buildSummary";
import { listActivity } from "../../services/editor/activity";
import { listTagSummaries } from "../../services/editor/tags";
import { getFocusHistory } from "../../services/focus/history";
import { getFocusStatistics } from "../../services/focus/statistics";
import { loadGraph } from "../../services/graph/loadGraph";
import { listReminders } from "../../services/notifications/listReminders";
import { listExportTasks } from "../../services/spreadsheet/listExportTasks";
import { findTasks } from "../../services/tasks/findTasks";
import { getTaskDetail } from "../../services/tasks/getTask";
import { getTaskList } from "../../services/tasks/getTaskList";
import { getTodayProgress } from "../../services/tasks/getTodayProgress";
import { listDeletedTasks } from "../../services/tasks/recycleBin";
import { createTestDevice, dumpAccount } from "../support/services";
import { createSeededAccount, pickTargets, WRITE_ACTIONS } from "./writeActions";

/** Returns what each screen shows of the account. */
async function readScreens(context) {
  const ganttWindow = await getGanttWindow(context, await listGanttRowIds(context));
  return Promise.all([
    getTaskList(context),
    getTaskList(context, { filter: { tagPath: "home" } }),
    getTodayProgress(context),
    findTasks(context, { searchText: "re" }),
    listDeletedTasks(context),
    listTagSummaries(context, { searchText: "", rowLimit: 40 }),
    loadGraph(context),
    getMonthCounts(context, "2027-01-01"),
    getDayTasks(context, "2027-01-12"),
    ganttWindow,
    getCriticalPath(context),
    getFocusStatistics(context),
    getFocusHistory(context, 40),
    listReminders(context),
    listConversations(context),
    listExportTasks(context),
    buildSummary(context, { kind: "question", text: "Which target is due this week?" }),
    ...ganttWindow.bars.flatMap(({ id: taskId }) => [
      getTaskDetail(context, taskId),
      listActivity(context, taskId, 40),
    ]),
  ]);
}

async function runRandomActions(context, seed) {
  const actions = Object.values(WRITE_ACTIONS);
  const [shuffledActions] = fc.sample(fc.shuffledSubarray(actions, { minLength: actions.length }), {
    seed,
    numRuns: 1,
  });
  const random = createRandom(seed);
  for (const { prepare, write } of shuffledActions) {
    const targets = await pickTargets(context, random);
    await write(targets, await prepare?.(targets));
  }
}

/** A restore keeps ids, so a query that forgets `accountId` finds the other account's row. */
async function createAccountsWithEqualIds() {
  const { deviceContext } = await createTestDevice();
  const context = await createSeededAccount(deviceContext, "Mei");
  const otherContext = await createDemoAccount(deviceContext, "Jun");
  await restoreBackup(
    otherContext,
    await prepareRestore(otherContext, (await createBackup(context)).uri),
  );
  return { context, otherContext };
}

describe.each([1, 2, 3, 4])("every write, in the random order of seed %i,", (seed) => {
  test.each([
    ["changes no row of another account", dumpAccount],
    ["changes nothing that another account reads", readScreens],
  ])("%s", async (_description, readAccount) => {
    const { context, otherContext } = await createAccountsWithEqualIds();
    const expectedData = await readAccount(otherContext);

    await runRandomActions(context, seed);

    expect(await readAccount(otherContext)).toEqual(expectedData);
  });
});
