import { splitTitle } from "./splitTitle";

test("takes the first line as the title", () => {
  expect(splitTitle("\n提交周报\r\n周五之前")).toEqual({ title: "提交周报", body: "周五之前" });
});

test("keeps a line that is too long for a title in the body", () => {
  expect(splitTitle("字".repeat(201))).toEqual({ body: "字".repeat(201) });
});
