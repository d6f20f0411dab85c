import { parseDateParameter } from "./parseDateParameter";

test("accepts a calendar date", () => {
  expect(parseDateParameter("2028-02-29")).toBe("2028-02-29");
});

test.each([undefined, "", "tomorrow", "2027-02-29", "0001-01-01", "9999-12-31"])(
  "rejects %j",
  (value) => {
    expect(parseDateParameter(value)).toBeNull();
  },
);
