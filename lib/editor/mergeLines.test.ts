import fc from "fast-check";
import { mergeLines } from "./mergeLines";

const toText = (lines) => lines.replaceAll("|", "\n");
const textArbitrary = fc
  .array(fc.constantFrom("", "a", "b", "c", "d", "e"), { minLength: 1, maxLength: 8 })
  .map((lines) => lines.join("\n"));

test.each([
  ["applies changes to adjacent lines", "a|b", "A|b", "a|B", "A|B"],
  ["appends the draft's line below a changed last line", "a|b", "a|B", "a|b|c", "a|B|c"],
  ["inserts the draft's line above a changed line", "a|b", "a|B", "a|x|b", "a|x|B"],
  ["drops a line that the stored text removed", "a|b|c", "a|c", "a|b|C", "a|C"],
  ["keeps both versions of a line that both changed", "a|b", "a|B", "a|b2", "a|B|b2"],
  ["applies a change that both made once", "a|b", "a|B", "a|B|c", "a|B|c"],
])("%s", (_description, baseLines, storedLines, draftLines, expectedLines) => {
  const mergedText = mergeLines(toText(baseLines), toText(storedLines), toText(draftLines));

  expect(mergedText).toBe(toText(expectedLines));
});

test("an unchanged draft gives the stored text", () => {
  const property = fc.property(textArbitrary, textArbitrary, (baseText, storedText) => {
    expect(mergeLines(baseText, storedText, baseText)).toBe(storedText);
  });
  fc.assert(property, { seed: 20270109 });
});

test("keeps every line that either side wrote", () => {
  const property = fc.property(
    textArbitrary,
    textArbitrary,
    textArbitrary,
    (baseText, storedText, draftText) => {
      const newLines = `${storedText}\n${draftText}`
        .split("\n")
        .filter((line) => !baseText.split("\n").includes(line));

      expect(mergeLines(baseText, storedText, draftText).split("\n")).toEqual(
        expect.arrayContaining(newLines),
      );
    },
  );
  fc.assert(property, { seed: 20270109 });
});
