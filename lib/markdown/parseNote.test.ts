import fc from "fast-check";
import { parseNote } from "./parseNote";
import { resolveRelativeDates, setChecklistMark, unlinkTokens } from "./rewriteNote";
import { formatTaskLink } from "./tokenSyntax";

function listValues(text) {
  return parseNote(text).tokens.map((token) => token.value);
}

const titleArbitrary = fc
  .array(fc.constantFrom(..."ab周[]\\|`*_#@＃【】「 ", "[[", "]]", "@2027-01-14"), {
    maxLength: 10,
  })
  .map((parts) => parts.join("").replace(/\s+/g, " ").trim())
  .filter(Boolean);

test.each([
  ["See [[Plan]] #work/reports by @2027-01-14.", ["Plan", "work/reports", "2027-01-14"]],
  ["见【【计划】】＃工作／报告，＠2027年1月14日前", ["计划", "工作/报告", "2027-01-14"]],
  ["[[Fix [urgent]]]", ["Fix [urgent]"]],
  ["[[unclosed [[Plan]]", ["Plan"]],
  ["https://example.com/a#b #work", ["work"]],
  ["看 https://example.com/文档，#工作", ["工作"]],
  ["**#work** _#home_", ["work", "home"]],
])("finds the tokens in %j", (text, expectedValues) => {
  expect(listValues(text)).toEqual(expectedValues);
});

test.each([
  "`#work [[Plan]]`",
  "```\n#work\n```",
  "    #work",
  "# Heading",
  "C# and issue #12",
  "mei@2027-01-14.com",
  "https://example.com/?q=#work&a=[[Plan]]",
  "[#work](https://example.com)",
  "\\#work \\＃work",
  "@2027-02-30",
])("finds no token in %j", (text) => {
  expect(listValues(text)).toEqual([]);
});

test("reports source offsets in any block structure", () => {
  const parts = [
    "\n",
    "\r\n",
    "\n\n",
    "> ",
    "- ",
    "1. ",
    "- [ ] ",
    "## ",
    "\t",
    "  ",
    "`",
    "```",
    "*",
    "|",
    "\\|",
    "\n-|-\n",
    "\n===\n",
    "\0",
    "😀",
    "[[A]]",
    " #b ",
  ];
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(...parts), { maxLength: 25, size: "max" }),
      (textParts) => {
        const text = textParts.join("");
        const { tokens, checklistMarkOffsets } = parseNote(text);

        expect(tokens.map(({ start, end }) => text.slice(start, end))).toEqual(
          tokens.map(({ kind }) => (kind === "tag" ? "#b" : "[[A]]")),
        );
        expect(checklistMarkOffsets.map((offset) => text.slice(offset - 1, offset + 2))).toEqual(
          checklistMarkOffsets.map(() => "[ ]"),
        );
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  ["a | b\n-|-\nx \\| y #work | z", "#work"],
  ["a | b\n-|-\n[[x \\| y]] | z", "[[x \\| y]]"],
])("reports the source range of a token beside an escaped pipe in %j", (text, expectedSource) => {
  const [{ start, end }] = parseNote(text).tokens;

  expect(text.slice(start, end)).toBe(expectedSource);
});

test("does not locate a token in a surplus table cell", () => {
  const text = "a | b\n-|-\nx | y | #work\n#work | z";

  expect(parseNote(text).tokens).toMatchObject([{ start: text.lastIndexOf("#work") }]);
});

test("reads back any title that it wrote as a link", () => {
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      expect(listValues(`See ${formatTaskLink(title)}.`)).toEqual([title]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("leaves no token when it unlinks any title", () => {
  fc.assert(
    fc.property(titleArbitrary, (title) => {
      expect(listValues(unlinkTokens(formatTaskLink(title), () => true))).toEqual([]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("keeps a tag that directly follows an unlinked token", () => {
  expect(unlinkTokens("[[Plan]]#work", ({ kind }) => kind === "taskLink")).toBe("Plan #work");
});

test("makes relative dates absolute", () => {
  expect(resolveRelativeDates("@Tomorrow @后天3点", "2027-01-12")).toBe(
    "@2027-01-13 @2027-01-14 3点",
  );
});

test("checks a checklist item and not the same text in code", () => {
  expect(setChecklistMark("```\n- [ ] a\n```\n- [ ] a", 0, true)).toBe(
    "```\n- [ ] a\n```\n- [x] a",
  );
});
