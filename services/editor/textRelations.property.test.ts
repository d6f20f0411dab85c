import fc from "fast-check";
import { escapeMarkdown, formatTaskLink } from "../../lib/markdown/tokenSyntax";
import { addAccount, addTask, createTestDevice, dumpAccount } from "../../tests/support/services";
import { deleteTasks, restoreTask } from "../tasks/recycleBin";
import { updateTask } from "../tasks/saveTask";
import { addLogEntry } from "./logEntries";
import { deleteRelation } from "./relations";
import { renameTag } from "./tags";

// The model holds each text as a list of parts, so it needs no parser.

const TASK_COUNT = 4;
const taskIndex = fc.nat(TASK_COUNT - 1);
const tagPath = fc.constantFrom("work", "home", "工作");
const linkPart = fc.record({ kind: fc.constant("link"), targetIndex: taskIndex });
const textPart = fc.record({
  kind: fc.constant("text"),
  text: fc.constantFrom("note", "`[[Plan]]`", "a\n\n> b", "a\n- [ ] b"),
});
const bodyPart = fc.oneof(
  linkPart,
  linkPart,
  textPart,
  fc.record({ kind: fc.constant("tag"), path: tagPath }),
  fc.constant({ kind: "date" }),
);
const step = fc.record({
  action: fc.constantFrom(
    "edit",
    "edit",
    "log",
    "rename",
    "rename",
    "delete",
    "restore",
    "unlink",
    "renameTag",
  ),
  taskIndex,
  otherIndex: taskIndex,
  title: fc.constantFrom("Plan", "plan", "Plan [v2]", "a]] #b", "周报", "C:\\ | `x`"),
  bodyParts: fc.array(bodyPart, { maxLength: 6 }),
  logParts: fc.array(fc.oneof(linkPart, textPart), { maxLength: 3 }),
  paths: fc.tuple(tagPath, tagPath),
});

function renderParts(tasks, parts) {
  const renderers = {
    link: (part) => formatTaskLink(tasks[part.targetIndex].title),
    tag: (part) => `#${part.path}`,
    date: () => "@2027-01-14",
    text: (part) => part.text,
  };
  const targets = parts
    .filter((part) => part.kind === "link")
    .map((part) => tasks[part.targetIndex]);
  return {
    text: ["Text", ...parts.map((part) => renderers[part.kind](part))].join(" "),
    links: targets.map(({ id, title }) => ({ title, taskId: id })),
  };
}

async function applyStep(
  context,
  tasks,
  { action, taskIndex, otherIndex, title, bodyParts, logParts, paths },
) {
  const task = tasks[taskIndex];
  const dropSelfLinks = (parts) => parts.filter((part) => part.targetIndex !== taskIndex);
  if (action === "restore" && task.isDeleted) {
    task.isDeleted = false;
    await restoreTask(context, task.id);
  }
  if (task.isDeleted) return;

  if (action === "edit") {
    task.parts = dropSelfLinks(bodyParts);
    const { text, links } = renderParts(tasks, task.parts);
    await updateTask(context, task.id, { body: text, links });
  } else if (action === "log") {
    task.logs.push(dropSelfLinks(logParts));
    await addLogEntry(context, task.id, { type: "note", ...renderParts(tasks, task.logs.at(-1)) });
  } else if (action === "rename") {
    task.title = title;
    await updateTask(context, task.id, { title });
  } else if (action === "delete") {
    task.isDeleted = true;
    await deleteTasks(context, [task.id]);
  } else if (action === "unlink") {
    const plainPart = { kind: "text", text: escapeMarkdown(tasks[otherIndex].title) };
    task.parts = task.parts.map((part) => (part.targetIndex === otherIndex ? plainPart : part));
    await deleteRelation(context, {
      kind: "reference",
      fromTaskId: task.id,
      toTaskId: tasks[otherIndex].id,
    });
  } else if (action === "renameTag") {
    const [path, newPath] = paths;
    for (const other of tasks)
      other.parts = other.parts.map((part) =>
        part.path === path ? { ...part, path: newPath } : part,
      );
    await renameTag(context, path, newPath);
  }
}

function describeModel(tasks) {
  const listRelations = (parts, linkKind) =>
    parts.flatMap(
      ({ kind, targetIndex, path }) =>
        ({
          link: `${linkKind} ${tasks[targetIndex]?.id}`,
          tag: `tag ${path}`,
          date: "dateMention 2027-01-14",
          text: [],
        })[kind],
    );
  return tasks.map(({ parts, logs }) => ({
    body: renderParts(tasks, parts).text,
    logTexts: logs.map((logParts) => renderParts(tasks, logParts).text).sort(),
    relations: [...listRelations(parts, "reference"), ...listRelations(logs.flat(), "log")].sort(),
  }));
}

async function describeDatabase(context, tasks) {
  const rows = await dumpAccount(context);
  const getTarget = (row) =>
    row.toTaskId ?? row.toDate ?? rows.tags.find((tag) => tag.id === row.toTagId).path;
  return tasks.map(({ id }) => ({
    body: rows.tasks.find((row) => row.id === id).body,
    logTexts: rows.logEntries
      .filter((row) => row.taskId === id)
      .map((row) => row.text)
      .sort(),
    relations: rows.relations
      .filter((row) => row.fromTaskId === id)
      .map((row) => `${row.kind} ${getTarget(row)}`)
      .sort(),
  }));
}

test("relations agree with the text after any sequence of edits, renames, deletes and restores", async () => {
  const { deviceContext } = await createTestDevice();
  let accountCount = 0;

  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 30, size: "max" }), async (steps) => {
      const { context } = await addAccount(deviceContext, `Account ${accountCount++}`);
      const tasks = [];
      while (tasks.length < TASK_COUNT) {
        tasks.push({
          id: await addTask(context, "Plan", { body: "Text" }),
          title: "Plan",
          parts: [],
          logs: [],
        });
      }

      for (const nextStep of steps) await applyStep(context, tasks, nextStep);

      expect(await describeDatabase(context, tasks)).toEqual(describeModel(tasks));
    }),
    { seed: 1, numRuns: 30 },
  );
});
