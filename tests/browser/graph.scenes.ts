import { getCenter, setFailingNames, tapButton, tapControl, tapRow } from "./support/actions";
import {
  dragAnchor,
  dragWithoutHolding,
  getNode,
  getViewport,
  longPressNode,
} from "./support/graph";
import { test } from "./support/test";

test("editing the graph", async ({ page, t, localize, openApp, captureState }) => {
  const slides = localize("Draft slides", "制作汇报幻灯片");
  const figures = localize("Collect sales figures", "汇总销售数据");
  await openApp("/graph");
  await getNode(page, slides).waitFor();
  await captureState("graph");

  await longPressNode(page, slides);
  await captureState("graph-anchors");
  await dragAnchor(page, figures, { beforeRelease: () => captureState("graph-connecting") });
  await tapRow(page, t("graph.kinds.dependency"));
  await page.getByText(t("tasks.errors.cycle")).waitFor();
  await captureState("graph-relation-kinds");
  await tapRow(page, t("graph.kinds.log"));
  await tapButton(page, t("graph.sentences.log", { from: slides, to: figures }));
  await captureState("graph-edge");
  await tapRow(page, t("graph.removeRelation"));

  await getNode(page, slides).tap({ trial: true });
  const from = await getCenter(getNode(page, slides));
  await dragWithoutHolding(
    page,
    from,
    { x: from.x + 40, y: from.y + 30 },
    { beforeRelease: () => captureState("graph-moving") },
  );
  await tapButton(page, t("graph.fit"));
  await captureState("graph-fit");
});

test("finding and filtering in the graph", async ({ page, t, localize, openApp, captureState }) => {
  const slides = localize("Draft slides", "制作汇报幻灯片");
  await openApp("/graph");
  await getNode(page, slides).tap();
  await tapButton(page, t("graph.showInGraph"));
  await page.getByText(t("graph.around", { title: slides })).waitFor();
  await captureState("graph-neighborhood");
  await tapButton(page, t("graph.showWholeGraph"));

  await tapButton(page, t("graph.search"));
  await captureState("graph-search");
  await tapRow(page, localize("Sell the old sofa", "卖掉旧沙发"));
  await captureState("graph-found");

  await tapButton(page, t("graph.filter"));
  await tapControl(page, "radio", t("graph.statuses.overdue"));
  await tapControl(page, "checkbox", t("tasks.categories.life"));
  await captureState("graph-filter");
  await tapButton(page, t("common.done"));
  await captureState("graph-no-results");
  await setFailingNames(page, ["sqlite.read"]);
  await tapButton(page, t("tasks.noResults.action"));
  await page.getByText(t("common.errors.loadFailedTitle")).waitFor();
  await captureState("graph-load-error");
});

test("a large tag", async ({ page, t, openApp, captureState }) => {
  await openApp("/graph", { data: "generated", taskCount: 2000 });
  await getViewport(page).waitFor();
  await tapButton(page, t("graph.search"));
  await page.getByRole("searchbox").fill("#health");
  await tapButton(page, "health");
  await captureState("graph-tag-collapsed");
  await getNode(page, "#health").tap();
  await getViewport(page).getByRole("button", { expanded: true }).waitFor();
  await captureState("graph-tag-expanded");
});

test("empty graph", async ({ page, t, openApp, captureState }) => {
  await openApp("/graph", { data: "generated", taskCount: 0 });
  await page.getByText(t("graph.empty.title")).waitFor();
  await captureState("graph-empty");
});

for (const [nodeCount, taskCount] of [
  [2, 6],
  [30, 80],
  [300, 2000],
]) {
  test(`graph of about ${nodeCount} nodes`, async ({ page, t, openApp, captureState }) => {
    await openApp("/graph", { data: "generated", taskCount });
    await getViewport(page).waitFor();
    await captureState(`graph-${nodeCount}-nodes`);
    await tapButton(page, t("graph.fit"));
    await captureState(`graph-${nodeCount}-nodes-fit`);
  });
}
