import fc from "fast-check";
import { createRecordSplitter } from "./createRecordSplitter";

function parseInChunks(arrayJson, chunkLength) {
  const text = arrayJson.slice("[".length).trimStart();
  const splitter = createRecordSplitter();
  const recordJsons = [];
  for (let offset = 0; offset < text.length; offset += chunkLength) {
    recordJsons.push(...splitter.addChunk(text.slice(offset, offset + chunkLength)));
  }
  return [
    ...recordJsons.map((json) => JSON.parse(json)),
    ...JSON.parse(`[${splitter.getRemainingText()}`),
  ];
}

test("gives every record, whatever the chunk length and indentation", () => {
  const text = fc.string({
    unit: fc.constantFrom("{", "}", '"', "type", '{"type":', ",", " ", "\\"),
  });
  const row = text.map((value) => ({ id: value, type: value }));
  const records = fc.array(fc.array(row).map((rows) => ({ type: "table", rows })));
  const chunkLength = fc.integer({ min: 1, max: 300 });
  const property = fc.property(records, chunkLength, fc.nat(8), (records, chunkLength, indent) => {
    expect(parseInChunks(JSON.stringify(records, null, indent), chunkLength)).toEqual(records);
  });

  fc.assert(property, { seed: 1, numRuns: 200 });
});

test("finds a record whose start spans two chunks", () => {
  const splitter = createRecordSplitter();
  const record = JSON.stringify({ type: "chunk", base64: "A".repeat(200) });
  splitter.addChunk(`${record},${record.slice(0, 4)}`);

  expect(splitter.addChunk(record.slice(4))).toEqual([record]);
});
