import { Buffer } from "node:buffer";
import { readFileSync } from "node:fs";
import { fillField, getControl, tapButton, tapControl, tapRow } from "./support/actions";
import { test } from "./support/test";

async function attachFile(page, t, sourceLabel, file) {
  await tapButton(page, t("attachments.attach"));
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    tapButton(page, sourceLabel),
  ]);
  await chooser.setFiles(file);
  await page.getByRole("button", { name: file.name }).waitFor();
}

function fillSearch(page, text) {
  return page.getByRole("searchbox").fill(text);
}

async function closeSheet(page, t) {
  await getControl(page, "button", t("common.close")).tap({ position: { x: 20, y: 20 } });
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

test("task editor", async ({ page, t, localize, openApp, captureState }) => {
  await openApp("/task/edit");
  await tapButton(page, t("common.save"));
  await captureState("editor-title-required");
  await fillField(page, t("editor.titleLabel"), localize("Print the handouts", "打印讲义"));
  await tapRow(page, t("tasks.schedule.title"));
  await captureState("editor-schedule-once");
  await tapControl(page, "radio", t("tasks.schedule.repeat"));
  await tapControl(page, "radio", t("tasks.scheduleKinds.weekly"));
  await captureState("editor-schedule-repeat");
  await tapButton(page, t("common.done"));
  await tapButton(page, t("editor.links.predecessorIds"));
  await page.getByRole("checkbox").nth(1).tap();
  await captureState("editor-task-picker");
  await tapButton(page, t("common.done"));
  await page.reload();
  await page.getByText(t("editor.draftRestored")).waitFor();
  await captureState("editor-draft-restored");
});

test("task detail", async ({ page, t, localize, openApp, captureState }) => {
  await openApp();
  await tapRow(page, localize("Draft slides", "制作汇报幻灯片"));
  await getControl(page, "heading", t("detail.outgoing")).waitFor();
  await captureState("detail");
  await tapButton(page, t("common.more"));
  await captureState("detail-menu");
  await closeSheet(page, t);
  await getControl(page, "button", t("detail.manageRelations")).last().tap();
  await tapButton(page, t("detail.addRelation"));
  await captureState("detail-add-relation");
  await closeSheet(page, t);
  await tapButton(page, t("detail.log.add"));
  await tapControl(page, "radio", t("detail.log.types.blocker"));
  await fillField(
    page,
    t("detail.log.textLabel"),
    localize("No projector until [[room", "投影仪要等【【会议室"),
  );
  await captureState("detail-log-entry");
  await tapRow(page, localize("Book a room", "预订会议室"));
  await tapButton(page, t("common.save"));
  await page.getByText(t("detail.log.saved")).waitFor();
  await page
    .getByText(t("detail.activity"), { exact: true })
    .evaluate((node) => node.scrollIntoView());
  await captureState("detail-activity");
});

test("missing task", async ({ openApp, captureState }) => {
  await openApp("/task/missing");
  await captureState("detail-not-found");
});

test("notes and attachments", async ({ page, t, localize, openApp, captureState }) => {
  const body = localize(
    "## Run-through\nKeep it under **20 minutes**. #work/talks\n- [x] Time each section\n- [ ] Test the `HDMI` cable\n\n> Slow down at the charts.\n\nUse the numbers from ",
    "## 彩排\n控制在 **20 分钟** 以内。#工作/演讲\n- [x] 给每一节计时\n- [ ] 测试 `HDMI` 线\n\n> 讲到图表时放慢。\n\n数据来自 ",
  );
  const typeBody = (ending) => fillField(page, t("editor.bodyLabel"), body + ending);
  await openApp("/task/edit");
  await fillField(
    page,
    t("editor.titleLabel"),
    localize(
      "Rehearse the talk with the whole team before Thursday",
      "周四之前和整个团队一起把演讲完整地彩排一遍",
    ),
  );
  for (const [stateName, ending] of Object.entries({
    tag: "#",
    date: "@",
    format: "/",
    link: localize("[[sa", "【【数据"),
  })) {
    await typeBody(ending);
    await captureState(`editor-trigger-${stateName}`);
  }
  await tapRow(page, localize("Collect sales", "汇总销售"));
  await tapButton(page, t("editor.fullScreen"));
  await captureState("editor-full-screen");
  await tapButton(page, t("editor.exitFullScreen"));
  await attachFile(page, t, t("attachments.file"), {
    name: "outline.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.alloc(245_760),
  });
  await attachFile(page, t, t("attachments.photo"), {
    name: "logo.png",
    mimeType: "image/png",
    buffer: readFileSync("assets/icon.png"),
  });
  await page.getByRole("button", { name: "logo.png" }).scrollIntoViewIfNeeded();
  await captureState("editor-attachments");
  await tapButton(page, t("editor.showPreview"));
  await captureState("editor-preview");
  await tapButton(page, t("editor.reminder.title"));
  await captureState("editor-reminder");
  await closeSheet(page, t);
  await tapButton(page, t("tags.title"));
  await fillSearch(page, localize("re", "报"));
  await captureState("editor-tags");
  await closeSheet(page, t);
  await tapButton(page, "logo.png");
  await captureState("attachment-viewer");
});

test("tags", async ({ page, t, localize, openApp, captureState }) => {
  await openApp("/tags");
  await captureState("tags");
  await tapButton(page, t("tags.manageTag", { path: localize("work", "工作") }));
  await captureState("tags-menu");
  await tapButton(page, t("tags.rename"));
  await captureState("tags-rename");
  await closeSheet(page, t);
  await fillSearch(page, "zzz");
  await captureState("tags-no-results");
  await fillSearch(page, "");
  await tapRow(page, localize("travel", "旅行"));
  await getControl(page, "heading", t("tasks.title")).waitFor();
  await captureState("tasks-tag-filter");
});
