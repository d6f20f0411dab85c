import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, Zip, ZipDeflate, zipSync } from "fflate";
import { utils } from "xlsx";
import {
  buildWorkbook,
  getRefusalMessage,
  parseContent,
  parseTitles,
  readSample,
} from "../../tests/support/spreadsheet";
import { readImportFile } from "./readImportFile";

const buildTitleRows = (rowCount) => [
  ["title"],
  ...Array.from({ length: rowCount }, (_, index) => [`Task ${index}`]),
];

test.each([
  ["no title column", readSample("no-title-column.xlsx"), /no title column/],
  ["5,001 rows", readSample("5001-rows.xlsx"), /more than 5,000 rows/],
  ["GBK text", readSample("gbk.csv"), /\.xlsx or CSV UTF-8/],
  ["a truncated archive", readSample("clean.xlsx").subarray(0, 3000), /can’t be read/],
  ["no bytes", "", /no tasks/],
  ["only a header", "title,body\n", /no tasks/],
  ["an unclosed quotation mark", 'title,body\nA,"open\nB,text\n', /Row 2 opens a quotation mark/],
])("refuses a file with %s", (_description, content, expectedMessage) => {
  expect(getRefusalMessage(content)).toMatch(expectedMessage);
});

test("refuses a workbook whose compressed data is zeroed", () => {
  const bytes = readSample("clean.xlsx");
  const entryName = "xl/worksheets/sheet1.xml";
  const dataOffset = bytes.indexOf(entryName) + entryName.length;

  expect(getRefusalMessage(bytes.fill(0, dataOffset, dataOffset + 12))).toMatch(/can’t be read/);
});

describe("a workbook with over 8 MB of text", () => {
  const buildLargeWorkbook = (rowCount) =>
    buildWorkbook({ Tasks: buildTitleRows(rowCount).map((row) => [...row, "x".repeat(1700)]) });

  test("is accepted with 5,000 rows", () => {
    expect(getRefusalMessage(buildLargeWorkbook(5000))).toBeNull();
  });

  test("is refused with 7,000 rows", () => {
    expect(getRefusalMessage(buildLargeWorkbook(7000))).toMatch(/5,000/);
  });
});

test("counts the rows of all sheets toward the limit", () => {
  const workbook = buildWorkbook({ First: buildTitleRows(2500), Second: buildTitleRows(2501) });

  expect(getRefusalMessage(workbook)).toMatch(/5,000/);
});

test("accepts 5,000 rows with a blank line after each", () => {
  expect(parseTitles(buildTitleRows(5000).join("\n\n"))).toHaveLength(5000);
});

test("finds a task below thousands of blank rows", () => {
  const rows = Object.assign([["title"], ["A"]], { 20_000: ["B"] });

  expect(parseTitles(buildWorkbook({ Tasks: rows }))).toEqual(["A", "B"]);
});

test.each([
  ["no dimension", ""],
  ["a wrong dimension", '<dimension ref="A1"/>'],
])("finds a task below thousands of blank rows in a sheet with %s", (_description, dimension) => {
  const rows = Object.assign([["title"], ["A"]], { 20_000: ["B"] });
  const entries = unzipSync(buildWorkbook({ Tasks: rows }));
  const sheetPath = "xl/worksheets/sheet1.xml";
  const xml = strFromU8(entries[sheetPath]).replace(/<dimension[^>]*>/, dimension);

  expect(parseTitles(zipSync({ ...entries, [sheetPath]: strToU8(xml) }))).toEqual(["A", "B"]);
});

test("finds a task below thousands of blank lines of a CSV file", () => {
  expect(parseTitles(`title\nA${"\n".repeat(20_000)}B`)).toEqual(["A", "B"]);
});

test("reads a workbook that was written as a stream, with no sizes in its entry headers", () => {
  const chunks = [];
  const archive = new Zip((_error, chunk) => chunks.push(chunk));
  const entries = unzipSync(buildWorkbook({ Tasks: [["title"], ["A"]] }));
  for (const [name, content] of Object.entries(entries)) {
    const entry = new ZipDeflate(name);
    archive.add(entry);
    entry.push(content, true);
  }
  archive.end();

  expect(parseTitles(Buffer.concat(chunks))).toEqual(["A"]);
});

test("reads a workbook in the ZIP64 format", () => {
  expect(parseTitles(readSample("zip64.xlsx"))).toEqual(parseTitles(readSample("clean.xlsx")));
});

