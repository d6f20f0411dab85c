import type { ModelPrompt } from "../../types/adapters/assistant";

interface SentSummary {
  totals?: Record<"open" | "overdue", { total: number }>;
  periods?: (Record<"completed" | "dueAndStillOpen", { total: number }> & {
    focusMinutes: number;
  })[];
  lists: { name: string; items: { title?: string; task?: string; text?: string }[] }[];
}

const ENGLISH_STEPS = `Here is a plan:

1. **Decide what done looks like**
2. **Gather what you need**
   - Notes, contacts and earlier examples
3. **Block an hour for a first pass**
4. **Ask someone to check it**
5. **Finish the last details**

Good luck!`;

const CHINESE_STEPS = `可以分成以下几步：

1、**明确完成标准**
2、**收集所需资料**
   - 笔记、联系人和以往的例子
3、**留出一小时先做一遍**
4、**请人帮忙检查**
5、**完成收尾工作**`;

function formatSection(summary: SentSummary, heading: string, listName: string): string {
  const items = summary.lists.find((list) => list.name.startsWith(listName))?.items ?? [];
  const lines = items.slice(0, 3).map((item) => `- ${item.title ?? `${item.task}: ${item.text}`}`);
  return lines.length > 0 ? `\n\n### ${heading}\n${lines.join("\n")}` : "";
}

/** Fills a fixed reply with the prompt's own numbers and titles, in the language of its message. */
export function writeCannedReply({ instructions, messages }: ModelPrompt): string {
  if (!instructions) return "Hello!";
  const isChinese = /[\u3400-\u9fff]/.test(messages.at(-1)?.text ?? "");
  const localize = (english: string, chinese: string) => (isChinese ? chinese : english);
  const summary = JSON.parse(instructions.slice(instructions.indexOf('{"today"'))) as SentSummary;
  const period = summary.periods?.[0];
  if (!period || !summary.totals) return localize(ENGLISH_STEPS, CHINESE_STEPS);

  const { completed, dueAndStillOpen, focusMinutes } = period;
  const overview = localize(
    `You completed **${completed.total} ${completed.total === 1 ? "task" : "tasks"}** and focused for **${focusMinutes} minutes**, with **${dueAndStillOpen.total}** still to do and **${summary.totals.overdue.total}** overdue.`,
    `已完成 **${completed.total}** 项，专注 **${focusMinutes}** 分钟；还有 **${dueAndStillOpen.total}** 项待办，**${summary.totals.overdue.total}** 项逾期。`,
  );
  const details = instructions.includes("Write the user's report")
    ? formatSection(summary, localize("Completed", "已完成"), "Tasks completed") +
      formatSection(summary, localize("Progress and blockers", "进展与阻碍"), "Log entries") +
      formatSection(summary, localize("Up next", "接下来"), "Open tasks")
    : formatSection(summary, localize("Related tasks", "相关任务"), "Tasks that may match") +
      formatSection(summary, localize("Start here", "建议先做"), "Overdue");
  return overview + details;
}
