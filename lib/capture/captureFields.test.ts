import { getReferenceTime } from "../../tests/support/capturePhrases";
import { fitEditorFields, mergeLines, parseLines, splitCaptureLines } from "./captureFields";

test("drops blank lines and list markers", () => {
  expect(splitCaptureLines("- [ ] Milk\r\n\r\n2. Eggs\n• Tea\n3、买菜\n")).toEqual([
    "Milk",
    "Eggs",
    "Tea",
    "买菜",
  ]);
});

test.each(["1.5 kg of flour", "-5 degrees tonight", "3 apples"])(
  "keeps the number in %s",
  (line) => {
    expect(splitCaptureLines(line)).toEqual([line]);
  },
);

test("prefers a line's values to the defaults, and keeps the tags of both", async () => {
  const defaults = { priority: "low", category: "life", tags: ["home"] };

  const [fields] = await parseLines(["Paint !high #diy"], getReferenceTime(), defaults);

  expect(fields).toEqual({
    title: "Paint",
    priority: "high",
    category: "life",
    tags: ["home", "diy"],
  });
});

test("uses a line that has only a date as a title", async () => {
  expect(await parseLines(["Tomorrow"], getReferenceTime(), {})).toEqual([{ title: "Tomorrow" }]);
});

test("merges lines into a title and a body", async () => {
  const fields = await mergeLines(["Shop tomorrow", "Milk", "Eggs"], getReferenceTime(), {});

  expect(fields).toMatchObject({ title: "Shop", dueDate: "2027-01-13", body: "Milk\nEggs" });
});

test("keeps the whole of a cut title in the body", () => {
  const title = "字".repeat(201);

  expect(fitEditorFields({ title })).toEqual({ title: "字".repeat(200), body: title });
});
