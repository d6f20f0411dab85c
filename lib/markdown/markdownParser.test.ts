import { createMarkdownParser } from "./markdownParser";

test("closes bold text that ends in Chinese punctuation", () => {
  const parser = createMarkdownParser({ shouldLinkUrls: false });

  expect(parser.renderInline("**已完成：**三项")).toBe("<strong>已完成：</strong>三项");
});
