import fc from "fast-check";
import { unzipSync } from "fflate";
import { writeStoredZip } from "./writeStoredZip";

test("another ZIP reader gets every entry back", () => {
  const entries = fc.dictionary(fc.stringMatching(/^xl\/[\w./]{1,30}$/), fc.uint8Array());
  const property = fc.property(entries, (contentByPath) => {
    expect(unzipSync(writeStoredZip(contentByPath))).toEqual(contentByPath);
  });

  fc.assert(property, { seed: 1, numRuns: 50 });
});
