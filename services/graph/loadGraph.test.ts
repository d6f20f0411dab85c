import { seedGeneratedTasks } from "../../dev/demo/seedGeneratedTasks";
import {
  addAccount,
  addTask,
  createDependentTasks,
  createTestAccount,
} from "../../tests/support/services";
import { createRelation } from "../editor/relations";
import { deleteTasks } from "../tasks/recycleBin";
import { updateTaskRows } from "../tasks/taskRows";
import { loadGraph } from "./loadGraph";

function listNames({ nodes }) {
  return nodes.map((node) => node.name).sort();
}

function describeEdges({ nodes, edges }) {
  const getName = (id) => nodes.find((node) => node.id === id).name;
  return edges
    .map(({ kind, fromId, toId }) => `${kind} ${getName(fromId)} ${getName(toId)}`)
    .sort();
}

function markDone(context, taskId) {
  return updateTaskRows(context, [taskId], {
    status: "done",
    completedAt: "2027-01-11T08:00:00.000Z",
  });
}

test("loads all six kinds of edge", async () => {
  const { context, predecessorId, successorId } = await createDependentTasks();
  const taskId = await addTask(context, "C", {
    parentId: predecessorId,
    body: "[[B]] #home @2027-01-14",
  });
  await createRelation(context, { kind: "log", fromTaskId: successorId, toTaskId: taskId });

  expect(describeEdges(await loadGraph(context))).toEqual([
    "dateMention C 2027-01-14",
    "dependency A B",
    "log B C",
    "parentChild A C",
    "reference C B",
    "tag C home",
  ]);
});

test("repeated tokens give one edge", async () => {
  const { context } = await createTestAccount();
  await addTask(context, "A");
  await addTask(context, "B", { body: "[[A]] and [[A]]" });

  expect(describeEdges(await loadGraph(context))).toEqual(["reference B A"]);
});

test("leaves out a deleted task and its edges", async () => {
  const { context, predecessorId } = await createDependentTasks();
  await deleteTasks(context, [predecessorId]);

  expect(await loadGraph(context)).toMatchObject({
    nodes: [{ name: "B", state: "open" }],
    edges: [],
  });
});

test.each(["revealedTaskId", "focusTaskId"])(
  "%s shows nothing of another account",
  async (field) => {
    const { deviceContext, predecessorId } = await createDependentTasks();
    const { context } = await addAccount(deviceContext, "Quinn");

    expect((await loadGraph(context, { [field]: predecessorId })).nodes).toEqual([]);
  },
);

describe("filters", () => {
  async function createMixedAccount() {
    const { context } = await createTestAccount();
    const doneId = await addTask(context, "Done");
    const overdueId = await addTask(context, "Overdue", {
      dueDate: "2027-01-10",
      predecessorIds: [doneId],
    });
    await addTask(context, "Blocked", { category: "study", predecessorIds: [overdueId] });
    await addTask(context, "Tagged", { tags: ["home/garden"] });
    await addTask(context, "Unconnected");
    await markDone(context, doneId);
    await markDone(context, await addTask(context, "Archived"));
    return context;
  }

  test.each([
    [{ status: "open" }, ["Blocked", "Done", "Overdue", "Tagged", "Unconnected", "home/garden"]],
    [{ status: "ready" }, ["Overdue", "Tagged", "Unconnected", "home/garden"]],
    [{ status: "blocked" }, ["Blocked"]],
    [{ status: "overdue" }, ["Overdue"]],
    [{ status: "done" }, ["Archived", "Done"]],
    [{ status: "all", category: "study" }, ["Blocked"]],
    [{ status: "open", tagPath: "home" }, ["Tagged", "home/garden"]],
  ])("%j shows %j", async (filter, expectedNames) => {
    expect(listNames(await loadGraph(await createMixedAccount(), { filter }))).toEqual(
      expectedNames,
    );
  });

  test("each task node has its state", async () => {
    const { nodes } = await loadGraph(await createMixedAccount());

    expect(Object.fromEntries(nodes.map(({ name, state }) => [name, state]))).toMatchObject({
      Done: "done",
      Overdue: "overdue",
      Blocked: "blocked",
      Unconnected: "open",
    });
  });
});

describe("node limit", () => {
  test("a large account has 300 nodes and counts the omitted tasks", async () => {
    const { context } = await createTestAccount();
    await seedGeneratedTasks(context, 2000);

    const { nodes, omittedTaskCount } = await loadGraph(context);

    expect(nodes).toHaveLength(300);
    expect(nodes.filter(({ kind, state }) => kind === "task" && state !== "done")).toHaveLength(
      600 - omittedTaskCount,
    );
  });

  test("connected tasks come in the list's order, each with its neighbors", async () => {
    const { context } = await createDependentTasks();
    await addTask(context, "Unconnected", { dueDate: "2027-01-01" });
    const laterId = await addTask(context, "Later", { dueDate: "2027-06-01" });
    await addTask(context, "Overdue", { dueDate: "2027-01-10", parentId: laterId });

    expect(listNames(await loadGraph(context, { nodeLimit: 2 }))).toEqual(["Later", "Overdue"]);
  });

  test("no neighbor displaces an open task if all open tasks fit", async () => {
    const { context } = await createTestAccount();
    await addTask(context, "A", { tags: ["home"] });
    await addTask(context, "B");

    expect(await loadGraph(context, { nodeLimit: 2 })).toMatchObject({
      nodes: [{ name: "A" }, { name: "B" }],
      isTruncated: true,
    });
  });

  test("a revealed task is shown beyond the limit", async () => {
    const { context } = await createDependentTasks();
    const revealedTaskId = await addTask(context, "C");

    expect(listNames(await loadGraph(context, { nodeLimit: 2, revealedTaskId }))).toEqual([
      "A",
      "B",
      "C",
    ]);
  });
});

describe("a tag with nine tasks", () => {
  async function createLargeTag() {
    const { context } = await createTestAccount();
    for (let index = 0; index < 9; index++)
      await addTask(context, `Task ${index}`, { tags: ["home"] });
    return { context, graph: await loadGraph(context) };
  }

  test("is collapsed", async () => {
    const { graph } = await createLargeTag();

    expect(graph.nodes[0]).toMatchObject({ name: "home", isCollapsed: true, taskCount: 9 });
    expect(graph.edges).toEqual([]);
  });

  test("has its edges once expanded", async () => {
    const { context, graph } = await createLargeTag();

    expect((await loadGraph(context, { expandedTagIds: [graph.nodes[0].id] })).edges).toHaveLength(
      9,
    );
  });
});

describe("neighborhood", () => {
  async function createChain() {
    const { context } = await createTestAccount();
    const taskIds = [];
    for (const title of "ABCDE")
      taskIds.push(await addTask(context, title, { predecessorIds: taskIds.slice(-1) }));
    await addTask(context, "Unrelated");
    return { context, taskIds };
  }

  test("follows dependencies in both directions", async () => {
    const { context, taskIds } = await createChain();

    expect((await loadGraph(context, { focusTaskId: taskIds[2] })).neighborhood).toEqual({
      taskId: taskIds[2],
      predecessorIds: [taskIds[1], taskIds[0]],
      successorIds: taskIds.slice(3),
    });
  });

  test("ends at a deleted task", async () => {
    const { context, taskIds } = await createChain();
    await deleteTasks(context, [taskIds[3]]);

    expect(listNames(await loadGraph(context, { focusTaskId: taskIds[2] }))).toEqual([
      "A",
      "B",
      "C",
    ]);
  });
});