test.each([
  ["less content than it has", 10, /can’t be read/],
  ["over 200 MB of content", 201 * 1024 * 1024, /holds too much/],
])("refuses a workbook that declares %s", (_description, contentSize, expectedMessage) => {
  const bytes = readSample("clean.xlsx");
  const contentSizeOffset = bytes.lastIndexOf("xl/worksheets/sheet1.xml") - 22;
  bytes.writeUInt32LE(contentSize, contentSizeOffset);

  expect(getRefusalMessage(bytes)).toMatch(expectedMessage);
});

test("does not decompress a workbook's pictures", () => {
  const picturePath = "xl/media/image1.png";
  const entries = unzipSync(buildWorkbook({ Tasks: [["title"], ["A"]] }));
  const bytes = Buffer.from(zipSync({ ...entries, [picturePath]: new Uint8Array(1000) }));
  const invalidBlockHeader = 0xff;
  bytes[bytes.indexOf(picturePath) + picturePath.length] = invalidBlockHeader;

  expect(parseTitles(bytes)).toEqual(["A"]);
});

test.each([
  ["a caption that is also a header word", "Tasks\n\nTitle\nA\nB"],
  ["a metadata row", "Name:,Mei\ntask,due\nA,\nB,"],
  ["a sep line", "sep=;\r\ntitle;body\r\nA;1,2,3,4\r\nB;5,6,7,8"],
  ["a code fence", "```csv\ntitle,body\nA,\nB,\n```\n"],
  ["a repeated header", "title,body\nA,\ntitle,body\nB,"],
  ["a hint in the header", "标题（必填）\tID\nA\t1\nB\t2"],
  ["ID as its first word", "ID;title\n1;A\n2;B"],
  ["control characters", "title\n\u001B[32mA\u001B[0m\nB\0"],
])("reads a CSV file with %s", (_description, content) => {
  expect(parseTitles(content)).toEqual(["A", "B"]);
});

test("keeps unquoted commas in a file with one column", () => {
  expect(parseTitles("title\nBuy milk, eggs; bread")).toEqual(["Buy milk, eggs; bread"]);
});

test("imports a task whose title is a header word", () => {
  expect(parseTitles("title\nSummary\nTitle")).toEqual(["Summary", "Title"]);
});

test("imports every sheet that is a task list", () => {
  const workbook = buildWorkbook({
    People: [["Name"], ["Mei"]],
    Work: [["title"], ["A"]],
    生活: [[], ["", "标题"], ["", "B"]],
  });

  expect(parseTitles(workbook)).toEqual(["A", "B"]);
});

test("names a hidden sheet and leaves it out", () => {
  const workbook = buildWorkbook({ Tasks: [["title"], ["A"]], Old: [["title"], ["B"]] }, (book) =>
    utils.book_set_sheet_visibility(book, "Old", 1),
  );

  expect(parseContent(workbook)).toMatchObject({
    tasks: [{ title: "A" }],
    notices: [expect.stringMatching(/Old$/)],
  });
});

test("applies a merged cell to each of its rows", () => {
  const rows = [["title", "category"], ["A", "life"], ["B"]];
  const workbook = buildWorkbook({ Tasks: rows }, (book) => {
    book.Sheets.Tasks["!merges"] = [utils.decode_range("B2:B3")];
  });

  expect(parseContent(workbook).tasks[1].category).toBe("life");
});

test("reads a formatted number as the spreadsheet shows it", () => {
  const workbook = buildWorkbook({ Tasks: [["title"], [{ t: "n", v: 7, z: "000" }]] });

  expect(parseTitles(workbook)).toEqual(["007"]);
});

test("a workbook with one changed byte is refused or gives the same rows", () => {
  const cleanBytes = readSample("clean.xlsx");
  const expectedTables = readImportFile(cleanBytes).tables;
  const offsetArbitrary = fc.noBias(fc.nat(cleanBytes.length - 1));

  const property = fc.property(
    offsetArbitrary,
    fc.integer({ min: 1, max: 255 }),
    (offset, mask) => {
      const bytes = Uint8Array.from(cleanBytes);
      bytes[offset] ^= mask;
      let tables;
      try {
        tables = readImportFile(bytes).tables;
      } catch (error) {
        return void expect(error).toMatchObject({ messageKey: "spreadsheet.errors.unreadable" });
      }
      expect(tables).toEqual(expectedTables);
    },
  );
  fc.assert(property, { seed: 20270112, numRuns: 400 });
});
