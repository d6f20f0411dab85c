import { en } from "./en";
import { i18n, matchLanguage } from "./i18n";
import { zhCN } from "./zh-CN";

function flattenMessages(messages, prefix = "") {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(message) {
  return [...new Set(message.match(/{{\w+/g))].sort().join();
}

test("each Chinese message has the placeholders of its English one", () => {
  const englishMessages = new Map(flattenMessages(en));

  const mismatches = flattenMessages(zhCN).filter(
    ([key, message]) => listPlaceholders(message) !== listPlaceholders(englishMessages.get(key)),
  );

  expect(mismatches).toEqual([]);
});

test("a title that looks like message syntax stays text", () => {
  const title = "$t(common.undo) {{title}} <b> $&";

  expect(i18n.t("notifications.readyToStart", { title })).toBe(`Ready to start: ${title}`);
});

test.each([
  [["zh-Hans-CN", "en-US"], "zh-CN"],
  [["fr-FR", "zh-Hant-TW"], "zh-CN"],
  [["en-GB", "zh-CN"], "en"],
  [["de-DE"], "en"],
])("the system languages %j select %s", (languageTags, expectedLanguage) => {
  expect(matchLanguage(languageTags)).toBe(expectedLanguage);
});
